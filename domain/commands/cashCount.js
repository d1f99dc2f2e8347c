import { mayCountAccount } from '../accounts.js';
import { COUNT, HAND_OVER } from '../cashSummary.js';
import { RuleError, forbidden } from '../errors.js';
import { formatMoney } from '../format.js';
import { SELLERS } from '../roles.js';
import { cashCountSchema } from '../schemas/cashCounts.js';
import { transferEntries } from './cashOp.js';
import { defineCommand } from './defineCommand.js';
import { cashEntry, madeFields } from './entries.js';
import { accountFor, rateKey } from './moneyChecks.js';

/**
 * The key of an account's `{ balance, countedAt }` just before this count. A phone has only the
 * account as it is now.
 */
const accountThenKey = ({ accountId }) => ['accountThen', accountId];

const differenceProblem = ({ accountId, accountName, currency, difference }) => {
  if (difference === 0) return null;
  const amount = Math.abs(difference);
  const [reason, word] = difference < 0 ? ['countShort', 'less'] : ['countOver', 'more'];
  const message = `${accountName} held ${formatMoney(amount, currency)} ${word} than expected`;
  return new RuleError('count_difference', message, { reason, accountId, amount, currency });
};

const post = (books, body, facts) => {
  const { clientId, accountId, counted, note = null, handOver = null } = body;
  const account = accountFor(books, accountId, facts.actor);
  if (!mayCountAccount(facts.actor, account)) {
    throw forbidden('Only the owner counts an account that is not a drawer');
  }
  const before = books.get(...accountThenKey(body)) ?? books.get('account', accountId);
  const difference = counted - before.balance;
  const record = {
    id: body.id ?? facts.newId(),
    accountId,
    accountName: account.name,
    currency: account.currency,
    expected: before.balance,
    counted,
    difference,
    firstDifference: difference,
    handOver,
    note,
    previousAt: before.countedAt ?? null,
    ...madeFields(facts),
  };
  books.note(differenceProblem(record));
  const transfer = { ...handOver, clientId, category: HAND_OVER };
  const entries = [
    { kind: 'record', type: 'cashCount', record },
    cashEntry(account, difference, { category: COUNT, refId: record.id, note }, facts),
    ...(handOver ? transferEntries(books, account, transfer, facts) : []),
  ];
  return { record, entries };
};

export const CASH_COUNT = defineCommand({
  kind: 'cashCount',
  path: '/cash-counts',
  summary: 'Count a drawer or another account, which sets its balance',
  roles: SELLERS,
  schema: cashCountSchema,
  moves: 'money',
  reads: body => [
    ['account', body.accountId],
    accountThenKey(body),
    ...(body.handOver ? [['account', body.handOver.toAccountId], rateKey(body.handOver)] : []),
  ],
  writes: ({ id }) => [['cashCount', id]],
  post,
  describe: ({ accountId, counted }, get) => {
    const { name = '', currency } = get('account', accountId) ?? {};
    return { title: 'cashCount', named: { name }, amount: counted, currency };
  },
});
