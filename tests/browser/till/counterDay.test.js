import { startShop } from '../../support/browser/startShop.js';
import { figuresOf, KETTLE, openTill, PHONE } from './atTheTill.js';

const MARKED_KETTLE = `\x1d010${KETTLE}21Ab3-xY9&kLm2?Qr7TzP0\x1d91UZF0\x1d92${'x'.repeat(44)}`;

const sellByCamera = async till => {
  await till.button('Scan').click();
  till.camera.show(MARKED_KETTLE);
  await till.showsTotal("100 000 so'm");
  till.camera.show(PHONE, 'S1');
  await till.showsTotal("2 600 000 so'm");
  till.camera.show('4780000555552');
  await till.text('No product has the code 4780000555552').waitFor();
  till.camera.show();
  await till.button('Close the camera').click();
  expect(await till.lines().count()).toBe(2);

  await till.button('Discount').click();
  await till.radio('10%').click();
  await till.text('Stops at the minimum price').waitFor();
  await till.button('Apply').click();
  await till.showsTotal("2 465 000 so'm");
  await till.pay();
  await till.button('+ Dollars').click();
  await till.button('$200.00').click();
  expect(await till.complete({ doubts: ['missedScans', 'shortDrawer'] })).toContain(
    "Dollars: $200.00\nChange: 35 000 so'm"
  );
};

const parkMeasuredGoods = async till => {
  await till.pick('кабле', /^Cable/);
  const quantity = till.field('Quantity of Cable');
  await quantity.fill('2,3');
  await quantity.press('Enter');
  await quantity.press('End');
  await quantity.pressSequentially(`${KETTLE}\n`);
  await till.showsTotal("106 900 so'm");
  await till.row(/^Price of Cable/).click();
  await till.button('Remove Cable').click();
  await till.showsTotal("100 000 so'm");
  await till.button('Undo').click();
  await till.typePrice('Kettle', '95 000');
  await till.showsTotal("101 900 so'm");
  await till.button('Park').click();
};

const sellOnPartCredit = async (till, shop) => {
  await till.searchbox().fill(PHONE);
  await till.searchbox().press('Enter');
  await till.button('S2').click();
  await shop.owner.put('/company/rate', { usdRate: 12_600 });
  await till.pay('credit');
  await till.tender('Dollars', '100');
  await till.createCustomer({ name: 'Gʻayrat', phone: '901234567', address: 'Yunusobod 4' });
  await till.button('Complete').click();
  await till.text("The total would be 2 520 000 so'm").waitFor();
  await till.button('Apply').click();
  await till.text('The total changed').waitFor();
  await till.tender('Dollars', '100');
  await till.tender('Card-UZS', '1 000 000');
  expect(await till.complete()).toContain("On credit: 260 000 so'm");
};

const finishParkedCart = async till => {
  await till.page.reload();
  await till.open('Sale');
  await till.button('Parked carts: 1').click();
  await till.row(/^Cable \+1 /).click();
  await till.button('Customer').click();
  await till.button('New customer').click();
  await till.field('Phone').fill('(90) 123-45-67');
  await till.text('Gʻayrat already has this number').waitFor();
  await till.button('Choose').click();
  await till.pay('installment');
  await till.text("Owes 260 000 so'm").waitFor();
  await till.showsTotal("128 050 so'm");
  await till.radio('In full').click();
  await till.payBy('Cash').dblclick();
  await till.button('New sale').click();
};

const overrideAndVoid = async owner => {
  await owner.scan('4780000555552');
  await owner.button('Add product').click();
  expect(await owner.field('Barcode').inputValue()).toBe('4780000555552');
  await owner.button('Back').click();
  await owner.row(/^Dismiss/).click();
  await owner.scan(KETTLE);
  await owner.typePrice('Kettle', '80000');
  await owner.button('Allow').click();
  await owner.pay();
  await owner.complete();

  await owner.open('SalesHistory');
  await owner.row(/№\s4/).click();
  await owner.text(/Minimum: 90\s000\sso'm · Aziz/).waitFor();
  await owner.button('Void').click();
  await owner.text('Hand back from Cash-UZS').waitFor();
  await owner.field('Reason').fill('Wrong colour');
  await owner.button('Void the sale').click();
  await owner.text(/Voided by Aziz.*Wrong colour/).waitFor();
  await owner.button('Back').click();
};

const countTheDrawer = async (owner, reference) => {
  const shows = async rows => {
    const sales = owner.page.getByRole('button', { name: /№/ });
    await sales.nth(rows).waitFor({ state: 'detached' });
    await sales.nth(rows - 1).waitFor();
  };
  for (const figure of ['Sold (3)', "5 086 900 so'm", "66 900 so'm", '$300.00', "260 000 so'm"]) {
    await owner.text(figure).waitFor();
  }
  for (const [query, rows] of [
    ['S1', 1],
    ['90 123 45 67', 2],
    [reference.toLowerCase(), 1],
    ['', 4],
    ['3', 1],
  ]) {
    await owner.searchbox().fill(query);
    await shows(rows);
  }
  await owner.searchbox().fill('');
  await owner.button('Seller').click();
  await owner.row('Dilnoza').click();
  await shows(3);
  await owner.button('Customer').click();
  await owner.searchbox().fill('гайрат');
  await owner.row(/^Gʻayrat/).click();
  await shows(2);
  await owner.radio('Yesterday').click();
  await owner.text('No sales here').waitFor();
  await owner.radio('Dates').click();
  await shows(2);
};

test('a day at the counter ends with every balance right', async () => {
  const shop = await startShop();
  const figures = figuresOf(shop);
  const till = await openTill(shop, 'cashier');
  await sellByCamera(till);
  await parkMeasuredGoods(till);
  await sellOnPartCredit(till, shop);
  await finishParkedCart(till);
  const owner = await openTill(shop, 'owner');
  await overrideAndVoid(owner);
  await countTheDrawer(owner, (await figures.sales())[1].reference);

  const balances = await Promise.all(
    [shop.cashUzs, shop.cardUzs, shop.cashUsd].map(figures.balanceOf)
  );
  expect(balances).toEqual([66_900, 1_000_000, 30_000]);
  expect(await Promise.all([shop.kettle, shop.phone, shop.cable].map(figures.stockOf))).toEqual([
    3, 1, 7.7,
  ]);
  await shop.server.check();
}, 300_000);
