import { startShop } from '../../support/browser/startShop.js';
import { KARIM, lateBy, NODIRA, stockFridges } from '../../support/sampleDebts.js';
import { balancesOf, openDesk } from './openDesk.js';

const openRound = async (debtors, options) => {
  const shop = await startShop();
  const sell = await stockFridges(shop);
  const contracts = [];
  for (const [person, { startDate }] of debtors) {
    const { contractId } = await sell.inInstallments(person, startDate);
    contracts.push(() => shop.owner.get(`/contracts/${contractId}`));
  }
  const app = await openDesk(shop, 'collector', options);
  await app.openSection('Collection');
  return { shop, app, contracts };
};

test('acceptance 7: a contract a day past due is listed with its address and a call button', async () => {
  const late = lateBy(1);
  const { app } = await openRound([
    [KARIM, late],
    [NODIRA, lateBy(-5)],
  ]);

  await app.see(KARIM.address);
  await app.see(`333 000 so'm`);
  await app.see(app.t('money:collection.daysOverdue', { count: late.days }));
  expect(await app.row(NODIRA.name).count()).toBe(0);

  // A desktop browser has no dialer; the screen tests open the phone's.
  await app.press(`Call ${KARIM.name}`);
  await app.see('Number copied: +998 90 123 45 67');
  expect(await app.clipboard()).toBe(KARIM.phone);
});

test('acceptance 8: a payment entered offline is pending, syncs once and clears the overdue', async () => {
  const { shop, app, contracts } = await openRound([[KARIM, lateBy(1)]]);
  await app.row(KARIM.name).waitFor();
  await app.context.setOffline(true);

  await app.row(KARIM.name).click();
  await app.typeAmount('333,000');
  await app.button('Save payment').dblclick();
  await app.see('Pending: includes what this phone has not sent yet');
  await app.back();
  await app.row(`${KARIM.name}.*Pending$`).click();
  expect(await contracts[0]()).toMatchObject({ status: 'overdue', payments: [] });

  await app.context.setOffline(false);
  await app.seeNo('Pending');
  await app.see(/^Active$/);
  await app.see(/^Paid$/);
  const contract = await contracts[0]();
  expect(contract.status).toBe('active');
  expect(contract.schedule.map(item => item.status)).toEqual(['paid', 'due', 'due']);
  expect(contract.payments).toMatchObject([{ amount: 333_000, byName: 'Bekzod' }]);
  expect((await balancesOf(shop))['Cash-UZS']).toBe(333_000);

  await app.back();
  await app.see('No overdue contracts');
});

test("a collector's day: longest overdue first, a refusal, dollars, and a restart with no signal", async () => {
  const { shop, app, contracts } = await openRound([
    [KARIM, lateBy(3)],
    [NODIRA, lateBy(40)],
  ]);
  await app.row(`${NODIRA.name}.*666.000`).waitFor();
  const top = async ({ name }) => (await app.row(name).boundingBox()).y;
  expect(await top(NODIRA)).toBeLessThan(await top(KARIM));

  await app.row(NODIRA.name).click();
  await app.typeAmount('1 000 001');
  await app.field('Note').fill('At the gate');
  await app.press('Save payment');
  await app.see("More than is owed: 1 000 000 so'm left to pay");
  expect(await app.field('Note').inputValue()).toBe('At the gate');

  await app.radio('Dollars').click();
  await app.see("This was typed as 1 000 001 so'm");
  await app.typeAmount('');
  await app.press('Due: $53.28');
  expect(await app.field('Amount').inputValue()).toBe('53.28');
  await app.typeAmount('40');
  await app.see("500 000 so'm at $1 = 12 500 so'm");
  await app.press('Save payment');
  await app.see('Cash-USD · Bekzod · At the gate');
  await app.see("Paid 167 000 so'm");
  await app.back();
  await app.row(`${NODIRA.name}.*166.000`).waitFor();

  await app.whenInstalled();
  await shop.server.kill();
  await app.row(KARIM.name).click();
  await app.typeAmount('1000000');
  await app.press('Save payment');
  await app.see(/^Closed$/);
  expect(await app.button('Accept payment').count()).toBe(0);

  await app.page.reload();
  await app.see('offline, 1 pending');
  await app.openSection('Collection');
  await app.row(`${KARIM.name}.*Nothing overdue, Pending$`).waitFor();
  await shop.server.restart();
  await app.seeNo(KARIM.name);

  expect(await contracts[0]()).toMatchObject({ status: 'closed', paid: 1_000_000 });
  expect(await contracts[1]()).toMatchObject({ status: 'overdue', paid: 500_000 });
  expect(await balancesOf(shop)).toEqual({
    'Card-UZS': 400_000,
    'Cash-UZS': 1_000_000,
    'Cash-USD': 4000,
  });
  await shop.server.check();
});
