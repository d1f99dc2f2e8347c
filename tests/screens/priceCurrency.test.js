import { screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, startSampleShop } from '../support/renderApp.js';

test("a product's prices are not saved in another currency until each one is chosen", async () => {
  const { standIn, owner, kettle } = await startSampleShop();
  const stored = () => owner.get(`/products/${kettle.id}`);
  await renderApp(standIn, 'owner', 'Stock');
  await press(/^Kettle/);
  await press('Edit');
  await press('USD', 'radio');
  await press('$8.00');
  await press('Save');
  expect(screen.getAllByText(/^This was typed as/)).toHaveLength(2);
  expect(await stored()).toMatchObject({ priceCurrency: 'UZS', salePrice: 100_000 });

  await press('$7.20');
  await press('$9.60');
  await press('Save');
  const inDollars = { priceCurrency: 'USD', salePrice: 800, minPrice: 720, installmentPrice: 960 };
  await waitFor(async () => expect(await stored()).toMatchObject(inDollars));
});
