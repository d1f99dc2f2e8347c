import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { KARIM, stockFridges } from '../../support/sampleDebts.js';
import { balancesOf, openDesk } from './openDesk.js';

const openOwner = async (shop, language) => {
  const app = await openDesk(shop, 'owner', { size: SMALL_PHONE, language });
  const look = async (name, words) => {
    await app.see(words);
    await app.screenshot(`mistakes-${language}-${name}`);
    expect([name, await app.audit()]).toEqual([name, []]);
  };
  const giveReason = () => app.field(app.t('history:void.reason')).fill('Xato');
  return { ...app, look, giveReason };
};

test.each(['uz'])('the owner mends an income, a receipt and a payment in %s', async language => {
  const shop = await startShop();
  const { owner, cashUzs, kettle } = shop;
  const accountId = cashUzs.id;
  await owner.post('/cash-ops', {
    type: 'income',
    accountId,
    amount: 5_000_000,
    category: 'Ijara',
  });
  await owner.post('/cash-counts', { accountId, counted: 500_000 });
  const lines = [{ productId: kettle.id, qty: 4, cost: 800_000, markupPct: 25 }];
  await owner.post('/batches', {
    supplierId: shop.supplier.id,
    warehouseId: shop.branch.id,
    lines,
  });
  await owner.post('/payments', {
    kind: 'supplier',
    refId: shop.supplier.id,
    amount: 70_000,
    accountId,
  });
  const app = await openOwner(shop, language);
  const { t, page } = app;
  const reverse = async (type, answer) => {
    await app.press(t(`reversals:title.${type}`));
    if (answer) await app.radio(answer).click();
    await app.look(type, t('reversals:changes'));
    await app.giveReason();
    await app.press(t(`reversals:title.${type}`));
    await app.look(`${type}-reversed`, t('reversals:replace'));
  };

  await app.openSection('Cash');
  await app.row('Cash-UZS').click();
  await app.row('Ijara').click();
  await reverse('cashOp', t('counts:countStands'));
  await app.press(t('reversals:replace'));
  await app.typeAmount('500000');
  await app.press(t('common:save'));
  await app.look('account', t('reversals:reversed'));
  await app.back();

  await app.openSection('Suppliers');
  await app.row('Artel').click();
  await page.getByRole('button', { name: /Branch/ }).click();
  await reverse('batch');
  await app.press(t('reversals:replace'));
  await app.row('Kettle').click();
  await page.getByRole('textbox', { name: t('stock:receipt.cost') }).fill('80000');
  await app.press(t('stock:done'));
  await app.look('replacement', t('stock:receipt.save'));
  await app.press(t('stock:receipt.save'));
  await app.look('receipts', t('stock:suppliers.owed'));

  await app.radio(t('stock:suppliers.histories.payments')).click();
  await page.getByRole('button', { name: /Cash-UZS/ }).click();
  await reverse('payment');
  expect((await balancesOf(shop))['Cash-UZS']).toBe(500_000);
  expect((await owner.get(`/suppliers/${shop.supplier.id}`)).balance).toBe(6_744_000);
  expect((await owner.get(`/products/${kettle.id}`)).salePrice).toBe(100_000);
});

test.each(['ru'])(
  'a void asks again after a payment that its sheet lacked, in %s',
  async language => {
    const shop = await startShop();
    const { id, contractId: refId } = await (await stockFridges(shop)).inInstallments(KARIM);
    const app = await openOwner(shop, language);
    const { t } = app;
    await app.openSection('SalesHistory');
    await app.row('Fridge').click();
    await app.press(t('history:void.open'));
    await app.giveReason();
    const accountId = shop.cardUzs.id;
    await shop.owner.post('/payments', { kind: 'contract', refId, amount: 300_000, accountId });
    await app.press(t('history:void.title'));
    await app.look('asked-again', t('errors:codes.preview_changed'));
    await app.see(t('history:reversal.handBack', { accountName: 'Card-UZS' }));
    expect((await shop.owner.get(`/sales/${id}`)).status).toBe('done');
    await app.press(t('history:void.title'));
    await app.see(t('history:void.done'));
    expect((await balancesOf(shop))['Card-UZS']).toBe(0);
  }
);
