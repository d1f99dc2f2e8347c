import { PASSWORD } from '../../support/apiClient.js';
import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { KETTLE, openTill } from './atTheTill.js';

const TV = '4780000777770';
const SCREWS = '4780000888889';

const openBranch = async () => {
  const shop = await startShop();
  const { owner, warehouse, branch, kettle } = shop;
  const inBranch = { warehouseId: branch.id };
  await owner.put('/company/rate', { usdRate: 12_650 });
  for (const { id } of [shop.cashUzs, shop.cardUzs, shop.cashUsd]) {
    await owner.patch(`/accounts/${id}`, { warehouseId: warehouse.id });
  }
  const open = (name, kind, currency = 'UZS') =>
    owner.post('/accounts', { name, kind, currency, ...inBranch });
  await open('Terminal', 'cashless');
  await open('Kassa 1', 'drawer');
  const drawer = await open('Kassa 2', 'drawer');
  await open('Dollar kassa', 'drawer', 'USD');
  await open('Seyf', 'safe');
  const float = { type: 'income', amount: 300_000, category: 'Mayda pul' };
  await owner.post('/cash-ops', { ...float, accountId: drawer.id });
  await owner.post('/product-imports', {
    ...inBranch,
    products: [
      { name: 'Televizor Artel 32', barcode: TV, salePrice: 1_322_575, qty: 9 },
      { name: 'Shurup 4x40', barcode: SCREWS, salePrice: 150, qty: 5000 },
    ],
  });
  await owner.post('/stock-adjustments', {
    ...inBranch,
    productId: kettle.id,
    qty: 9,
    reason: 'Sanoq',
  });
  await owner.post('/customers', { name: 'Olim aka', phone: '901234567', address: 'Chilonzor 9' });
  const cashier = { name: 'Nodira', role: 'cashier', login: 'nodira', password: PASSWORD };
  await owner.post('/employees', { ...cashier, ...inBranch });
  return shop;
};

const scrollsAnywhere = page =>
  page.evaluate(() =>
    [...document.querySelectorAll('div:not([aria-hidden=true] *)')].some(
      box =>
        /auto|scroll/.test(getComputedStyle(box).overflowY) && box.scrollHeight > box.clientHeight
    )
  );

test('a new cashier’s morning in a second branch leaves each account with what is in it', async () => {
  const shop = await openBranch();
  const till = await openTill(shop, 'nodira', { language: 'uz', size: SMALL_PHONE });
  const { t, button } = till;
  const [cash, dollars] = [t('sale:way.UZS'), t('sale:way.USD')];
  const problems = [];
  let step = 10;
  const look = async name => {
    problems.push(...(await till.audit()).map(problem => `${name}: ${problem}`));
    await till.screenshot(`morning-${(step += 1)}-${name}`);
  };
  const ring = async (code, payType) => {
    await till.scan(code);
    await till.pay(payType);
  };
  const chooseOlim = () => till.row(/^Olim aka/).click();

  await ring(KETTLE);
  await look('drawer');
  await button('Kassa 2').click();
  await look('ways');
  await till.complete({ way: 'Terminal' });

  // A double tap on Pay must not land on a way to pay.
  await till.scan(KETTLE);
  await button(t('sale:pay.open')).dblclick({ delay: 60 });
  await button('200 000').click();
  await look('change');
  await till.complete();

  await ring(TV);
  await till.tender('Terminal', '300000');
  await look('rest');
  await button(`+ ${dollars}`).click();
  await button('$100,00').click();
  await look('mixed');
  expect(await scrollsAnywhere(till.page)).toBe(false);
  await button(t('sale:pay.complete')).click();
  await till.text('242 425 soʻm').waitFor();
  await look('receipt');
  await button(t('sale:receipt.newSale')).click();

  await till.scan(SCREWS);
  await till.field(t('sale:cart.quantityOf', { name: 'Shurup 4x40' })).fill('1000');
  await till.radio('USD').click();
  await till.scan('123456');
  await till.scan(KETTLE);
  await till.row(t('sale:cart.remove', { name: 'Kettle' })).dblclick({ delay: 60 });
  await look('dollar-cart');
  await till.pay();
  await look('missed-scan');
  await till.complete({ doubts: ['missedScans'] });

  await ring(KETTLE);
  await till.tender(cash, '40000');
  await button(t('common:back')).click();
  await ring(KETTLE);
  await look('total-changed');
  await till.tender(cash, '50000');
  await till.payBy(t('sale:pay.onCredit')).click();
  await chooseOlim();
  // Nor must a double tap answer the question that it raised.
  await till.payBy(t('sale:pay.onCredit')).dblclick({ delay: 60 });
  await look('debt-question');
  await button(t('sale:doubt.shortPayment.yes')).click();
  await button(t('sale:receipt.newSale')).click();

  await ring(TV, 'installment');
  await till.row(`${t('common:customer')}: ${t('common:choose')}`).click();
  await chooseOlim();
  await till.tender(dollars, '20');
  await look('down-payment');
  await till.complete();

  // A scanner's keys and Enter, straight into a tender's field.
  await ring(KETTLE);
  await till.field(cash).click();
  await till.page.keyboard.type(`${KETTLE}\n`, { delay: 5 });
  await till.showsTotal('200 000');
  await till.pay();
  await till.complete({ way: dollars });

  const { items } = await shop.owner.get('/accounts');
  expect(Object.fromEntries(items.map(({ name, balance }) => [name, balance]))).toEqual({
    'Cash-UZS': 0,
    'Card-UZS': 0,
    'Cash-USD': 0,
    'Kassa 1': 0,
    Seyf: 0,
    Terminal: 100_000 + 300_000,
    'Kassa 2': 300_000 + 100_000 - 242_425 + 150_029 + 50_000,
    'Dollar kassa': 10_000 + 2000 + 1581,
  });
  expect((await shop.owner.get('/reviews')).items).toEqual([]);
  expect(problems).toEqual([]);
  await shop.server.check();
}, 300_000);
