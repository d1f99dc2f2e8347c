import { startShop } from '../support/browser/startShop.js';
import { PASSWORD } from '../support/testServer.js';
import { KETTLE, openTill } from './till/atTheTill.js';

test('a session that ends at Complete returns to sign-in, and the cart is still there', async () => {
  const shop = await startShop();
  const till = await openTill(shop, 'cashier');
  await till.searchbox().fill(KETTLE);
  await till.searchbox().press('Enter');
  await till.pay();
  // Otherwise a pull could meet the 401 before the sale does.
  await till.page.route('**/changes?*', () => {});
  await shop.owner.patch(`/employees/${shop.cashier.employee.id}`, { password: PASSWORD });
  await till.row(/^Cash: /).click();
  await till.button('Sign in').waitFor();
  await till.page.unrouteAll();

  await till.signIn('cashier');
  await till.open('Sale');
  await till.pay();
  expect(await till.complete()).toContain('Sale № 1');
  expect((await shop.owner.get('/sales')).items).toHaveLength(1);
});
