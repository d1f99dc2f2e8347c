import { startShop } from '../../support/browser/startShop.js';
import { KETTLE, openTill } from './atTheTill.js';

test('scans that follow each other at once lose no digit, also after one into search', async () => {
  const till = await openTill(await startShop(), 'cashier');
  const scanAtOnce = () => till.page.keyboard.type(`${KETTLE}\n`, { delay: 5 });

  await till.scan(KETTLE);
  await scanAtOnce();
  await scanAtOnce();
  await till.searchbox().click();
  await scanAtOnce();
  await scanAtOnce();

  expect(await till.field('Quantity of Kettle').inputValue()).toBe('5');
});

test('Enter leaves the focus in a search that found names', async () => {
  const till = await openTill(await startShop(), 'cashier');
  await till.searchbox().click();
  await till.page.keyboard.type('ket\ntle', { delay: 20 });

  expect(await till.searchbox().inputValue()).toBe('kettle');
});

test('a key that comes with the focus replaces a number, and is not itself replaced', async () => {
  const till = await openTill(await startShop(), 'cashier');
  const typeAtOnce = async (field, [first, ...rest]) => {
    await field.evaluate((input, key) => {
      input.focus();
      document.execCommand('insertText', false, key);
      return new Promise(resolve => {
        setTimeout(resolve);
      });
    }, first);
    await till.page.keyboard.type(rest.join(''));
    return (await field.inputValue()).replace(/\s/g, '');
  };

  await till.scan(KETTLE);
  expect(await typeAtOnce(till.field('Quantity of Kettle'), '2')).toBe('2');
  await till.pay();
  expect(await typeAtOnce(till.field(till.t('sale:way.UZS')), '250000')).toBe('250000');
});
