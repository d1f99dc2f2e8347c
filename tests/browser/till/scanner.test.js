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
