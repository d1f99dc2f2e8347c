import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { phone, setAppState, showFrame } from '../support/native/phone.js';
import {
  findControl,
  launchApp,
  openSection,
  press,
  renderApp,
  startSampleShop,
  type,
} from '../support/renderApp.js';
import { createGate } from '../sync/shopFloor.js';
import { openTill as openSampleTill, quantityOf, SEARCH, submit } from './atTheCounter.js';

const KETTLE = { value: '4780000123454', format: 'ean-13' };
const PHONE = { value: '4780000999998', format: 'ean-13' };

let shop;

const openTill = async () => {
  shop = await openSampleTill();
};

test('the camera adds a held code once, asks for a serial, and tells the hand of hits and misses', async () => {
  await openTill();
  await press('Scan');
  for (let frame = 0; frame < 5; frame += 1) await showFrame(KETTLE);
  expect(quantityOf('Kettle')).toBe('1');

  await showFrame(PHONE);
  expect(screen.getByText('Now scan the serial of Phone')).toBeTruthy();
  await showFrame({ value: 'S1', format: 'code-128' });
  expect(screen.getByRole('button', { name: 'Remove Phone S1' })).toBeTruthy();
  await submit(SEARCH, 's1');
  expect(screen.getByText('S1 is already in this cart')).toBeTruthy();
  expect(phone.haptics).toEqual(['impactMedium', 'impactMedium', 'notificationError']);
});

test('the camera has a torch, and stops in the background and off the page', async () => {
  await openTill();
  await press('Scan');
  await press('Turn the torch on');
  expect(phone.camera.live).toMatchObject({ isActive: true, torchMode: 'on' });
  await setAppState('background');
  expect(phone.camera.live.isActive).toBe(false);
  await setAppState('active');
  expect(phone.camera.live.isActive).toBe(true);
  await openSection('SalesHistory');
  expect(phone.camera.live.isActive).toBe(false);
});

test.each([{ permission: 'denied' }, { present: false }])(
  'with a camera %j, only search is offered',
  async camera => {
    Object.assign(phone.camera, camera);
    await openTill();
    expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
    await type(SEARCH, 'кеттл');
    await press(/^Kettle/);
    expect(quantityOf('Kettle')).toBe('1');
  }
);

test('a keyboard scanner adds goods from search and from a quantity, never as a quantity', async () => {
  await openTill();
  await submit(SEARCH, KETTLE.value);
  expect(screen.getByLabelText(SEARCH).props.value).toBe('');
  await submit('Quantity of Kettle', `1${KETTLE.value}`);
  expect(quantityOf('Kettle')).toBe('2');
  await submit('Quantity of Kettle', '96385074');
  expect(screen.getByText('No product has the code 96385074')).toBeTruthy();
  expect(quantityOf('Kettle')).toBe('2');
});

test('a cart survives a killed app, two taps on Cash sell it once, and the receipt is shared', async () => {
  await openTill();
  await submit(SEARCH, KETTLE.value);
  await launchApp(shop.standIn);
  await openSection('Sale');
  await press('Pay');
  shop.standIn.set({ delay: 200 });
  const complete = await findControl(/^Cash: /);
  await act(async () => {
    fireEvent.press(complete);
    fireEvent.press(complete);
  });

  await waitFor(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    expect(phone.shareSheet.messages).toHaveLength(1);
  });
  expect(phone.shareSheet.messages[0]).toMatch(/^Baraka\nSale № 1\n[^]*Seller: Dilnoza/);
  expect((await shop.owner.get('/sales')).items).toHaveLength(1);
  expect((await shop.owner.get('/cash-ops')).items).toHaveLength(1);
});

test('the total bar gives way to a keyboard, but not to the empty one of a scanner', async () => {
  await openTill();
  const showKeyboard = height =>
    act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
  await showKeyboard(0);
  expect(screen.getByRole('button', { name: 'Pay' })).toBeTruthy();
  await showKeyboard(300);
  expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
});

test('a typed quantity counts when the keyboard goes, and a burst of keys is read whole', async () => {
  await openTill();
  await submit(SEARCH, KETTLE.value);
  await type('Quantity of Kettle', '3');
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByLabelText(/^Total: 300\s000/)).toBeTruthy();

  await type('Quantity of Kettle', '4780');
  const { onChangeText, onSubmitEditing } = screen.getByLabelText('Quantity of Kettle').props;
  await act(async () => {
    onChangeText(KETTLE.value);
    onSubmitEditing();
  });
  expect(quantityOf('Kettle')).toBe('4');
});

test('the price sheet closes when its product is archived, and the line says why', async () => {
  await openTill();
  await submit(SEARCH, KETTLE.value);
  await press(/^Price of Kettle/);
  await shop.owner.patch(`/products/${shop.kettle.id}`, { deleted: true });
  await setAppState('background');
  await setAppState('active');
  expect(await screen.findByText('This product is no longer sold')).toBeTruthy();
  expect(screen.queryByText('Minimum')).toBeNull();
});

test('the payment page stays until the server has answered', async () => {
  await openTill();
  await submit(SEARCH, KETTLE.value);
  await press('Pay');
  const gate = createGate();
  shop.standIn.set({ delay: gate.promise });
  await press(/^Cash: /);
  await press('Back');
  expect(screen.getByText('Handed over')).toBeTruthy();
  await act(async () => gate.open());
  expect(await screen.findByText('Sale completed')).toBeTruthy();
});

test('search shows its best eight, and the rest on request', async () => {
  shop = await startSampleShop();
  const products = Array.from({ length: 30 }, (_, n) => ({
    name: `Bolt ${n + 10}`,
    salePrice: 500,
  }));
  await shop.owner.post('/product-imports', { products });
  await renderApp(shop.standIn, 'cashier', 'Sale');
  const shownBolts = () => screen.getAllByRole('button', { name: /^Bolt/ }).length;

  await type(SEARCH, 'bol');
  expect(shownBolts()).toBe(8);
  await press('More results');
  expect(shownBolts()).toBe(28);
  await press('More results');
  expect(shownBolts()).toBe(30);
  expect(screen.queryByRole('button', { name: 'More results' })).toBeNull();
  await type(SEARCH, 'bolt');
  await waitFor(() => expect(shownBolts()).toBe(8));
});

test('a page out of view shows a sale as soon as it is back', async () => {
  await openTill();
  await submit(SEARCH, KETTLE.value);
  await press('Pay');
  await press(/^Cash: /);
  await screen.findByText('Sale completed');
  await press('Back');
  expect(screen.getByRole('button', { name: /^Kettle, 4\spcs in stock/ })).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByTestId('tab-Home')));
  expect(screen.getByLabelText(/^Today's sales: 100\s000/)).toBeTruthy();
});
