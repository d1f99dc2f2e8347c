import { screen } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type } from '../support/renderApp.js';

test.each([
  ['warehouse', 'Setup', 'Add warehouse', ' MAIN', 'Main'],
  ['supplier', 'Suppliers', 'New supplier', 'ar tel', 'Artel'],
])("a new %s with another's name is questioned, and can be kept", async (...row) => {
  const [kind, section, button, typed, name] = row;
  const { standIn, owner } = await startSampleShop();
  const countRecords = async () => (await owner.get(`/${kind}s`)).items.length;
  const before = await countRecords();
  await renderApp(standIn, 'owner', section);
  await press(button);
  await type('Name', typed);
  await press('Save');
  await screen.findByText(`${name} already exists`);
  expect(await countRecords()).toBe(before);

  await press('Save anyway');
  await screen.findByRole('button', { name: new RegExp(`^${typed.trim()}`) });
  expect(await countRecords()).toBe(before + 1);
});

test("renaming an account to another's name is questioned, and respelling its own is not", async () => {
  const { standIn, owner, cashUzs } = await startSampleShop();
  await renderApp(standIn, 'owner', 'Setup');
  await press(/^Cash-UZS/);
  await type('Name', 'cash-usd');
  await press('Save');
  await screen.findByText('Cash-USD already exists');
  await press('Back');
  await type('Name', 'CASH-UZS');
  await press('Save');
  await screen.findByText('Saved');
  expect(await owner.get(`/accounts/${cashUzs.id}`)).toMatchObject({ name: 'CASH-UZS' });
});

test("a new product is questioned before it takes an archived one's barcode", async () => {
  const { standIn, owner, kettle } = await startSampleShop();
  await owner.delete(`/products/${kettle.id}`);
  await renderApp(standIn, 'storekeeper', 'Stock');
  await press('New product');
  await type('Name', 'Kettle again');
  await type('Barcode', kettle.barcode);
  await type('Sale price', '50 000');
  await press('Save');

  await screen.findByText('This code belongs to Kettle, which is archived');
  expect((await owner.get('/products', { barcode: kettle.barcode })).items).toEqual([]);
});
