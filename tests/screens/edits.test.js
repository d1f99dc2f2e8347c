import { screen } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type, waitUntilGone } from '../support/renderApp.js';
import { loseNextAnswer, NO_CONNECTION, reconnect, syncNow } from '../support/stockForms.js';

const IN_DOLLARS = { priceCurrency: 'USD', salePrice: 900, minPrice: 800, installmentPrice: 1000 };

const editKettle = async () => {
  const shop = await startSampleShop();
  await renderApp(shop.standIn, 'owner', 'Stock');
  await press(/^Kettle/);
  await press('Edit');
  const path = `/products/${shop.kettle.id}`;
  const saved = async () => {
    await screen.findByText('Saved');
    return shop.owner.get(path);
  };
  return { ...shop, saved, changeElsewhere: changes => shop.owner.patch(path, changes) };
};

test('renaming a product keeps a price that was set meanwhile', async () => {
  const { changeElsewhere, saved } = await editKettle();
  await changeElsewhere({ salePrice: 150_000 });
  await type('Name', 'Kettle 2 l');
  await press('Save');
  expect(await saved()).toMatchObject({ name: 'Kettle 2 l', salePrice: 150_000 });
});

test('a price that someone else changed is shown, and replaced only when confirmed', async () => {
  const { changeElsewhere, saved } = await editKettle();
  await changeElsewhere({ salePrice: 150_000 });
  await syncNow();
  await screen.findByText('Changed while this was open. Sale price: 150 000');
  await type('Sale price', '110 000');
  await press('Save');
  await press('Replace');
  expect(await saved()).toMatchObject({ salePrice: 110_000 });
});

test("a price typed in so'm is never saved into a product that went over to dollars", async () => {
  const { changeElsewhere, saved } = await editKettle();
  await changeElsewhere(IN_DOLLARS);
  await type('Sale price', '110 000');
  await press('Save');
  await screen.findByText(/^Changed while this was open\. Currency: USD; Sale price: 9\.00/);
  await press('Save');
  await press('Replace');
  expect(await saved()).toMatchObject({
    priceCurrency: 'UZS',
    salePrice: 110_000,
    minPrice: 90_000,
  });
});

test('a change of unit is asked about when the product has history', async () => {
  const { owner, kettle, saved } = await editKettle();
  await press('kg', 'radio');
  await press('Save');
  await screen.findByText(/every 1 pcs in stock becomes 1 kg/);
  await press('Cancel');
  expect(await owner.get(`/products/${kettle.id}`)).toMatchObject({ unit: 'pcs' });
  await press('Save');
  await press('Change the unit');
  expect(await saved()).toMatchObject({ unit: 'kg' });
});

test('an edit whose answer was lost can be taken back', async () => {
  const { standIn, saved } = await editKettle();
  await type('Name', 'Ketle');
  loseNextAnswer(standIn);
  await press('Save');
  await screen.findByText(NO_CONNECTION);
  await reconnect(standIn);
  await type('Name', 'Kettle');
  await press('Save');
  expect(await saved()).toMatchObject({ name: 'Kettle' });
});

test("renaming an employee does not undo another's change of their role", async () => {
  const { standIn, owner, cashier } = await startSampleShop();
  await renderApp(standIn, 'owner', 'Setup');
  await press(/^Dilnoza/);
  await owner.patch(`/employees/${cashier.employee.id}`, { role: 'collector' });
  await type('Name', 'Dilnoza Aliyeva');
  await press('Save');
  expect(
    await screen.findByRole('button', { name: /^Dilnoza Aliyeva, Collector/ })
  ).toBeOnTheScreen();
});

describe('a new record whose answer was lost', () => {
  const addSupplier = async fault => {
    const shop = await startSampleShop();
    await renderApp(shop.standIn, 'storekeeper', 'Suppliers');
    await press('New supplier');
    await type('Name', 'Roisn');
    fault(shop.standIn);
    await press('Save');
    const names = async () => {
      await screen.findByRole('button', { name: /^Rois/ });
      return (await shop.owner.get('/suppliers')).items.map(({ name }) => name);
    };
    return { ...shop, names };
  };
  const correctAndSave = async standIn => {
    await screen.findByText(NO_CONNECTION);
    await reconnect(standIn);
    await type('Name', 'Roison');
    await press('Save');
  };

  test('is found at once if the server is still in reach', async () => {
    const { names } = await addSupplier(standIn => standIn.set({ loseAnswers: true }));
    expect(await names()).toEqual(['Artel', 'Roisn']);
  });

  test('is not added again once it is changed, and the form says what was saved', async () => {
    const { standIn, names } = await addSupplier(loseNextAnswer);
    await correctAndSave(standIn);
    await screen.findByText('Already saved: Roisn');
    await press('OK');
    await waitUntilGone('Phone');
    expect(await names()).toEqual(['Artel', 'Roisn']);
  });

  test('is saved as it was changed if it never arrived', async () => {
    const { standIn, names } = await addSupplier(each => each.set({ offline: true }));
    await correctAndSave(standIn);
    expect(await names()).toEqual(['Artel', 'Roison']);
  });
});
