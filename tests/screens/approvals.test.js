import { screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type, waitUntilGone } from '../support/renderApp.js';
import { KETTLE, nextSale, openTill, sales, scan, showsTotal, words } from './atTheCounter.js';

const PIN = '4829';

const setPin = ({ owner }) => owner.put('/employees/me/pin', { pin: PIN });

const typePin = async (pin, button) => {
  for (const digit of pin) await press(digit);
  await press(button);
};

const askFor = async total => {
  await press(/^Total: /);
  await type("Buyer's offer", total);
  await press('Ask the owner');
};

const answer = async ({ owner }, allow) => {
  const { id } = await waitFor(async () => {
    const { items } = await owner.get('/changes', { limit: 1000 });
    return items.find(({ record }) => record?.state === 'waiting').record;
  });
  await owner.post(`/approvals/${id}/decision`, { allow });
};

const payInCash = async () => {
  await press('Pay');
  await press(/^Cash: /);
  await nextSale();
};

test("the owner's PIN allows the cashier's cart as it stands, and no other", async () => {
  const shop = await openTill(setPin);
  await scan(KETTLE);
  await askFor('85000');
  await screen.findByText('Under the minimum');
  expect(screen.queryByText(/\b5\s000/)).toBeNull();
  await press('Under the minimum');
  await screen.findByText(words("Under the minimum: 5 000 so'm"));
  await typePin('1111', 'Allow');
  await screen.findByText('Wrong PIN. Tries left: 4');
  await typePin(PIN, 'Allow');
  await waitUntilGone("The owner's approval");

  await askFor('80000');
  await press('Under the minimum');
  await screen.findByText(words("Under the minimum: 10 000 so'm"));
  await press('Close');
  await press('Pay');
  await typePin(PIN, 'Allow');
  await waitUntilGone("The owner's approval");
  await payInCash();

  expect(await sales(shop)).toMatchObject([
    { total: 80_000, sellerId: shop.cashier.employee.id, overrides: [{ byName: 'Aziz' }] },
  ]);
});

test('the cashier serves the next buyer while a parked cart waits for the owner', async () => {
  const shop = await openTill();
  await scan(KETTLE);
  await askFor('85000');
  await screen.findByText(/^The owner sees this on their Home/);
  await press('Park meanwhile');
  await answer(shop, true);
  await scan(KETTLE);
  await payInCash();

  await press(/^Parked cart, 85\s000.*\sAziz allowed it/);
  await showsTotal("85 000 so'm");
  await payInCash();

  expect((await sales(shop)).map(({ total }) => total)).toEqual([85_000, 100_000]);
});

test('a short payment under the minimum is asked about over Payment, which keeps what was paid', async () => {
  const shop = await openTill();
  await scan(KETTLE);
  await press('Pay');
  await type('Cash', '85000');
  await press(/^Discount/);
  await press('Ask the owner');
  await answer(shop, false);
  await screen.findAllByText('Aziz refused');
  await press('Ask the owner');
  await answer(shop, true);
  await waitUntilGone("The owner's approval");
  await press('Complete');
  await nextSale();
  expect(await sales(shop)).toMatchObject([{ total: 85_000, flags: [] }]);
});

test('the owner answers on Home', async () => {
  const { standIn, cashier, warehouse, kettle } = await startSampleShop();
  const lines = [{ productId: kettle.id, qty: 1, price: 85_000 }];
  const body = { warehouseId: warehouse.id, currency: 'UZS', lines };
  const { id } = await cashier.post('/approvals', { command: 'sale', body });
  await renderApp(standIn, 'owner');
  await screen.findByText(words("5 000 so'm under the minimum"));
  expect(screen.getByLabelText('Home, 1')).toBeTruthy();
  await press('Allow');
  await waitUntilGone(/asks you$/);
  expect((await cashier.get(`/approvals/${id}`)).state).toBe('allowed');
});

test('a PIN is set in Setup once it is typed twice, and is not an obvious one', async () => {
  const { standIn, owner } = await startSampleShop();
  await renderApp(standIn, 'owner', 'Setup');
  await press('Set a PIN');
  await typePin('1234', 'Next');
  await screen.findByText('That is too easy to guess');
  await typePin(PIN, 'Next');
  await typePin('4828', 'Save');
  await screen.findByText(/^The two did not match/);
  await typePin(PIN, 'Next');
  await typePin(PIN, 'Save');
  await screen.findByText('Change the PIN');
  expect((await owner.get(`/employees/${owner.employee.id}`)).hasPin).toBe(true);
});
