import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { HISTORY_PATHS } from '../../src/database/historyLists.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();

const SEEDS = Number(process.env.SEEDS ?? 12);
const COMMANDS_A_SEED = 30;

// Amounts and quantities run past what there is, so that some commands are flagged and some held.
const anyChoice = fc.record({
  deed: fc.nat(1000),
  pick: fc.nat(1000),
  amount: fc.integer({ min: 1, max: 400 }),
  qty: fc.integer({ min: 1, max: 3 }),
  isInDollars: fc.boolean(),
  isAllowed: fc.nat(5).map(n => n === 0),
});

/** Each deed that a phone can do offline, as a command. It may name what earlier ones made. */
const deedsOn = ({ shop }) => {
  const { make, cashUzs, cashUsd, supplier } = floor;
  const oneOf = (type, { pick }) =>
    shop.all(type)[pick % shop.all(type).length] ?? { id: randomUUID() };
  const money = ({ amount, isInDollars, isAllowed }) => ({
    amount: amount * (isInDollars ? 7 : 1000),
    accountId: (isInDollars ? cashUsd : cashUzs).id,
    rate: 12_500,
    allowOverdraft: isAllowed,
  });
  const onTrust = choice => ({ customerId: oneOf('customer', choice).id, rate: 12_500 });
  const tender = choice => [{ accountId: money(choice).accountId, amount: money(choice).amount }];
  const contacts = (choice, { id, phone, address }) => ({
    kind: 'contacts',
    body: {
      clientId: randomUUID(),
      customerId: id,
      address: ` Sergeli ${choice.amount} `,
      previous: choice.isAllowed ? null : { phone, address },
    },
  });
  return [
    make.customer,
    choice => contacts(choice, oneOf('customer', choice)),
    ({ qty, amount, isAllowed }) =>
      make.sale({ qty, price: amount * 700, allowBelowMin: isAllowed }),
    ({ amount }) => make.dollarSale(600 + amount),
    choice => make.serialSale(oneOf('serial', choice).id),
    choice => make.sale({ ...onTrust(choice), payType: 'credit', qty: 4, tenders: tender(choice) }),
    choice =>
      make.sale({
        ...onTrust(choice),
        tenders: [{ accountId: cashUsd.id, amount: 10_000 }],
        change: { accountId: cashUzs.id, amount: 1_150_000 },
      }),
    choice =>
      make.sale({
        ...onTrust(choice),
        payType: 'installment',
        qty: choice.qty,
        price: 120_000,
        contract: {
          id: randomUUID(),
          downPayment: choice.amount * 400,
          months: choice.qty,
          startDate: choice.isAllowed ? '2027-03-09' : '2027-01-31',
        },
      }),
    choice => make.payment('debt', oneOf('customer', choice).id, 0, money(choice)),
    choice => make.payment('contract', oneOf('contract', choice).id, 0, money(choice)),
    choice => make.payment('supplier', supplier.id, 0, money(choice)),
    choice => make.cashOp('income', 0, money(choice)),
    choice => make.cashOp('expense', 0, money(choice)),
    choice => {
      const { accountId, amount: counted } = money(choice);
      return {
        kind: 'cashCount',
        body: { clientId: randomUUID(), id: randomUUID(), accountId, counted },
      };
    },
    choice => {
      const toAccountId = oneOf('account', choice).id;
      return make.cashOp('transfer', 0, { ...money(choice), toAccountId });
    },
  ];
};

const TYPES = ['account', 'customer', 'supplier', 'contract', 'stock', 'serial', 'day'];

/** Records in a fixed order, less what the phone adds and what only the server can give. */
const comparable = (type, records) => {
  const sortKey = record => JSON.stringify(record, Object.keys(record).sort());
  return records
    .map(({ pending, searchKey, passport, number, flags, subject, ...record }) => ({
      ...record,
      ...(type === 'sale' && { contract: { ...record.contract, number: null } }),
      ...(type === 'cashOp' && { id: null }),
    }))
    .sort((one, other) => sortKey(one).localeCompare(sortKey(other)));
};

const figuresOn = ({ shop }) =>
  Object.fromEntries(TYPES.map(type => [type, comparable(type, shop.all(type))]));

test.each(Array.from({ length: SEEDS }, (_, seed) => [seed, seed % 2 ? 'ali' : 'owner']))(
  "seed %i: the figures on %s's phone for waiting work are those that the server then gives",
  async (seed, login) => {
    const phone = await floor.openPhone(login);
    const deeds = deedsOn(phone);
    const atFirst = figuresOn(phone);
    phone.disconnect();
    await phone.submit(floor.make.customer());
    for (const choice of fc.sample(anyChoice, { seed, numRuns: COMMANDS_A_SEED, unbiased: true })) {
      await phone.submit(deeds[choice.deed % deeds.length](choice));
    }
    const whilePending = figuresOn(phone);
    const history = Object.keys(HISTORY_PATHS).map(type => [type, phone.shop.all(type)]);
    expect(whilePending).not.toEqual(atFirst);

    await phone.reconnect();
    expect(phone.pendingCount()).toBe(0);
    expect(whilePending).toEqual(figuresOn(phone));
    for (const [type, records] of history) {
      const posted = await floor.list(HISTORY_PATHS[type], { limit: 1000 });
      expect(comparable(type, records)).toEqual(comparable(type, posted));
      expect(comparable(type, phone.shop.all(type))).toEqual(comparable(type, posted));
    }
  }
);
