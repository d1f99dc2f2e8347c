import { hash, randomInt } from 'node:crypto';

import { RuleError } from '../../domain/errors.js';
import { signIn } from '../access/sessions.js';
import { hasCompany } from './companies.js';
import { createCompany } from './createCompany.js';

// No 0, O, 1 or I, which are easy to misread.
const CODE_SIGNS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const randomGroup = () =>
  Array.from({ length: 4 }, () => CODE_SIGNS[randomInt(CODE_SIGNS.length)]).join('');

const hashCode = code => hash('sha256', code.toUpperCase().replace(/[\s-]/g, ''), 'base64url');

/** A one-time code for creating the first company, or null when there is one already. */
export const issueFirstUseCode = database =>
  database.write(null, async tables => {
    if (await hasCompany(tables)) return null;
    const code = `${randomGroup()}-${randomGroup()}`;
    // Stored, so that every server on this database knows the code that any of them printed.
    await tables.db
      .insertInto('firstUseCodes')
      .values({ codeHash: hashCode(code) })
      .execute();
    return code;
  });

const checkCode = async (tables, code) => {
  if (await hasCompany(tables)) {
    throw new RuleError('already_done', 'This server already has a company: sign in');
  }
  const codes = tables.db.selectFrom('firstUseCodes').select('codeHash');
  if (!(await codes.where('codeHash', '=', hashCode(code)).executeTakeFirst())) {
    throw new RuleError('wrong_code', 'This is not the code that the server printed', {
      field: 'code',
    });
  }
};

/** Creates the server's first company with its one-time code, and signs the owner in. */
export const createFirstCompany = async (services, { code, ...fields }) => {
  // Once before the slow hash, which a stranger must not be able to set off, and once under the lock.
  await checkCode(services.database.committed, code);
  await createCompany(services, fields, tables => checkCode(tables, code));
  return signIn(services, fields);
};
