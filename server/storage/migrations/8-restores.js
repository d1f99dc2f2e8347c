import { hash } from 'node:crypto';

import { createTables } from './createTables.js';

const TABLES = {
  // A write that a phone sent again after a restore. `body` is erased once it has posted.
  resentWrites: {
    text: [
      'clientId',
      'route',
      'makerId',
      'sentBy',
      'state',
      'proof',
      'fingerprint',
      'body?',
      'problem?',
    ],
    integer: ['tenant', 'madeAt', 'firstSeq', 'arrivedAt'],
    key: ['tenant', 'clientId'],
    indexes: [{ on: ['tenant', 'state', 'madeAt', 'firstSeq'] }],
    wide: true,
  },
  // When each field of a record was last edited.
  edits: {
    text: ['recordId', 'field'],
    integer: ['tenant', 'at'],
    key: ['tenant', 'recordId', 'field'],
  },
  // How many of a table's numbers are unused.
  numberGaps: {
    text: ['name'],
    integer: ['tenant', 'unused'],
    key: ['tenant', 'name'],
  },
};

const COLUMNS = [
  ['companies', 'proofKey', 'text'],
  ['companies', 'restore', 'text'],
  ['commands', 'firstRun', 'text'],
  ['employees', 'needsPassword', 'bigint'],
  ['sales', 'resent', 'bigint'],
];

// Not random: a backup from before this update must get the same key when it is restored and updated
// in its turn. The first owner's salted password hash is a secret that both have.
const addProofKeys = async db => {
  const firstOwners = await db
    .selectFrom('commands')
    .innerJoin('employees', join =>
      join.onRef('employees.tenant', '=', 'commands.tenant').onRef('id', '=', 'commands.by')
    )
    .select(['commands.tenant', 'passwordHash'])
    .where('commands.tenant', 'in', db.selectFrom('companies').select('tenant'))
    .where('seq', '=', 1)
    .execute();
  for (const { tenant, passwordHash } of firstOwners) {
    const proofKey = hash('sha256', `proof key ${passwordHash}`, 'base64url');
    await db.updateTable('companies').set({ proofKey }).where('tenant', '=', tenant).execute();
  }
};

/** Adds what lets phones send their writes again after a restore from backup. */
export const addRestores = async (db, dialect) => {
  await createTables(db, dialect, TABLES);
  for (const [table, column, type] of COLUMNS) {
    await db.schema.alterTable(table).addColumn(column, type).execute();
  }
  await addProofKeys(db);
};
