import { screen } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type, waitUntilGone } from '../support/renderApp.js';
import { KARIM, stockFridges } from '../support/sampleDebts.js';

const archiveProduct = async ({ owner, kettle }) => {
  await owner.delete(`/products/${kettle.id}`);
  return [`/products/${kettle.id}`, { deleted: false }];
};

const archiveCustomer = async shop => {
  const { customerId } = await (await stockFridges(shop)).onCredit(KARIM);
  await shop.owner.delete(`/customers/${customerId}`);
  return [`/customers/${customerId}`, { deleted: false }];
};

const archiveSupplier = async ({ owner, cashUzs }) => {
  const [{ id, balance }] = (await owner.get('/suppliers')).items;
  const payment = { kind: 'supplier', refId: id, accountId: cashUzs.id, amount: balance };
  await owner.post('/payments', { ...payment, allowOverdraft: true });
  await owner.delete(`/suppliers/${id}`);
  return [`/suppliers/${id}`, { active: true }];
};

test.each([
  ['Products', 'Kettle', archiveProduct],
  ['Customers', KARIM.name, archiveCustomer],
  ['Suppliers', 'Artel', archiveSupplier],
])('%s are found in the archive and restored', async (kind, name, archive) => {
  const shop = await startSampleShop();
  const [path, restored] = await archive(shop);
  await renderApp(shop.standIn, 'owner', 'Setup');
  await press('Archive');
  await press(kind, 'radio');
  await type('Search', 'zzz');
  await screen.findByText('Nothing found');
  await type('Search', name.slice(0, 4).toUpperCase());
  await press(new RegExp(`^${name}`));
  await press('Restore from the archive');

  await screen.findByText(`${name} was restored`);
  expect(await shop.owner.get(path)).toMatchObject(restored);
  await press('Back');
  expect(await screen.findByText('Nothing is archived here')).toBeOnTheScreen();
});

test('an archived product stays in Stock until its balance is written off', async () => {
  const { standIn } = await startSampleShop();
  await renderApp(standIn, 'owner', 'Stock');
  await press(/^Kettle/);
  await press('Delete');
  expect(await screen.findByText(/^Still in stock: 5 pcs/)).toBeOnTheScreen();
  await press('Delete');
  await screen.findByText('Kettle was archived');
  await press(/^Warehouse:/);
  await press('Main');
  const leftover = /^Kettle.*Archived, 5.pcs$/;
  expect(await screen.findByRole('button', { name: leftover })).toBeOnTheScreen();

  await type('Name or barcode', 'kett');
  await press(leftover);
  await press('Adjust stock');
  await type('Counted quantity', '0');
  await type('Reason', 'Scrapped');
  await press('Save');
  await waitUntilGone('Counted quantity *');
  await press('Back');
  await screen.findByRole('button', { name: /^Kettle.*Archived, 0.pcs$/ });
  await press('Clear search');
  await screen.findByRole('button', { name: /^Phone/ });
  expect(screen.queryByRole('button', { name: /^Kettle/ })).toBeNull();
});

test('an archived product is not offered for a goods receipt', async () => {
  const shop = await startSampleShop();
  await archiveProduct(shop);
  await renderApp(shop.standIn, 'storekeeper', 'GoodsReceipt');
  await press('Warehouse: Choose');
  await press('Main');
  await press('Add product');
  await screen.findByText('Phone');
  expect(screen.queryByText('Kettle')).toBeNull();
});
