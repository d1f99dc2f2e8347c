import { z } from 'zod';

import { defineCommand } from '../../domain/commands/defineCommand.js';
import { cashEntry, stockId } from '../../domain/commands/entries.js';
import { accountFor, checkFunds } from '../../domain/commands/moneyChecks.js';
import { SELLERS } from '../../domain/roles.js';
import { stockProblems } from '../../domain/saleRules.js';
import { positiveAmount, qty, uuid } from '../../domain/schemas/fields.js';

/** A made-up command: goods are given to a customer, and their wrapping is paid from a drawer. */
export const GIFT = defineCommand({
  kind: 'gift',
  path: '/gifts',
  summary: 'Give goods away',
  roles: SELLERS,
  schema: z.object({
    customerId: uuid,
    productId: uuid,
    warehouseId: uuid,
    accountId: uuid,
    qty,
    wrapping: positiveAmount,
  }),
  moves: 'goods',
  reads: body => [
    ['customer', body.customerId],
    ['stock', stockId(body.productId, body.warehouseId)],
    ['account', body.accountId],
  ],
  post: (books, body, facts) => {
    const { productId, warehouseId, wrapping } = body;
    const record = { id: facts.newId(), to: books.use('customer', body.customerId).name };
    const account = accountFor(books, body.accountId, facts.actor);
    const left = books.get('stock', stockId(productId, warehouseId))?.qty ?? 0;
    stockProblems([body], () => left).forEach(books.note);
    checkFunds(books, account, { amount: wrapping }, facts.actor);
    const movement = { productId, warehouseId, qtyDelta: -body.qty, refId: record.id };
    const entries = [
      { kind: 'stock', type: 'adjust', note: 'A gift', ...movement },
      cashEntry(account, -wrapping, { category: 'Wrapping', refId: record.id }, facts),
    ];
    return { record, entries };
  },
  describe: ({ customerId }, get) => ({ title: 'gift', party: get('customer', customerId)?.name }),
});
