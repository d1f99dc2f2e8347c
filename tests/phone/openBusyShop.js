import { openSampleShop } from '../support/sampleShop.js';

// With their cash operations, more records than Android stores in one call.
const EARLIER_SALES = 600;

const TEA = { name: 'Tea', barcode: '4780000555552', salePrice: 5000, qty: 1000 };
const SOAP = { name: 'Soap', barcode: '96385074', salePrice: 7000, qty: 1000 };

/** The sample shop after a busy morning, with a record of each kind that a screen can show. */
export const openBusyShop = async (server, timeline) => {
  const shop = await openSampleShop(server);
  const { owner, cashier, warehouse, branch, cashUzs, kettle } = shop;
  await owner.post('/product-imports', { warehouseId: warehouse.id, products: [TEA, SOAP] });
  const first = async (path, query) => (await owner.get(path, query)).items[0];
  const tea = await first('/products', { barcode: TEA.barcode });
  const soap = await first('/products', { barcode: SOAP.barcode });
  const customer = await owner.post('/customers', {
    name: 'Malika',
    phone: '+998901234567',
    address: 'Chilonzor 5',
  });

  const sell = (product, price, more) =>
    cashier.post('/sales', {
      warehouseId: warehouse.id,
      currency: 'UZS',
      payType: 'cash',
      accountId: cashUzs.id,
      lines: [{ productId: product.id, qty: 1, price }],
      ...more,
    });
  for (let sold = 0; sold < EARLIER_SALES; sold += 1) {
    await sell(tea, tea.salePrice);
    await timeline.pass(1000);
  }
  await sell(kettle, 1000, { queued: true, at: new Date(timeline.now()).toISOString() });
  const sale = await sell(kettle, kettle.installmentPrice, {
    payType: 'installment',
    customerId: customer.id,
    contract: { downPayment: 20_000, months: 4, startDate: '2027-03-10' },
  });
  const contract = await first('/contracts');

  return {
    ...shop,
    tea,
    soap,
    customer,
    sale,
    contract,
    payment: await owner.post('/payments', {
      kind: 'contract',
      refId: contract.id,
      accountId: cashUzs.id,
      amount: 25_000,
    }),
    returned: await owner.post('/returns', {
      saleId: (await sell(tea, tea.salePrice)).id,
      lines: [{ line: 0, qty: 1 }],
      reason: 'Not wanted',
    }),
    batch: await first('/batches'),
    review: await first('/reviews'),
    transfer: await owner.post('/transfers', {
      fromWh: warehouse.id,
      toWh: branch.id,
      lines: [{ productId: tea.id, qty: 2 }],
    }),
    cashCount: await owner.post('/cash-counts', { accountId: cashUzs.id, counted: 3_046_000 }),
    newest: first,
  };
};
