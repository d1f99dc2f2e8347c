import { sql } from 'kysely';

import { insertRows } from './rows.js';

const COMMANDS_AT_ONCE = 20_000;

/** `amount x numerator / denominator`, rounded half up. */
const scale = (amount, numerator, denominator) =>
  Number((BigInt(amount) * BigInt(numerator) + BigInt(denominator) / 2n) / BigInt(denominator));

const inSom = (amount, { currency, rate }) =>
  currency === 'UZS' ? amount : scale(amount, Math.round(rate * 100), 10_000);

/** A company's movements in order, but for transfers, which change nothing that it owns. */
async function* movementsOf(db, tenant) {
  const all = db.selectFrom('movements').where('tenant', '=', tenant);
  const { last } = await all.select(sql`max(seq)`.as('last')).executeTakeFirst();
  for (let first = 0; first <= last; first += COMMANDS_AT_ONCE) {
    yield all
      .select(['seq', 'productId', 'type', 'qtyDelta'])
      .where(eb => eb.between('seq', first, first + COMMANDS_AT_ONCE - 1))
      .where('type', 'not in', ['transfer_out', 'transfer_in'])
      .orderBy('seq')
      .orderBy('n')
      .execute();
  }
}

/**
 * Replays a company's goods receipts into `productCosts` and the serials' own costs. Gives
 * `costOf(line, { at, seq })`: what a line sold at that time and place in the log cost, or null.
 */
export const replayCosts = async (db, tenant) => {
  const ownedQty = new Map();
  const averages = new Map();
  const serialCosts = new Map();

  const receive = async seq => {
    const stored = db.selectFrom('batches').where(eb => eb.and({ tenant, seq }));
    const batch = JSON.parse((await stored.select('record').executeTakeFirstOrThrow()).record);
    const head = { tenant, seq, batchId: batch.id, at: Date.parse(batch.at) };
    for (const [position, { productId, serialIds, ...line }] of batch.lines.entries()) {
      if (!averages.has(productId)) averages.set(productId, []);
      const before = averages.get(productId).at(-1);
      const [qty, cost] = [Math.round(line.qty * 1000), inSom(line.total, batch)];
      const owned = ownedQty.get(productId) ?? 0;
      const leftQty = Math.min(before?.knownQty ?? 0, owned);
      const knownCost = cost + (before ? scale(before.knownCost, leftQty, before.knownQty) : 0);
      const figures = { qty, cost, knownQty: leftQty + qty, knownCost };
      averages.get(productId).push({ ...head, productId, position, ...figures });
      ownedQty.set(productId, owned + qty);
      if (serialIds.length === 0) continue;
      const ownCost = inSom(line.cost, batch);
      for (const id of serialIds) serialCosts.set(id, ownCost);
      const units = db.updateTable('serials').where('tenant', '=', tenant);
      await units.where('id', 'in', serialIds).set({ cost: ownCost }).execute();
    }
  };

  let receivedSeq = null;
  for await (const movements of movementsOf(db, tenant)) {
    for (const { seq, productId, type, qtyDelta } of movements) {
      if (type !== 'receipt') {
        ownedQty.set(productId, (ownedQty.get(productId) ?? 0) + qtyDelta);
      } else if (seq !== receivedSeq) {
        receivedSeq = seq;
        await receive(seq);
      }
    }
  }
  await insertRows(db, 'productCosts', [...averages.values()].flat());

  return ({ productId, serialId, qty }, { at, seq }) => {
    if (serialCosts.has(serialId)) return serialCosts.get(serialId);
    const average = averages.get(productId)?.findLast(each => each.at <= at && each.seq < seq);
    const cost = average && scale(average.knownCost, Math.round(qty * 1000), average.knownQty);
    return Number.isSafeInteger(cost) ? cost : null;
  };
};
