import { isDeepStrictEqual } from 'node:util';

import { selectSyncProblem } from '../../../src/selectors/sync.js';
import { readAll } from './books.js';

/** What a phone may still keep, though a new phone is no longer sent it. */
const IS_SPENT = {
  stock: ({ qty }) => qty === 0,
  contract: ({ nextDueDate }) => !nextDueDate,
};
const TYPES = ['product', 'stock', 'serial', 'account', 'customer', 'contract', 'review'];

// Phones work out for themselves what is overdue, and keep an employee's own details in the session.
const isKeptApart = (type, field) =>
  (type === 'contract' && field === 'status') || (type === 'employee' && field !== 'name');

/** At every moment, a till counts each of its own sales once, wherever that sale has got to. */
export const watchPhone = ({ world, network, fail }, { phone, post }) => {
  const nails = post.branch && world.named(`nails of ${post.name}`);
  const shelf = nails && world.shelf(nails, world.named(post.branch));
  return () => {
    if (phone.phase() !== 'ready') return;
    const { getState, services } = phone.store();
    if (selectSyncProblem(getState()) === 'internal') fail('app error', `${post.name} cannot sync`);
    if (!shelf || network.hasHeldWork(post.name)) return;
    const shown = services.shop.stock(nails.id, shelf.branch.id);
    if (shown === shelf.amount) return;
    // A sale outside its maker's branch will be held, so it rightly does not count.
    if (world.deeds.some(({ moved }) => moved?.post === post.name)) return;
    const last = world.deeds.findLast(({ phoneName }) => phoneName === post.name);
    const inHand = last?.kind === 'sellNails' && !last.outcome ? last.sale.basket[0].qty : 0;
    if (shown !== shelf.amount + inHand) {
      fail('own work', `${post.name} does not count each of its own sales once`);
    }
  };
};

/** At the end, a phone must show just what a new phone would be sent. */
export const judgePhone = async ({ host, fail }, { phone, signedIn }) => {
  const { shop } = phone.store().services;
  const items = await readAll(host.readerFor(signedIn().name), '/changes');
  const sent = items.filter(({ type, record }) => type !== 'command' && record);
  for (const { type, id, record } of sent) {
    const shown = shop.get(type, id);
    const differs = field =>
      !isKeptApart(type, field) && !isDeepStrictEqual(shown?.[field] ?? null, record[field]);
    const field = shown?.pending ? 'pending' : Object.keys(record).find(differs);
    if (!field) continue;
    const [mine, theirs] = [shown, record].map(each => JSON.stringify(each?.[field]));
    fail('phone', `${phone.name}: ${field} of ${type} ${id} is ${mine}, not ${theirs}`);
  }
  for (const type of TYPES) {
    const known = new Set(sent.map(({ type: each, id }) => each === type && shop.get(type, id)));
    const extra = shop.all(type).find(record => !known.has(record) && !IS_SPENT[type]?.(record));
    if (extra) fail('phone', `${phone.name} has a ${type} of its own: ${JSON.stringify(extra)}`);
  }
};
