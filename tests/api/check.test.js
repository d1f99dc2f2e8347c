import { sql } from 'kysely';

import { checkBalances } from '../../server/check/checkBalances.js';
import { line, startShop } from './shopFixture.js';

/** A shop with one installment sale, and one payment to its supplier. */
const startTradingShop = async () => {
  const shop = await startShop();
  const sale = shop.installmentSale(await shop.addCustomer({ name: 'Zuhra' }));
  await shop.owner.post('/sales', { ...sale, lines: [line(shop.kettle, 1, 120_000)] });
  await shop.owner.post('/payments', shop.payment('supplier', shop.supplier.id, 1000));
  return shop;
};

test('check adds up movements from the whole length of the log', async () => {
  const { server } = await startTradingShop();
  await sql`update movements set seq = seq * 25000 + 1000000`.execute(server.database.committed.db);
  expect(await checkBalances(server.database)).toEqual([]);
  await server.close();
});

test.each([
  [`update stock set qty = 9000 where qty = 10000`, 'stock', 'Cable in Main', 9, 10],
  [`update serials set status = 'sold' where codes = '["S1"]'`, 'serials', 'Phone in Main', 3, 2],
  [`update accounts set balance = 7 where name = 'Cash-UZS'`, 'account', 'Cash-UZS', 7, 99_000],
  [`update suppliers set balance = 7 where name = 'Artel'`, 'supplier', 'Artel', 7, 6_423_000],
  [`update customers set balance = 7 where name = 'Zuhra'`, 'customer', 'Zuhra', 7, 0],
  [`update contracts set paid = 7`, 'contract', 'No. 1 paid', 7, 0],
  [`update contracts set number = 2`, 'numbering', 'contracts', 2, 1],
  [`update "saleLines" set total = 7`, 'sale', 'No. 1 total', 120_000, 7],
  [`update sales set "lineCount" = 7`, 'sale', 'No. 1 lineCount', 7, 1],
  [`update "saleLines" set qty = 7000`, 'sale lines', 'Kettle sold', 7, 1],
  [`delete from "productCosts" where qty = 10000`, 'cost', 'Cable received', 0, 10],
  [
    `update "saleSums" set sold = 7 where span = 'month' and "customerId" = ''`,
    'sales total',
    expect.any(String),
    7,
    120_000,
  ],
])('after `%s`, check names the %s', async (damage, kind, name, kept, recomputed) => {
  const { server } = await startTradingShop();
  await sql.raw(damage).execute(server.database.committed.db);
  expect(await checkBalances(server.database)).toEqual([
    { company: 'Baraka', kind, name, kept, recomputed },
  ]);
  await server.close();
});
