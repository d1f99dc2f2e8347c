import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { KARIM, stockFridges } from '../../support/sampleDebts.js';
import { balancesOf, openDesk } from './openDesk.js';

test('a cashier closes the drawer offline, and the owner says that the money came', async () => {
  const shop = await startShop();
  const { owner, cashier, cashUzs, warehouse, kettle } = shop;
  const accountId = cashUzs.id;
  await owner.post('/accounts', { name: 'Safe', currency: 'UZS', kind: 'safe' });
  await owner.post('/cash-ops', { type: 'income', accountId, amount: 200_000, category: 'Float' });
  await owner.post('/cash-counts', { accountId, counted: 200_000 });
  const fridges = await stockFridges(shop);
  const { customerId } = await fridges.onCredit(KARIM);
  await fridges.inInstallments({ id: customerId });
  const lines = [{ productId: kettle.id, qty: 1, price: 835_000 }];
  const sale = { warehouseId: warehouse.id, currency: 'UZS', payType: 'cash', accountId, lines };
  await cashier.post('/sales', sale);
  await cashier.post('/payments', { kind: 'debt', refId: customerId, accountId, amount: 150_000 });
  await cashier.post('/cash-ops', { type: 'expense', accountId, amount: 35_000, category: 'Taxi' });

  const till = await openDesk(shop, 'cashier', { size: SMALL_PHONE });
  await till.openSection('Cash');
  await till.row('Cash-UZS').click();
  await till.see("Taxi: 35 000 so'm");
  await till.row('Debt repayment, Karim').click();
  await till.see(KARIM.address);
  await till.back();
  await till.row('Sale №\\s3').click();
  await till.see('Kettle');
  await till.back();
  await till.back();
  await till.back();

  await till.context.setOffline(true);
  await till.openSection('Cash');
  await till.press('Count');
  await till.see("Expected: 1 150 000 so'm");
  expect(await till.audit()).toEqual([]);
  await till.page.keyboard.type('1150000');
  await till.row('Leave 200').click();
  await till.press('Save');
  await till.see('It matches the books');
  await till.row('Share').click();
  expect((await till.clipboard()).replace(/\s/g, ' ')).toMatch(
    /Opening: 200 000.*Sales: \+835 000.*Repayments: \+150 000.*Taxi: 35 000.*Expected: 1 150 000.*Safe: 950 000.*Card-UZS: 200 000/
  );

  await till.context.setOffline(false);
  const office = await openDesk(shop, 'owner', { size: SMALL_PHONE });
  await office.see("950 000 so'm was handed over to Safe");
  await office.press('Received');
  await office.seeNo('was handed over');
  expect(await balancesOf(shop)).toMatchObject({ 'Cash-UZS': 200_000, Safe: 950_000 });
});
