import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { adapters } from '../../src/device/adapters.js';
import { orderedStorage } from '../../src/utilities/storageAccess.js';
import { setConnected } from '../support/native/phone.js';
import { openOverdueContract } from '../support/offlineWork.js';
import {
  launchApp,
  openSection,
  press,
  renderApp,
  startSampleShop,
  waitForHome,
  waitUntilGone,
} from '../support/renderApp.js';

const resolveFirst = async ({ owner }, resolution) => {
  const [{ id }] = (await owner.get('/reviews')).items;
  await owner.post(`/reviews/${id}/resolve`, resolution);
};

test('a collector whose payment crossed another is told, and then how it ended, until they close that', async () => {
  const shop = await startSampleShop();
  const { standIn } = shop;
  const contract = await openOverdueContract(shop);
  await renderApp(standIn, 'collector', 'Collection');
  standIn.set({ offline: true });
  await setConnected(false);
  await press(/^Karim Aliyev/);
  await press(/^Due: /);
  await press('Save payment');
  await screen.findByText(/^Saved on this phone/);
  standIn.set({ offline: false });
  await contract.payAtDesk(333_000);

  await launchApp(standIn);
  await setConnected(true);
  await screen.findByText(
    /^Contract payment, Karim Aliyev, 333.000.so'm.*\sDilnoza also took 333.000/
  );

  await resolveFirst(shop, { action: 'confirm', note: 'Paid ahead' });
  const ending = /Payment confirmed. Owner’s note: Paid ahead$/;
  await launchApp(standIn);
  await screen.findByText(ending);
  await press('Close');
  await waitUntilGone(ending);
  await launchApp(standIn);
  await waitForHome();
  expect(screen.queryByText(ending)).toBeNull();
});

test('Collection and the payment form show a payment that is held', async () => {
  const shop = await startSampleShop();
  const contract = await openOverdueContract(shop);
  await contract.payOffline(2000, { accountId: shop.cashUsd.id, rate: 9000 });
  await renderApp(shop.standIn, 'collector');
  await screen.findByText(/Not posted: it went to the owner/);
  await openSection('Collection');
  await press(/^Karim Aliyev.*Payment in review/);
  expect(await screen.findByText(/took \$20.00 on .* is not counted yet$/)).toBeOnTheScreen();
});

test('a notice that release 0.2.0 stored is shown until it is closed', async () => {
  const { standIn, cashier, cashUzs } = await startSampleShop();
  const clientId = randomUUID();
  const body = { clientId, type: 'expense', accountId: cashUzs.id, amount: 5000, category: 'Tea' };
  const held = [{ clientId, makerId: cashier.employee.id, kind: 'cashOp', body }];
  await orderedStorage(adapters.openStorage('notices')).write({ held: JSON.stringify(held) });
  await renderApp(standIn, 'cashier');
  fireEvent.press(screen.getByTestId('tab-Home'));
  const notice = /^Expense, 5.000.so'm\sNot posted/;
  await screen.findByText(notice);
  await press('Close');
  await launchApp(standIn);
  await waitForHome();
  fireEvent.press(screen.getByTestId('tab-Home'));
  expect(screen.queryByText(notice)).toBeNull();
});
