import { sql } from 'kysely';

import { createTables } from './createTables.js';

const index = (...columns) => ({ on: ['tenant', ...columns] });

// prettier-ignore
const TABLES = {
  returns: {
    text: [
      'id', 'clientId', 'reference', 'day', 'by', 'byName', 'approvedBy?', 'approvedByName?', 'saleId',
      'saleReference', 'sellerId', 'payType', 'contractId?', 'warehouseId', 'customerId?',
      'customerName?', 'currency', 'accountId?', 'accountName?', 'paidCurrency?', 'exchange?', 'reason',
    ],
    integer: [
      'tenant', 'number', 'at', 'saleNumber', 'lineCount', 'total', 'totalUzs', 'offDebt',
      'paidAmount', 'owedBack',
    ],
    key: ['tenant', 'number'],
    references: {
      saleNumber: 'sales.number',
      by: 'employees.id',
      warehouseId: 'warehouses.id',
      accountId: 'accounts.id',
    },
    indexes: [
      { ...index('id'), unique: true },
      index('at', 'number'),
      index('saleId', 'at', 'number'),
      index('saleNumber'),
      index('warehouseId', 'at', 'number'),
      index('sellerId', 'at', 'number'),
      index('customerId', 'at', 'number'),
    ],
    wide: true,
  },
  // `line` is the position of the sale's line, and `cost` this share of its cost.
  returnLines: {
    text: ['productId', 'name', 'unit', 'serialId?', 'serialCode?'],
    integer: [
      'tenant', 'returnNumber', 'position', 'saleNumber', 'line', 'qty', 'total', 'restock', 'cost?',
    ],
    key: ['tenant', 'returnNumber', 'position'],
    references: { returnNumber: 'returns.number', productId: 'products.id', serialId: 'serials.id' },
    indexes: [index('saleNumber', 'line'), { ...index('serialId'), where: '"serialId" is not null' }],
  },
};

const NEW_COLUMNS = [
  ['sales', 'returned', 'text'],
  ['sales', 'exchange', 'text'],
  ['saleSums', 'returned', 'bigint not null default 0'],
  ['contracts', 'returned', 'bigint not null default 0'],
];

/** Adds returns, and what they leave on a sale and its contract. */
export const addReturns = async (db, dialect) => {
  await createTables(db, dialect, TABLES);
  for (const [table, column, type] of NEW_COLUMNS) {
    await db.schema.alterTable(table).addColumn(column, sql.raw(type)).execute();
  }
};
