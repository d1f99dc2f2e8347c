import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { KARIM, lateBy, NODIRA, stockFridges } from '../../support/sampleDebts.js';
import { openDesk } from './openDesk.js';

const LONG = {
  name: 'Абдурахмонова Гулчехра Шерзодовна',
  phone: '+998977778899',
  address: 'Ташкент, Мирзо-Улугбекский район, ул. Буюк Ипак Йули, дом 115, кв. 48',
  passport: 'AB 1234567',
};

const fillShop = async shop => {
  const { owner, cashUzs, cashUsd } = shop;
  const sell = await stockFridges(shop);
  const long = await owner.post('/customers', LONG);
  const { contractId } = await sell.inInstallments(long, lateBy(45).startDate);
  await sell.inInstallments(KARIM, lateBy(1).startDate);
  await sell.inInstallments(NODIRA);
  await sell.onCredit(long);
  const inDollars = { accountId: cashUsd.id, amount: 1000, rate: 12_500 };
  await owner.post('/payments', { ...inDollars, kind: 'contract', refId: contractId });
  const income = { type: 'income', amount: 1_000_000_000, category: 'Начальный остаток' };
  await owner.post('/cash-ops', { ...income, accountId: cashUzs.id, note: 'Из сейфа' });
};

test.each(['en', 'uz', 'ru'])('the money screens fit a small phone in %s', async language => {
  const shop = await startShop();
  const app = await openDesk(shop, 'owner', { size: SMALL_PHONE, language });
  const { t } = app;
  const problems = [];
  const look = async (name, words) => {
    await app.see(words);
    await app.screenshot(`money-${language}-${name}`);
    problems.push(...(await app.audit()).map(problem => `${name}: ${problem}`));
  };
  const pay = async amount => {
    await app.typeAmount(amount);
    await app.press(t('money:payment.save'));
  };

  for (const [route, emptyText] of [
    ['Collection', 'money:collection.none'],
    ['Contracts', 'money:contract.none'],
    ['DebtBook', 'money:debts.none'],
  ]) {
    await app.openSection(route);
    await look(`${route}-empty`, t(emptyText));
    await app.back();
  }

  await fillShop(shop);
  await app.page.reload();
  await app.openSection('Contracts');
  await look('contracts', KARIM.name);
  await app.row(LONG.name).click();
  await look('contract', t('money:contract.goods'));
  await app.button(t('money:contract.openSale')).scrollIntoViewIfNeeded();
  await look('contract-end', t('money:contract.goods'));
  await app.back();
  await app.back();

  await app.openSection('DebtBook');
  await look('debts', LONG.name);
  await app.row(LONG.name).click();
  await look('debtor', 'Fridge');
  await app.back();
  await app.back();

  await app.openSection('Cash');
  await look('cash', 'Cash-UZS');
  await app.row('Cash-UZS').click();
  await look('history', 'Из сейфа');
  await app.context.setOffline(true);
  await app.press(t('money:cash.types.transfer'));
  await app.pick(t('money:cash.to'), 'Cash-USD');
  await app.typeAmount('1000000000');
  await look('transfer', `$80 000${t('common:decimalMark')}00`);
  await app.press(t('common:save'));
  await look('history-pending', t('money:cash.transferTo', { name: 'Cash-USD' }));
  await app.press(t('money:cash.types.expense'));
  await app.typeAmount('5000');
  await app.field(t('money:cash.category')).fill('Такси');
  await app.press(t('common:save'));
  await look('overdraft', t('money:overdraft.question'));
  await app.press(t('money:overdraft.allow'));
  await app.see(t('money:savedPending'));
  await app.back();
  await app.row('Card-UZS').click();
  await look('history-offline', '+200 000');
  await app.back();

  await app.openSection('Collection');
  await look('collection', KARIM.address);
  await app.row(KARIM.name).click();
  await look('payment', t('money:payment.paidBy'));
  await app.typeAmount('333000');
  await app.radio(t('sale:way.USD')).click();
  await look('payment-currency', `$26${t('common:decimalMark')}64`);
  await pay('500');
  await look(
    'payment-refused',
    t('errors:withFigures.overpayment', { owed: '1 000 000 #' }).split('#')[0]
  );
  await pay('26.64');
  await look('contract-pending', t('money:contract.pending'));
  await app.text(t('money:contract.payments')).scrollIntoViewIfNeeded();
  await look('contract-offline', t('money:contract.payments'));
  await app.back();
  await look('collection-pending', t('money:collection.upToDate'));

  expect(problems).toEqual([]);
});
