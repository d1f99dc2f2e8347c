import { startShop } from '../../support/browser/startShop.js';
import { KETTLE, openTill } from './atTheTill.js';

const BOLTS = Array.from({ length: 30 }, (_, n) => ({
  name: `Bolt ${n + 10}`,
  barcode: `BOLT${n + 10}`,
  salePrice: 500,
}));

const openTillWithBolts = async () => {
  const shop = await startShop();
  await shop.owner.post('/product-imports', { products: BOLTS });
  return openTill(shop, 'cashier');
};

const scrollDown = async ({ page }, turns) => {
  await page.mouse.move(195, 400);
  for (let turn = 0; turn < turns; turn += 1) {
    await page.mouse.wheel(0, 400);
    await page.waitForTimeout(200);
  }
};

test('a long cart scrolls to its first line', async () => {
  const till = await openTillWithBolts();
  for (const { barcode } of BOLTS) await till.scan(barcode);
  await scrollDown(till, 20);

  await till.field('Quantity of Bolt 10').waitFor();
  expect((await till.field('Quantity of Bolt 10').boundingBox()).y).toBeLessThan(700);
});

test('the cart takes no keys while search covers it', async () => {
  const till = await openTill(await startShop(), 'cashier');
  await till.scan(KETTLE);
  await till.searchbox().click();

  for (let press = 0; press < 4; press += 1) {
    await till.page.keyboard.press('Tab');
    expect(await till.page.locator('[role=listitem] :focus').count()).toBe(0);
  }
});

test('the best sellers are at their top again for the next sale', async () => {
  const till = await openTillWithBolts();
  const firstOffer = till.page.getByRole('button', { name: /so'm/ }).first();
  const top = await firstOffer.boundingBox();
  const hasMoved = async () => (await firstOffer.boundingBox()).y < top.y;
  // A busy browser can be slow to take the wheel, so it is turned until the list moves.
  for (let turn = 0; turn < 50 && !(await hasMoved()); turn += 1) await scrollDown(till, 1);
  expect(await hasMoved()).toBe(true);

  await till.scan(KETTLE);
  await till.button('Remove Kettle').click();
  expect((await firstOffer.boundingBox()).y).toBe(top.y);
});
