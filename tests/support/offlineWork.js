import { randomUUID } from 'node:crypto';

/** Sends a command as a phone's queue replays it. */
const replay = (client, path, body) =>
  client.post(path, { id: randomUUID(), ...body, queued: true, at: new Date().toISOString() });

const cashSale = ({ warehouse, cashUzs }, line) => ({
  warehouseId: warehouse.id,
  currency: 'UZS',
  rate: 12_500,
  payType: 'cash',
  accountId: cashUzs.id,
  lines: [line],
});

/** In the sample shop: Kettles sold offline when there were 5. */
export const oversellKettles = (shop, { qty = 7, price = 100_000 } = {}) =>
  replay(shop.cashier, '/sales', cashSale(shop, { productId: shop.kettle.id, qty, price }));

/** In the sample shop: S1 is sold, and then sold again by a till that was offline. */
export const sellSerialTwice = async shop => {
  const line = { productId: shop.phone.id, serialId: shop.serials.S1.id, qty: 1, price: 2_500_000 };
  const sale = cashSale(shop, { ...line, serialCode: 'S1' });
  await shop.owner.post('/sales', sale);
  return replay(shop.cashier, '/sales', sale);
};

/** In the sample shop: 60,000 spent offline from Card-UZS, which holds 50,000. */
export const overspend = async ({ owner, cashier, cardUzs }) => {
  const accountId = cardUzs.id;
  await owner.post('/cash-ops', { type: 'income', accountId, amount: 50_000, category: 'Float' });
  const expense = { type: 'expense', accountId, amount: 60_000, category: 'Lunch' };
  return replay(cashier, '/cash-ops', expense);
};
