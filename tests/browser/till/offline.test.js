import { startShop } from '../../support/browser/startShop.js';
import { figuresOf, KETTLE, openTill } from './atTheTill.js';

const reconnect = async till => {
  await till.context.setOffline(false);
  await till.page.getByTestId('tab-Home').click();
  await till.page.getByRole('button', { name: 'Sync: up to date' }).waitFor();
};

test('offline: credit to a new customer, a reload and another sale all arrive once', async () => {
  const shop = await startShop();
  const figures = figuresOf(shop);
  const till = await openTill(shop, 'cashier');
  await till.whenInstalled();
  await till.context.setOffline(true);

  await till.scan(KETTLE);
  await till.pay('credit');
  await till.createCustomer({ name: 'Olim', phone: '901234567' });
  const first = await till.complete();
  await till.page.reload();
  await till.open('Sale');
  await till.row(/^Kettle, 4\spcs in stock/).click();
  await till.pay();
  const second = await till.complete();

  await till.open('SalesHistory');
  await till.text("200 000 so'm").waitFor();
  const waitingSales = till.page.getByRole('button', { name: /^Kettle.*Pending$/ });
  await waitingSales.nth(1).waitFor();
  expect(await waitingSales.count()).toBe(2);
  await till.page.getByTestId('tab-Home').click();
  await till.text('offline, 3 pending').waitFor();
  expect(await figures.sales()).toEqual([]);

  await reconnect(till);
  const references = [second, first].map(receipt => /Reference (\w+)/.exec(receipt)[1]);
  expect((await figures.sales()).map(sale => sale.reference)).toEqual(references);
  expect((await shop.owner.get('/customers')).items).toMatchObject([
    { name: 'Olim', creditBalance: 100_000 },
  ]);
  expect(await figures.stockOf(shop.kettle)).toBe(3);
  await shop.server.check();
});

test('two tills sell the same last unit offline, and the owner rejects the second sale', async () => {
  const shop = await startShop();
  const figures = figuresOf(shop);
  const counted = { productId: shop.kettle.id, warehouseId: shop.warehouse.id, qty: 1 };
  await shop.owner.post('/stock-adjustments', { ...counted, reason: 'Counted' });
  const [cashier, owner] = [await openTill(shop, 'cashier'), await openTill(shop, 'owner')];
  for (const till of [cashier, owner]) {
    await till.context.setOffline(true);
    await till.scan(KETTLE);
    await till.pay();
    await till.complete();
  }
  for (const till of [cashier, owner]) await reconnect(till);
  expect(await figures.balanceOf(shop.cashUzs)).toBe(200_000);

  await owner.open('Reviews');
  await owner.row(/Insufficient stock/).click();
  await owner.button(owner.t('reviews:reject.flagged')).click();
  await owner.field(owner.t('reviews:reason')).fill('Money returned');
  await owner.button(owner.t('reviews:reject.flagged')).click();
  await owner.text(owner.t('reviews:empty')).waitFor();

  expect((await figures.sales()).map(sale => sale.status)).toEqual(['voided', 'done']);
  expect(await figures.stockOf(shop.kettle)).toBe(0);
  expect(await figures.balanceOf(shop.cashUzs)).toBe(100_000);
  await shop.server.check();
}, 180_000);
