import { randomUUID } from 'node:crypto';

import { KARIM, lateBy, stockFridges } from './sampleDebts.js';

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

/** In the sample shop: Karim's overdue contract for 1,000,000, and ways to pay on it. */
export const openOverdueContract = async shop => {
  const fridges = await stockFridges(shop);
  const { contractId } = await fridges.inInstallments(KARIM, lateBy(1).startDate);
  const payment = amount => ({
    kind: 'contract',
    refId: contractId,
    accountId: shop.cashUzs.id,
    amount,
  });
  return {
    contractId,
    payAtDesk: amount => shop.cashier.post('/payments', payment(amount)),
    payOffline: (amount, fields) =>
      replay(shop.collector, '/payments', { ...payment(amount), ...fields }),
  };
};

/** In the sample shop: with 1,000,000 left, the desk takes 700,000 and a collector offline 500,000. */
export const overpayContract = async shop => {
  const contract = await openOverdueContract(shop);
  await contract.payAtDesk(700_000);
  await contract.payOffline(500_000);
  return contract;
};

/** In the sample shop: a Kettle that was sold offline a minute before the 4 left were counted. */
export const sellBeforeCount = async shop => {
  const at = new Date(Date.now() - 60_000).toISOString();
  const shelf = { productId: shop.kettle.id, warehouseId: shop.warehouse.id };
  await shop.owner.post('/stock-adjustments', { ...shelf, qty: 4, reason: 'Evening count' });
  const sale = cashSale(shop, { productId: shop.kettle.id, qty: 1, price: 100_000 });
  return shop.cashier.post('/sales', { ...sale, queued: true, at });
};
