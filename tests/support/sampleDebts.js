import moment from 'moment';

import { businessDay, shiftDay } from '../../domain/businessDay.js';

export const KARIM = { name: 'Karim Aliyev', phone: '+998901234567', address: 'Chilonzor 9, 14' };
export const NODIRA = { name: 'Nodira Yusupova', phone: '+998935550011', address: 'Sergeli 5, 2' };

const shiftMonth = (date, count) => moment.utc(date).add(count, 'months').format('YYYY-MM-DD');

/**
 * A `startDate` whose first installment is `days` late. No first installment falls on a day that the
 * month before lacks, so a few times a year the `days` that come back are a little more.
 */
export const lateBy = (days, now = Date.now()) => {
  const dueDate = shiftDay(businessDay(now), -days);
  const startDate = shiftMonth(dueDate, -1);
  return shiftMonth(startDate, 1) === dueDate ? { startDate, days } : lateBy(days + 1, now);
};

/** Adds a Fridge, at 300,000 or at 1,200,000 in installments, and gives two ways to sell it on trust. */
export const stockFridges = async ({ owner, warehouse, cardUzs }) => {
  const prices = { salePrice: 300_000, installmentPrice: 1_200_000 };
  const { id: productId } = await owner.post('/products', { name: 'Fridge', ...prices });
  const warehouseId = warehouse.id;
  await owner.post('/stock-adjustments', { productId, warehouseId, qty: 20, reason: 'Opening' });

  const sell = async (person, price, terms) => {
    const customerId = person.id ?? (await owner.post('/customers', person)).id;
    const lines = [{ productId, qty: 1, price }];
    return owner.post('/sales', { warehouseId, currency: 'UZS', customerId, lines, ...terms });
  };

  return {
    onCredit: person => sell(person, prices.salePrice, { payType: 'credit' }),
    /** 200,000 down by card, then 333,000, 333,000 and 334,000. */
    inInstallments: (person, startDate = businessDay(Date.now())) =>
      sell(person, prices.installmentPrice, {
        payType: 'installment',
        accountId: cardUzs.id,
        contract: { downPayment: 200_000, months: 3, startDate },
      }),
  };
};
