import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type } from '../support/renderApp.js';

export const KETTLE = '4780000123454';
export const SEARCH = 'Name, barcode or IMEI';

/** Matches these words whatever their spaces, as amounts are written with no-break ones. */
export const words = text => new RegExp(text.replace(/[$.()+?]/g, '\\$&').replace(/ /g, '\\s'));

/** The sample shop after `prepare(shop)`, with the app open at its till. */
export const openTill = async (prepare, login = 'cashier') => {
  const shop = await startSampleShop();
  await prepare?.(shop);
  await renderApp(shop.standIn, login, 'Sale');
  await screen.findByLabelText(SEARCH);
  return shop;
};

/** Adds a product that the main warehouse has plenty of. */
export const addGoods = ({ owner, warehouse }, product) =>
  owner.post('/product-imports', {
    warehouseId: warehouse.id,
    products: [{ qty: 5000, ...product }],
  });

/** Types text and Enter into a field. */
export const submit = async (label, text) => {
  await type(label, text);
  await act(async () =>
    fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } })
  );
};

/** Scans with a keyboard scanner while no field is chosen, on the page that is on top. */
export const scan = text =>
  act(async () => {
    const fields = screen.getAllByTestId('keyboard-scanner', { includeHiddenElements: true });
    fields.at(-1).props.onSubmitEditing({ nativeEvent: { text } });
  });

export const quantityOf = name => screen.getByLabelText(`Quantity of ${name}`).props.value;

export const showsTotal = total => screen.findByLabelText(words(`Total: ${total}`));

/** Picks a customer at the cart. */
export const chooseCustomer = async name => {
  await press('Customer');
  await press(new RegExp(`^${name}`));
};

/** Waits for the receipt, and goes on to the next sale. */
export const nextSale = async () => {
  await screen.findByText('Sale completed');
  await press('New sale');
};

/** Each account's balance at the server, by its name. */
export const balances = async ({ owner }) =>
  Object.fromEntries((await owner.get('/accounts')).items.map(each => [each.name, each.balance]));

/** Adds a customer who can buy by installment. */
export const addOlim = ({ owner }) =>
  owner.post('/customers', { name: 'Olim', phone: '901234567', address: 'Chilonzor' });

export const sales = async ({ owner }) => (await owner.get('/sales')).items;

/** A field's text, with plain spaces. */
export const typedIn = label => screen.getByLabelText(label).props.value.replace(/\s/g, ' ');
