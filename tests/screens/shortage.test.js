import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { adapters } from '../../src/device/adapters.js';
import { showFrame } from '../support/native/phone.js';
import { press, renderApp, startSampleShop, type } from '../support/renderApp.js';
import { relaunchInto } from '../support/stockForms.js';

const CODE = 'Barcode, serial or IMEI';

/** Sends two phones, two kettles and some cable, and opens Shortage at the branch. */
const startCounting = async prepare => {
  const shop = await startSampleShop();
  const { owner, warehouse, branch, phone, kettle, cable, serials } = shop;
  await owner.patch(`/employees/${shop.storekeeper.employee.id}`, { warehouseId: branch.id });
  const lines = [
    { productId: phone.id, qty: 2, serialIds: [serials.S1.id, serials.S2.id] },
    { productId: kettle.id, qty: 2 },
    { productId: cable.id, qty: 2.5 },
  ];
  const { id } = await owner.post('/transfers', { fromWh: warehouse.id, toWh: branch.id, lines });
  await prepare?.(shop);
  await renderApp(shop.standIn, 'storekeeper', 'Transfers');
  await press(/^From Main/);
  await press('Shortage');

  const accept = async () => {
    await type('Shortage note', 'Left in the van');
    await press('Accept');
    await screen.findByText('Partial');
    return (await owner.get(`/transfers/${id}`)).lines.map(line => line.acceptedQty);
  };
  return { ...shop, accept };
};

const enter = async (label, code) => {
  await type(label, code);
  fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text: code } });
};

test('a count starts from nothing, and takes each serial once and each barcode as one', async () => {
  const { kettle, accept } = await startCounting();
  await screen.findByRole('button', { name: 'Phone: 0 of 2' });
  await enter(CODE, 's2');
  await screen.findByText('Phone: 1 of 2');
  await enter(CODE, 'S2');
  await screen.findByText('S2 is counted already');
  for (let scans = 0; scans < 3; scans += 1) await enter(CODE, kettle.barcode);
  await screen.findByText('Kettle: more than the 2 sent');
  await screen.findByText('Goes back to Main: Phone 1 pcs, Cable 2.5 m');

  expect(await accept()).toEqual([1, 2, 0]);
});

const killAndReopen = async ({ standIn }) => {
  await relaunchInto(standIn, 'Transfers');
  await press(/^From Main/);
  await press('Shortage');
  await screen.findByText(/^Draft from \d/);
};

test('a count outlives a kill, and is gone once the transfer is accepted', async () => {
  const shop = await startCounting();
  for (const code of ['S1', shop.kettle.barcode]) await enter(CODE, code);
  await type('Cable', '1.5');
  await killAndReopen(shop);
  await enter(CODE, 'S1');
  await screen.findByText('S1 is counted already');
  await enter(CODE, shop.kettle.barcode);

  expect(await shop.accept()).toEqual([1, 2, 1.5]);
  await waitFor(async () => expect(await adapters.openStorage('drafts').getAllKeys()).toEqual([]));
});

test('a kept count can be discarded, and then starts from nothing', async () => {
  const shop = await startCounting();
  await enter(CODE, 'S1');
  await killAndReopen(shop);
  await press('Discard');
  await screen.findByText('Discard this draft?');
  await press('Discard');
  await screen.findByRole('button', { name: 'Phone: 0 of 2' });
  await enter(CODE, shop.kettle.barcode);

  expect(await shop.accept()).toEqual([0, 1, 0]);
});

test('a code that was not sent stays in sight after the next scan', async () => {
  const { phone } = await startCounting();
  for (const code of ['S3', 'NOBODY', phone.barcode]) await enter(CODE, code);
  await screen.findByText('Phone: scan its serial or IMEI');
  await enter(CODE, 'S1');
  await screen.findByText('Phone: 1 of 2');
  expect(screen.getByText('Not in this transfer: S3, NOBODY')).toBeOnTheScreen();
});

test('the camera counts a box once each time it opens, even if its product was archived on the way', async () => {
  const { phone, kettle, accept } = await startCounting(shop =>
    shop.owner.delete(`/products/${shop.kettle.id}`)
  );
  await press('Scan with the camera');
  const barcodeOf = product => ({ value: product.barcode, format: 'ean-13' });
  for (let frames = 0; frames < 2; frames += 1) {
    await showFrame(barcodeOf(phone), { value: 'S1', format: 'code-128' }, barcodeOf(kettle));
  }
  await press('Done');
  await press('Scan with the camera');
  await showFrame(barcodeOf(kettle));
  await press('Done');

  expect(await accept()).toEqual([1, 2, 0]);
});

test('a code that was typed and not entered is counted, or stops Accept', async () => {
  const { accept } = await startCounting();
  await type('Shortage note', 'Left in the van');
  await type(CODE, 'S3');
  await press('Accept');
  await screen.findByText('Not in this transfer: S3');
  await type(CODE, 'S1');

  expect(await accept()).toEqual([1, 0, 0]);
});

test('a scan that lands in the note does not accept the transfer', async () => {
  const { accept } = await startCounting();
  await enter('Shortage note', 'S1');
  await enter(CODE, 'S1');

  expect(await accept()).toEqual([1, 0, 0]);
});

test('in a list of units, Done ticks a typed code or says why not', async () => {
  await startCounting();
  await press('Phone: 0 of 2');
  await type('Serial or IMEI', 'S3');
  await press('Done: 0 chosen');
  await screen.findByText('S3 is not on this list');
  await type('Serial or IMEI', 'S1');
  await press('Done: 0 chosen');

  // A search for the unit that is then unticked must not tick it again.
  await press('Phone: 1 of 2');
  await type('Serial or IMEI', 'S1');
  await press('S1, Chosen');
  await press('Done: 0 chosen');
  expect(await screen.findByRole('button', { name: 'Phone: 0 of 2' })).toBeOnTheScreen();
});
