import { rateProblem } from '../../domain/commands/moneyChecks.js';
import { fromRateColumn, toRateColumn } from '../storage/columns.js';
import { atMost, precompiled } from '../storage/companyTables.js';
import { readCompany } from './companies.js';

const ratesInOrder = (db, $, direction) =>
  db
    .selectFrom('rates')
    .select('rate')
    .where('tenant', '=', $.tenant)
    .orderBy('at', direction)
    .orderBy('seq', direction)
    .$call(atMost(1));

const selectFirstRate = precompiled((db, $) => ratesInOrder(db, $, 'asc'));
const selectRateBy = precompiled((db, $) => ratesInOrder(db, $, 'desc').where('at', '<=', $.at));

// A phone whose clock is behind the company's first rate can only have seen that one.
const rateAt = async (tables, at) => {
  const [row] = await tables.run(selectRateBy, { at });
  return fromRateColumn((row ?? (await tables.run(selectFirstRate))[0])?.rate);
};

export const setRate = async (context, { usdRate }) => {
  const { tables, now, seq, today } = context;
  const rate = toRateColumn(usdRate);
  const later = tables.from('rates').select('at').where('at', '>', now).limit(1);
  const isReplaced = context.isResent && (await later.executeTakeFirst());
  if (!isReplaced) await tables.update('companies', {}, { rate, rateDate: today });
  await tables.insert('rates', { at: now, seq, rate });
  context.touch('company', context.actor.companyId);
  return readCompany(tables);
};

/** The company's rate when a command was made, or null when it has set none. */
export const rateInForce = async ({ tables, company, queued, at }) =>
  queued ? rateAt(tables, at) : fromRateColumn(company.rate);

/** What a command that was sent with this rate reads under its `rateKey`. */
export const readRate = async (context, sent) => {
  const { tables, queued, at } = context;
  const inForce = await rateInForce(context);
  if (!sent || sent === inForce) return { inForce, wasEverInForce: true };
  // A change in the very same instant leaves both rates valid.
  if (queued && sent === (await rateAt(tables, at - 1)))
    return { inForce: sent, wasEverInForce: true };
  return {
    inForce,
    wasEverInForce: Boolean(await tables.find('rates', { rate: toRateColumn(sent) })),
  };
};

/** Throws unless the rate of a write that converts was sent, and is the one in force. */
export const checkRate = async (context, rate) => {
  const problem = rateProblem(rate, (await readRate(context, rate)).inForce);
  if (problem) throw problem;
};
