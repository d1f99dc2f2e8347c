import { screen } from '@testing-library/react-native';

import { phone } from '../support/native/phone.js';
import { openSection, press, renderApp, startSampleShop, type } from '../support/renderApp.js';
import { addOlim, chooseCustomer, KETTLE, openTill, scan, words } from './atTheCounter.js';

const sharedText = async () => {
  await press('Share');
  return phone.shareSheet.messages.at(-1).replaceAll('\u00a0', ' ');
};

/** Olim, who owes 100 000 on credit and 120 000 on a contract of two months. */
const addDebtor = async shop => {
  const { id: customerId } = await addOlim(shop);
  const sell = (price, fields) =>
    shop.owner.post('/sales', {
      warehouseId: shop.warehouse.id,
      currency: 'UZS',
      customerId,
      lines: [{ productId: shop.kettle.id, qty: 1, price }],
      ...fields,
    });
  const { at } = await sell(100_000, { payType: 'credit' });
  const contract = { downPayment: 0, months: 2, startDate: at.slice(0, 10) };
  await sell(120_000, { payType: 'installment', contract });
};

test('a receipt has the shop’s words, the discount, the ways of payment and all that is owed', async () => {
  await openTill(addDebtor, 'owner');
  await openSection('Setup');
  await press('Change the wording');
  await type('At the top', 'Chilonzor 9\n+998 71 200 00 00');
  await type('At the bottom', 'Warranty: 12 months');
  await press('Save');
  await screen.findByText('Saved');
  await press('Back');
  await openSection('Sale');

  await scan(KETTLE);
  await chooseCustomer('Olim');
  await press(/^Total: /);
  await press(words("95 000 so'm"));
  await press('Pay');
  await type('Cash', '40000');
  await press(/^Card-UZS: /);
  const text = await sharedText();
  expect(text).toMatch(/^Baraka\nChilonzor 9\n\+998 71 200 00 00\nSale № 3\n/);
  expect(text).toContain("Discount: 5 000 so'm\nTotal: 95 000 so'm");
  expect(text).toContain(
    "Cash: 40 000 so'm\nCard or transfer: 55 000 so'm\nNow owed in all: 220 000 so'm"
  );
  expect(text).toMatch(/\n\nWarranty: 12 months\nThis is not a fiscal receipt.$/);
  expect(text).not.toContain('-UZS');
});

test.each([
  ['DebtBook', 'Debt repayment', "Cash: 30 000 so'm\n\nNow owed in all: 190 000 so'm"],
  ['Contracts', 'Contract payment', "Now left on the contract: 90 000 so'm\nNext payment: "],
])('a payment taken offline in %s has a receipt', async (section, title, figures) => {
  const shop = await startSampleShop();
  await addDebtor(shop);
  await renderApp(shop.standIn, 'cashier', section);
  await press(/Olim/);
  await press(/^Accept /);
  shop.standIn.set({ offline: true });
  await type('Amount', '30000');
  await press('Save payment');
  await press('Receipt');
  const text = await sharedText();
  expect(text).toContain(`Baraka\n${title}\n`);
  expect(text).toContain('Customer: Olim\nTaken by: Dilnoza');
  expect(text).toContain(figures);
});
