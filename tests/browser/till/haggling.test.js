import { startShop } from '../../support/browser/startShop.js';
import { openTill } from './atTheTill.js';

const LINES = 30;

test('seven lines fit, a long cart leads to its blocked line, and a deal is two taps', async () => {
  const shop = await startShop();
  const products = Array.from({ length: LINES }, (_, at) => ({
    name: `Kir yuvish mashinasi Shivaki 6 kg, oq, № ${at}`,
    barcode: `G${at}`,
    qty: 1,
    salePrice: 101_000,
    minPrice: 95_000,
  }));
  await shop.owner.post('/product-imports', { warehouseId: shop.warehouse.id, products });
  const till = await openTill(shop, 'cashier');
  const { page } = till;
  for (const { barcode } of [products[0], ...products]) await till.scan(barcode);
  await till.text('31 items').waitFor();

  const bottomOf = ({ y, height }) => y + height;
  const listBottom = bottomOf(await page.getByRole('list', { name: 'Cart' }).boundingBox());
  expect(bottomOf(await till.lines().nth(6).boundingBox())).toBeLessThanOrEqual(listBottom);

  await till.pay();
  await page.waitForFunction(
    bottom =>
      document.querySelector('[role=listitem] [role=alert]')?.getBoundingClientRect().bottom <=
      bottom,
    listBottom
  );
  await till.button(`Decrease: Quantity of ${products[0].name}`).click();

  await till.row(/^Total: /).click();
  await till.row(/^3.000.000/).click();
  await till.pay();
  expect(await till.complete()).toContain("Discount: 30 000 so'm\nTotal: 3 000 000 so'm");
});
