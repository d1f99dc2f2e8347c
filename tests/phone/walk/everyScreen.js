import assert from 'node:assert/strict';

import { ROLES } from '../../../domain/roles.js';
import { signIn } from './access.js';

/** Every stacked screen is handed them all. One that needs another fails until it is added here. */
const paramsOf = shop => ({
  accountId: shop.cashUzs.id,
  batchId: shop.batch.id,
  code: '4780000000014',
  contractId: shop.contract.id,
  customerId: shop.customer.id,
  fromWh: shop.warehouse.id,
  id: shop.cashCount.id,
  paymentId: shop.payment.id,
  productId: shop.phone.id,
  returnId: shop.returned.id,
  review: shop.review,
  saleId: shop.sale.id,
  serialId: shop.serials.S1.id,
  supplierId: shop.supplier.id,
  transferId: shop.transfer.id,
  warehouseId: shop.warehouse.id,
});

const openEveryScreen = role => async walk => {
  const { phone, shop, open, tap, find, pass, screenText } = walk;
  phone.finger = null;
  phone.launch();
  await pass(1000);
  if (!walk.control('Login')) await tap('Sign out');
  await signIn(walk, role);
  await tap('tab-Home');
  await find('Sync: up to date');

  const navigation = phone.react.navigation();
  const { routeNames, routes } = navigation.getRootState();
  const [tabs, stacked] = [routes[0].state.routeNames, routeNames.slice(1)];
  phone.refusals.length = 0;
  for (const screen of [...tabs, ...stacked]) {
    await open(screen, stacked.includes(screen) ? paramsOf(shop) : undefined);
    const troubles = [...phone.faults, ...phone.refusals];
    assert(troubles.length === 0, `${screen}: ${troubles.join('\n')}`);
    assert.equal(navigation.getCurrentRoute().name, screen);
    assert.doesNotMatch(`${screen}: ${screenText()}`, /no longer exists|went wrong|undefined|NaN/);
    await open('Home');
  }
  return `${tabs.length + stacked.length} screens`;
};

export const EVERY_SCREEN = Object.fromEntries(
  ROLES.map(role => [`opens all that the ${role} has`, openEveryScreen(role)])
);
