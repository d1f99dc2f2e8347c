// What must be true of the shop, worked out from what the cashiers did and were shown. It shares no
// code with the app or the server.
import assert from 'node:assert/strict';

import { OPENING } from './shopFixture.js';

const sum = numbers => numbers.reduce((total, each) => total + each, 0);
const linesOf = (intents, productId) =>
  intents.flatMap(({ body }) => body.lines ?? []).filter(line => line.productId === productId);
const soldIn = (intents, productId) => sum(linesOf(intents, productId).map(line => line.qty));
const totalOf = body => sum(body.lines.map(({ qty, price }) => qty * price));

const intoAccount = (accountId, { kind, body }) => {
  if (body.toAccountId === accountId) return body.amount;
  if (body.accountId !== accountId) return 0;
  if (kind === 'sale') return body.contract?.downPayment ?? totalOf(body);
  return kind === 'payment' || body.type === 'income' ? body.amount : -body.amount;
};

const paidTo = (refId, posted) =>
  sum(posted.filter(({ body }) => body.refId === refId).map(({ body }) => body.amount));

const stockLeft = (productId, posted, fixture) => {
  if (productId === fixture.handset) {
    const sold = new Set(linesOf(posted, productId).map(line => line.serialId));
    return OPENING.serials.length - sold.size;
  }
  const opening = productId === fixture.kettle ? OPENING.kettles : OPENING.bulk;
  return Math.max(0, opening - soldIn(posted, productId));
};

const timesPosted = ({ kind, body }, books) => {
  if (kind === 'customer') return books.customers.filter(({ name }) => name === body.name).length;
  const rows = { sale: books.sales, payment: books.payments, cashOp: books.cashOps }[kind];
  const own = rows.filter(row => row.clientId === body.clientId);
  // A transfer is a row in each of its accounts.
  return own.length / (body.type === 'transfer' ? 2 : 1);
};

const checkExactlyOnce = (intents, books) => {
  const held = books.reviews.filter(review => review.state === 'held');
  for (const intent of intents) {
    const { kind, body, outcome, phoneName } = intent;
    const inReview = held.filter(review => review.body.clientId === body.clientId).length;
    const found = timesPosted(intent, books) + inReview;
    const message = `${phoneName} showed ${kind} ${body.clientId} as ${outcome}; the server has ${found}`;
    assert.equal(found, outcome === 'done' ? 1 : 0, message);
    // Goods that left the shop are never just held, unless a restore took their buyer away.
    if (kind === 'sale' && !body.customerId) assert.equal(inReview, 0, `${body.clientId} is held`);
  }
};

const checkFigures = (posted, books, fixture) => {
  for (const { id, name, balance } of books.accounts) {
    assert.equal(balance, sum(posted.map(each => intoAccount(id, each))), `balance of ${name}`);
    assert.ok(balance >= 0, `${name} is overdrawn`);
  }
  for (const { productId, qty } of books.stock) {
    assert.equal(qty, stockLeft(productId, posted, fixture), `stock of ${productId}`);
  }
  for (const { id, name, creditBalance } of books.customers) {
    const credits = posted.filter(
      ({ body }) => body.payType === 'credit' && body.customerId === id
    );
    const owed = sum(credits.map(({ body }) => totalOf(body))) - paidTo(id, posted);
    assert.equal(creditBalance, owed, `debt of ${name}`);
    assert.ok(owed >= 0, `${name} overpaid`);
  }
  for (const { id, paid } of books.contracts)
    assert.equal(paid, paidTo(id, posted), `contract ${id}`);
  const numbers = books.sales.map(sale => sale.number).sort((one, other) => one - other);
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
    'sale numbers'
  );
};

/** The record of every intent, and the checks against it. */
export const createModel = fixture => {
  const intents = new Map();
  const failures = [];
  const bulkSold = Object.fromEntries(
    Object.keys(fixture.bulk).map(name => [name, { done: 0, open: 0 }])
  );

  return {
    intents,
    begin: (phoneName, command) => {
      intents.set(command.body.clientId, { ...command, phoneName, outcome: 'open' });
      bulkSold[phoneName].open = soldIn([command], fixture.bulk[phoneName]);
    },
    conclude: (clientId, outcome) => {
      const sold = bulkSold[Object.assign(intents.get(clientId), { outcome }).phoneName];
      if (outcome === 'done') sold.done += sold.open;
      sold.open = 0;
    },
    fail: message => failures.push(message),

    /** At every moment: a phone counts each of its own sales once, wherever that sale has got to. */
    checkShownStock: (phoneName, shown) => {
      const { done, open } = bulkSold[phoneName];
      const left = OPENING.bulk - done;
      if (shown !== left && shown !== left - open) {
        assert.fail(`${phoneName} shows ${shown} in stock, not ${left}`);
      }
    },

    /** At the end, against all that the server lists. */
    checkBooks: books => {
      assert.deepEqual(failures, []);
      checkExactlyOnce([...intents.values()], books);
      const posted = [...intents.values()].filter(intent => timesPosted(intent, books) > 0);
      checkFigures(posted, books, fixture);
    },
  };
};
