import { RuleError, invalidField } from '../../domain/errors.js';
import { formatDecimal } from '../../domain/format.js';
import { fromRateColumn, toRateColumn } from '../storage/columns.js';
import { atMost, precompiled } from '../storage/store.js';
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
const rateAt = async (store, at) => {
  const [row] = await store.run(selectRateBy, { at });
  return fromRateColumn((row ?? (await store.run(selectFirstRate))[0])?.rate);
};

export const setRate = async (context, { usdRate }) => {
  const { store, now, seq, today } = context;
  const rate = toRateColumn(usdRate);
  await store.update('companies', {}, { rate, rateDate: today });
  await store.insert('rates', { at: now, seq, rate });
  context.touch('company', context.actor.companyId);
  return readCompany(store);
};

/** The company's rate when a command was made, or null when it has set none. */
export const rateInForce = async ({ store, queued, at }) =>
  queued ? rateAt(store, at) : (await readCompany(store)).usdRate;

/** The refusal for a rate that is not the one in force. */
export const rateChanged = inForce =>
  new RuleError(
    'rate_changed',
    inForce
      ? `The rate has changed: it is ${formatDecimal(inForce)}`
      : 'No USD rate is set: the owner sets it in Setup',
    { rate: inForce }
  );

/** Checks the rate of a command that converts: it was sent, and it was the one in force. */
export const checkRate = async (context, rate) => {
  // Confirming a held command accepts its rate. A held sale shows none, so it is flagged instead.
  if (rate && context.reviewed && !context.lenient) return;
  const inForce = await rateInForce(context);
  if (!rate && inForce) throw invalidField('rate', 'is required to convert', { reason: 'noRate' });
  if (!rate) throw rateChanged(null);
  if (rate === inForce) return;
  // A change in the very same instant leaves both rates valid.
  if (context.queued && rate === (await rateAt(context.store, context.at - 1))) return;
  context.tolerate(rateChanged(inForce));
};
