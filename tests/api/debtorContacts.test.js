import { freshShop, invalid } from './shopFixture.js';

const shop = freshShop();

test.each([
  ['on credit', 'debt', 300_000, customer => shop.creditSale(customer)],
  ['on a contract', 'contract', 500_000, customer => shop.installmentSale(customer)],
])(
  'the phone and address of a customer who owes %s change, and are erased only once all is paid',
  async (_, kind, owed, saleTo) => {
    const customer = await shop.addCustomer({ passport: 'AA1234567' });
    const { contractId } = await shop.cashier.post('/sales', saleTo(customer));
    const edit = (fields, editor = shop.cashier) =>
      editor.try.patch(`/customers/${customer.id}`, fields);

    for (const blank of ['', '  ', null]) {
      expect(await edit({ phone: blank })).toMatchObject(invalid('phone'));
      expect(await edit({ address: blank }, shop.owner)).toMatchObject(invalid('address'));
    }
    expect(
      (await edit({ phone: '935550011', address: 'Sergeli 2', passport: '' })).body
    ).toMatchObject({ phone: '+998935550011', address: 'Sergeli 2', passport: null });

    await shop.cashier.post('/payments', shop.payment(kind, contractId ?? customer.id, owed));
    expect((await edit({ phone: '', address: '' })).body).toMatchObject({
      phone: null,
      address: null,
    });
  }
);

test('a debtor who never gave an address can be edited without one', async () => {
  const customer = await shop.addCustomer({ address: '' });
  await shop.cashier.post('/sales', shop.creditSale(customer));
  const edited = await shop.cashier.patch(`/customers/${customer.id}`, {
    name: 'Ali',
    address: '',
  });
  expect(edited.name).toBe('Ali');
});
