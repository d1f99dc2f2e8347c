import { fireEvent, screen } from '@testing-library/react-native';

import { phone, showFrame } from '../support/native/phone.js';
import { press, renderApp, startSampleShop, type } from '../support/renderApp.js';

const [FIRST_IMEI, SECOND_IMEI, THIRD_IMEI] = [
  '356938035643809',
  '356938035643817',
  '490154203237518',
];
const label = value => ({ value, format: 'code-128' });

const openPhoneLine = async (shop, qty) => {
  await renderApp(shop.standIn, 'storekeeper', 'GoodsReceipt');
  await press('Supplier: Choose');
  await press('Artel');
  await press('Warehouse: Choose');
  await press('Main');
  await press('Add product');
  await press(/^Phone/);
  await type('Quantity', qty);
  await type('Cost price', '2 000 000');
  await type('Markup', '25');
};

const enterSerial = async code => {
  await type('Serials', code);
  fireEvent(screen.getByLabelText('Serials'), 'submitEditing');
};

const saveAndReadUnits = async ({ owner }) => {
  await press('Done');
  await press('Save receipt');
  await screen.findByText('Goods received');
  return (await owner.get('/batches')).items[0].lines[0].serials;
};

test('the camera pairs the IMEIs of a box, once, and skips its other labels', async () => {
  const shop = await startSampleShop();
  await openPhoneLine(shop, '2');
  await press('Two IMEIs on each unit', 'switch');
  await press('Scan with the camera');

  const box = [
    { value: shop.phone.barcode, format: 'ean-13' },
    label('RF8N12ABC'),
    label(FIRST_IMEI),
  ];
  await showFrame(...box);
  await showFrame(...box, label(SECOND_IMEI));
  await showFrame(...box, label(SECOND_IMEI));
  await showFrame(label(THIRD_IMEI));

  await press('Close the camera');
  expect(phone.haptics).toHaveLength(3);
  expect(await saveAndReadUnits(shop)).toEqual([[FIRST_IMEI, SECOND_IMEI], [THIRD_IMEI]]);
});

test('with the camera denied, serials are typed and scanning is hidden', async () => {
  phone.camera.permission = 'denied';
  const shop = await startSampleShop();
  await openPhoneLine(shop, '1');

  expect(screen.queryByRole('button', { name: 'Scan with the camera' })).toBeNull();
  await enterSerial(' rf8n12abc ');
  expect(await saveAndReadUnits(shop)).toEqual([['rf8n12abc']]);
});

test('a new product skips a misread, and takes the barcode inside a marking code', async () => {
  const shop = await startSampleShop();
  await renderApp(shop.standIn, 'storekeeper', 'Stock');
  await press('New product');
  await press('Scan with the camera');
  await showFrame({ value: '4780000555559', format: 'ean-13' });
  expect(phone.camera.live.isActive).toBe(true);
  await showFrame({ value: '\x1d010478000055555221Ab3-xY9\x1d91UZF0', format: 'data-matrix' });

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('4780000555552');
  expect(phone.camera.live).toBeNull();
});

test('a storekeeper edits a product, but not its prices or its balance', async () => {
  const shop = await startSampleShop();
  await renderApp(shop.standIn, 'storekeeper', 'Stock');
  await press(/^Kettle/);
  await screen.findByText('Installment price');
  expect(screen.queryByRole('button', { name: /Adjust stock|Delete/ })).toBeNull();

  await press('Edit');
  await type('Name', 'Kettle 1.7 l');
  expect(screen.queryByLabelText('Sale price')).toBeNull();
  await press('Save');
  await screen.findByRole('heading', { name: 'Kettle 1.7 l' });
  expect(await shop.owner.get(`/products/${shop.kettle.id}`)).toMatchObject({
    name: 'Kettle 1.7 l',
    minPrice: 90_000,
  });
});

test('a storekeeper kept to a warehouse accepts what comes to it, and cannot cancel it', async () => {
  const { standIn, owner, storekeeper, warehouse, branch, kettle } = await startSampleShop();
  await owner.patch(`/employees/${storekeeper.employee.id}`, { warehouseId: branch.id });
  const lines = [{ productId: kettle.id, qty: 2 }];
  await owner.post('/transfers', { fromWh: warehouse.id, toWh: branch.id, lines });
  await renderApp(standIn, 'storekeeper', 'Transfers');

  await press(/^From Main, Kettle/);
  await screen.findByRole('button', { name: 'Accept all' });
  expect(screen.queryByRole('button', { name: 'Cancel transfer' })).toBeNull();
  await press('Shortage');
  await type('Kettle', '3');
  await press('Accept');
  await screen.findByText('More than the 2 pcs sent');
  await type('Kettle', '2');
  await press('Accept');

  await screen.findByText('Accepted');
  const stock = await owner.get('/stock', { productId: kettle.id, warehouseId: branch.id });
  expect(stock.items).toMatchObject([{ qty: 2 }]);
});

test('offline, Stock still searches the copy, and a new product says why it is not saved', async () => {
  const { standIn } = await startSampleShop();
  await renderApp(standIn, 'storekeeper', 'Stock');
  standIn.set({ offline: true });

  await type('Name or barcode', 'S2');
  await screen.findByRole('button', { name: /^Phone/ });
  expect(screen.queryByRole('button', { name: /^Kettle/ })).toBeNull();

  await press('New product');
  await type('Name', 'Iron');
  await type('Sale price', '50 000');
  await press('Save');
  await screen.findByText('No connection to the server. Try again when it is back');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iron');
});
