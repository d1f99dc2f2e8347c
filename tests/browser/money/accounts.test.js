import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { balancesOf, openDesk } from './openDesk.js';

test('an amount is grouped at each key, and the caret stays where the typing is', async () => {
  const shop = await startShop();
  const app = await openDesk(shop, 'cashier');
  const { keyboard } = app.page;
  const amount = app.field('Amount');
  const shown = () =>
    amount.evaluate(({ value, selectionStart: caret }) =>
      `${value.slice(0, caret)}|${value.slice(caret)}`.replaceAll('\u00a0', ' ')
    );
  const after = async (...keys) => {
    for (const key of keys) await keyboard.press(key);
    return shown();
  };
  await app.openSection('Cash');
  await app.press('Income');
  await amount.click();

  expect(await after(...'1550')).toBe('1 550|');
  await app.press('000');
  expect(await after('0')).toBe('15 500 000|');
  expect(await after('Home', 'ArrowRight', '5', '2')).toBe('1 52|5 500 000');
  expect(await after('Backspace', 'Backspace')).toBe('1|5 500 000');
  expect(await after('ArrowRight', 'ArrowRight', 'Backspace', 'Backspace')).toBe('1| 500 000');

  await amount.fill('');
  await keyboard.type('1.250.000');
  await app.field('Category').fill('Float');
  await app.press('Save');
  await app.see("1 250 000 so'm");
  expect((await balancesOf(shop))['Cash-UZS']).toBe(1_250_000);
});

test.each(['uz', 'ru'])(
  'sorting and setting up accounts fit a small phone in %s',
  async language => {
    const shop = await startShop();
    for (const name of ['Касса Чиланзар', 'Терминал Uzcard и Humo', 'Сейф']) {
      await shop.owner.post('/accounts', { name, currency: 'UZS' });
    }
    const app = await openDesk(shop, 'owner', { size: SMALL_PHONE, language });
    const { t } = app;
    const problems = [];
    const look = async (name, words) => {
      await app.text(words).scrollIntoViewIfNeeded();
      await app.screenshot(`accounts-${language}-${name}`);
      problems.push(...(await app.audit()).map(problem => `${name}: ${problem}`));
    };
    const kinds = kind =>
      app.page.getByRole('radio', { name: t(`money:kinds.${kind}`), exact: true });

    await look('home', t('setup:sorting.notice'));
    await app.press(t('setup:sorting.notice'));
    for (const [row, kind] of ['drawer', 'safe', 'cashless'].entries()) {
      await kinds(kind).nth(row).click();
    }
    await look('sorting', t('setup:kindNotes.drawer'));
    await app.press(t('common:save'));
    await app.seeNo(t('setup:sorting.title'));

    await app.openSection('Setup');
    await look('setup', t('setup:pocket.add', { name: 'Bekzod' }));
    await app.row('Касса Чиланзар').click();
    await look('form', t('setup:kindNotes.drawer'));
    await app.press(t('common:close'));
    await app.press(t('setup:archive.title'));
    await look('archive', t('setup:archive.empty'));
    expect(problems).toEqual([]);
  }
);
