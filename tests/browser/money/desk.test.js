import { startShop } from '../../support/browser/startShop.js';
import { KARIM, lateBy, NODIRA, stockFridges } from '../../support/sampleDebts.js';
import { balancesOf, openDesk } from './openDesk.js';

const openWith50000 = async login => {
  const shop = await startShop();
  const opening = { type: 'income', amount: 50_000, category: 'Opening balance' };
  await shop.owner.post('/cash-ops', { ...opening, accountId: shop.cashUzs.id });
  const app = await openDesk(shop, login);
  await app.openSection('Cash');
  await app.row("Cash-UZS, Drawer · UZS, 50.000.so'm").click();
  await app.press('Expense');
  await app.typeAmount('60 000');
  await app.field('Category').fill('Rent');
  await app.press('Save');
  return { shop, app };
};

const sellFridge = async (app, customerName) => {
  await app.page.getByRole('searchbox', { name: app.t('sale:search.label') }).fill('fridge');
  await app.row('Fridge').click();
  await app.row('Pay').click();
  await app.row('Customer').click();
  await app.row(customerName).click();
};

test('acceptance 10: a repayment over the debt is rejected, and the exact one clears it', async () => {
  const shop = await startShop();
  await stockFridges(shop);
  const { id } = await shop.owner.post('/customers', KARIM);
  const debt = async () => (await shop.owner.get(`/customers/${id}`)).creditBalance;
  const app = await openDesk(shop, 'cashier');

  await app.openSection('DebtBook');
  await app.see('Nobody owes anything');
  await app.press('Sell on credit');
  await sellFridge(app, KARIM.name);
  await app.row('Complete').click();
  await app.press('New sale');

  await app.openSection('DebtBook');
  await app.row(`${KARIM.name}.*300.000`).click();
  await app.row('.*Fridge, 300.000').waitFor();
  expect(await app.button('Delete').count()).toBe(0);
  await app.press('Accept repayment');
  await app.typeAmount('400,000');
  await app.press('Save payment');
  await app.see("More than is owed: 300 000 so'm left to pay");
  expect(await debt()).toBe(300_000);

  await app.typeAmount('300,000');
  await app.press('Save payment');
  await app.see('Cash-UZS · Dilnoza');
  await app.see(/^0.so'm$/);
  expect(await debt()).toBe(0);
  expect((await balancesOf(shop))['Cash-UZS']).toBe(300_000);
  await app.back();
  await app.see('Nobody owes anything');
});

test("acceptance 11: a cashier's expense over the balance is refused, offline in the same words", async () => {
  const { shop, app } = await openWith50000('cashier');
  const refusal = "Insufficient balance: 50 000 so'm in the account";
  await app.see(refusal);
  expect(await app.field('Category').inputValue()).toBe('Rent');
  expect(await app.page.getByRole('alertdialog').count()).toBe(0);

  await app.context.setOffline(true);
  await app.typeAmount('50 001');
  await app.seeNo(refusal);
  await app.press('Save');
  await app.see(refusal);
  expect((await balancesOf(shop))['Cash-UZS']).toBe(50_000);
});

test('the owner overdraws only after confirming, and the history says so', async () => {
  const { shop, app } = await openWith50000('owner');
  await app.see('Take the account below zero?');
  await app.press('Cancel');
  expect((await balancesOf(shop))['Cash-UZS']).toBe(50_000);

  await app.press('Save');
  await app.press('Allow');
  await app.see('Overdraft allowed');
  await app.see("-10 000 so'm");
  expect((await balancesOf(shop))['Cash-UZS']).toBe(-10_000);
  await shop.server.check();
});

test("a cashier's desk day: contracts, debts and cash, partly offline", async () => {
  const shop = await startShop();
  const sell = await stockFridges(shop);
  await sell.inInstallments(KARIM, lateBy(2).startDate);
  await sell.onCredit(NODIRA);
  const app = await openDesk(shop, 'cashier');
  const search = app.page.getByRole('searchbox', { name: 'Name, phone or number' });

  await app.openSection('Contracts');
  await app.radio('Overdue').click();
  await app.row(`${KARIM.name}, Contract № 1, 1.000.000`).click();
  await app.press('Accept payment');
  await app.typeAmount('1000000');
  await app.press('Save payment');
  await app.see(/^Closed$/);
  await app.press('Open the sale');
  await app.button('Share').waitFor();
  await app.back();
  await app.back();
  await app.see('Nothing found');
  await app.radio('All').click();
  await search.fill('карим');
  await app.row(`${KARIM.name}.*Closed$`).waitFor();
  await search.fill('');

  await app.context.setOffline(true);
  await app.press('New contract');
  await sellFridge(app, NODIRA.name);
  await app.row('Complete').click();
  await app.press('New sale');
  await app.openSection('Contracts');
  await app.row(`${NODIRA.name}, No number yet.*Pending$`).click();
  await app.press('Accept payment');
  await app.typeAmount('100000');
  await app.press('Save payment');
  await app.see("1 100 000 so'm");
  await app.back();

  await app.openSection('DebtBook');
  await app.row(NODIRA.name).click();
  await app.press('Accept repayment');
  await app.typeAmount('120000');
  await app.press('Save payment');
  await app.see("180 000 so'm");
  await app.back();

  await app.openSection('Cash');
  await app.row('Cash-UZS, Drawer · UZS, 1.220.000').click();
  await app.press('Transfer');
  await app.pick('To account', 'Cash-USD');
  await app.typeAmount('250000');
  await app.see("$20.00 at $1 = 12 500 so'm");
  await app.press('Save');
  await app.see('Transfer to Cash-USD');
  await app.press('Expense');
  await app.typeAmount('70000');
  await app.press('Save');
  await app.see('Required');
  await app.field('Category').fill('Lunch');
  await app.press('Save');
  await app.see("900 000 so'm");
  await app.see('Debt repayment');

  await app.context.setOffline(false);
  await app.seeNo('Pending');
  await app.see("+1 000 000 so'm");
  expect(await app.page.getByText('Lunch', { exact: true }).count()).toBe(1);
  await app.back();
  await app.row('Cash-USD, Drawer · USD, \\$20.00$').click();
  await app.see('Transfer from Cash-UZS');

  expect(await balancesOf(shop)).toEqual({
    'Card-UZS': 200_000,
    'Cash-UZS': 900_000,
    'Cash-USD': 2000,
  });
  expect((await shop.owner.get('/reviews')).items).toEqual([]);
  await shop.server.check();
});

test('the owner edits a customer, deletes one with no history and archives one with it', async () => {
  const shop = await startShop();
  const { customerId } = await (await stockFridges(shop)).onCredit(KARIM);
  await shop.owner.post('/customers', NODIRA);
  const app = await openDesk(shop, 'owner');
  const search = app.page.getByRole('searchbox', { name: app.t('money:debts.search') });
  const remove = async () => {
    await app.press('Delete');
    await app.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  };

  await app.openSection('DebtBook');
  await search.fill('0011');
  await app.row(`${NODIRA.name}.*No debt`).click();
  await remove();
  await app.see('Nothing found');

  await search.fill('');
  await app.row(KARIM.name).click();
  await app.press('Edit');
  await app.field('Address').fill('Yunusobod 4, 7');
  await app.press('Save');
  await app.see('Yunusobod 4, 7');
  await remove();

  // An archived customer's debt stays in the book until it is repaid.
  await app.row(`${KARIM.name}.*Archived, 300.000`).click();
  await app.press('Accept repayment');
  await app.row('All:').click();
  await app.press('Save payment');
  await app.see(/^0.so'm$/);
  const { items } = await shop.owner.get('/customers', { archived: true });
  expect(items).toMatchObject([
    { id: customerId, address: 'Yunusobod 4, 7', deleted: true, creditBalance: 0 },
  ]);
});
