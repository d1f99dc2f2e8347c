import { PASSWORD } from '../support/apiClient.js';
import { line } from './shopFixture.js';

const ALL = 'owner cashier storekeeper collector';
const OWNER = 'owner';
const SELLERS = 'owner cashier';
const KEEPERS = 'owner storekeeper';
const GOODS = 'owner cashier storekeeper';
const MONEY = 'owner cashier collector';

const PIN = '4829';

const NAMED_RECORDS = {
  warehouses: { read: ALL, edit: OWNER, create: () => ({ name: 'Yard' }) },
  accounts: { read: MONEY, edit: OWNER, create: () => ({ name: 'Safe', currency: 'UZS' }) },
  products: { read: GOODS, edit: KEEPERS, create: () => ({ name: 'Tea', salePrice: 5000 }) },
  suppliers: { read: KEEPERS, edit: KEEPERS, create: () => ({ name: 'Roison' }) },
  customers: { read: SELLERS, edit: SELLERS, create: () => ({ name: 'Zuhra' }) },
  employees: {
    read: OWNER,
    edit: OWNER,
    create: ({ branch }) => ({
      name: 'Olim',
      role: 'cashier',
      warehouseId: branch.id,
      login: 'olim',
      password: PASSWORD,
    }),
  },
};

/** Gives a sample shop one of each record that the calls below name. */
export const addBusiness = async shop => {
  const { owner } = shop;
  const customer = await shop.addCustomer({ passport: 'AB1234567' });
  const lines = [line(shop.kettle, 1, 120_000)];
  const sale = await owner.post('/sales', { ...shop.installmentSale(customer), lines });
  const income = await owner.post('/cash-ops', shop.cashOp('income', 1000));
  const paid = await owner.post('/payments', shop.payment('supplier', shop.supplier.id, 1000));
  const held = await owner.post('/cash-ops', shop.queued(shop.cashOp('expense', 1e9)));
  await owner.put('/employees/me/pin', { pin: PIN });
  const asked = await shop.cashier.post('/approvals', { command: 'sale', body: shop.sale() });
  const returnable = await owner.post('/sales', shop.sale({ lines: [line(shop.kettle, 2)] }));
  const spare = {};
  for (const [table, { create }] of Object.entries(NAMED_RECORDS)) {
    spare[table] = await owner.post(`/${table}`, { ...create(shop), login: customer.id });
  }
  return Object.assign(shop, {
    customer,
    spare,
    asked,
    posted: sale,
    returnable,
    returned: await owner.post('/returns', shop.returnOf(returnable)),
    income,
    paid,
    delivered: await owner.post(
      '/batches',
      shop.batch([{ productId: shop.cable.id, qty: 1, cost: 2400, markupPct: 25 }])
    ),
    reviewId: held.reviewId,
    opening: await owner.post('/opening-debts', { customerId: customer.id, amount: 1000 }),
    count: await owner.post('/cash-counts', { accountId: shop.cardUzs.id, counted: 0 }),
    sent: await owner.post('/transfers', shop.transfer([{ productId: shop.kettle.id, qty: 1 }])),
    received: (await owner.get('/batches')).items[0],
  });
};

const namedRecordRows = ([table, { read, edit, create }]) => {
  const byId = ({ spare }) => ({ id: spare[table].id });
  return [
    [`GET /${table}`, read],
    [`GET /${table}/:id`, read, byId],
    [`POST /${table}`, edit, s => ({ input: create(s) })],
    [`PATCH /${table}/:id`, edit, s => ({ ...byId(s), input: { name: 'Renamed' } })],
    [`DELETE /${table}/:id`, OWNER, byId],
  ];
};

const reversalRows = ([table, name]) => [
  [`GET /${table}/:id/reverse-preview`, OWNER, s => ({ id: s[name].id })],
  [`POST /${table}/:id/reverse`, OWNER, s => ({ id: s[name].id, input: { reason: 'Mistyped' } })],
];

const inWarehouse = s => ({ input: { warehouseId: s.warehouse.id } });
const ofKettle = s => ({ productId: s.kettle.id, warehouseId: s.warehouse.id });

const fullSale = s =>
  s.sale({
    accountId: undefined,
    customerId: s.customer.id,
    tenders: [{ accountId: s.cashUzs.id, amount: 3_000_000 }],
    change: { accountId: s.cashUzs.id, amount: 400_000 },
    lines: [line(s.kettle), s.phoneLine('S2')],
  });

/** Every route that needs a session: the roles that may call it, and a call that succeeds. */
export const ROUTE_TABLE = [
  ...Object.entries(NAMED_RECORDS).flatMap(namedRecordRows),
  ['DELETE /sessions/current', ALL],
  ['GET /company', ALL],
  ['PATCH /company', OWNER, () => ({ input: { receiptFooter: 'Rahmat' } })],
  ['PUT /company/rate', OWNER, () => ({ input: { usdRate: 12_600 } })],
  ['PATCH /employees/me', ALL, () => ({ input: { biometricEnabled: true } })],
  ['GET /changes', ALL],
  ['GET /status', OWNER],
  ['GET /restore', OWNER],
  ['POST /restore/writes', ALL, () => ({ input: { writes: [] } })],
  ['POST /restore/stop-waiting', OWNER],
  ['POST /restore/finish', OWNER],
  ['GET /writes', ALL, s => ({ input: { clientId: s.received.id } })],
  [
    'POST /product-imports',
    OWNER,
    s => ({ input: { warehouseId: s.warehouse.id, products: [{ name: 'Rice', salePrice: 1 }] } }),
  ],
  ['GET /cost-warnings', OWNER],
  ['DELETE /products/:id/cost-warning', OWNER, s => ({ id: s.kettle.id })],
  ['GET /stock', GOODS, s => ({ input: ofKettle(s) })],
  ['POST /stock-adjustments', OWNER, s => ({ input: { ...ofKettle(s), qty: 9, reason: 'Count' } })],
  ['GET /movements', KEEPERS, s => ({ input: ofKettle(s) })],
  ['GET /best-sellers', SELLERS, inWarehouse],
  ['GET /serials', GOODS, inWarehouse],
  ['GET /serials/:id/story', GOODS, s => ({ id: s.serials.S1.id })],
  ['PATCH /serials/:id', OWNER, s => ({ id: s.serials.S1.id, input: { codes: ['S1', 'S9'] } })],
  ['POST /serials/:id/reservation', SELLERS, s => ({ id: s.serials.S1.id })],
  ['DELETE /serials/:id/reservation', SELLERS, s => ({ id: s.serials.S1.id })],
  [
    'POST /batches',
    KEEPERS,
    s => ({ input: s.batch([{ productId: s.kettle.id, qty: 1, cost: 80_000, markupPct: 25 }]) }),
  ],
  ['GET /batches', KEEPERS, s => ({ input: { supplierId: s.supplier.id } })],
  ['GET /batches/:id', KEEPERS, s => ({ id: s.received.id })],
  [
    'POST /transfers',
    KEEPERS,
    s => ({ input: s.transfer([{ productId: s.phone.id, qty: 1, serialIds: [s.serials.S3.id] }]) }),
  ],
  ['GET /transfers', KEEPERS, inWarehouse],
  ['GET /transfers/:id', KEEPERS, s => ({ id: s.sent.id })],
  ['POST /transfers/:id/accept', KEEPERS, s => ({ id: s.sent.id })],
  ['POST /transfers/:id/cancel', KEEPERS, s => ({ id: s.sent.id })],
  ['POST /sales', SELLERS, s => ({ input: fullSale(s) })],
  ['GET /sales', SELLERS, s => ({ input: { customerId: s.customer.id } })],
  ['GET /sales/totals', SELLERS, s => ({ input: { sellerId: s.owner.employee.id } })],
  ['GET /sales/report', SELLERS, s => ({ input: { by: 'product', warehouseId: s.warehouse.id } })],
  ['GET /sales/:id', SELLERS, s => ({ id: s.posted.id })],
  ['GET /sales/:id/costs', OWNER, s => ({ id: s.posted.id })],
  ['GET /sales/:id/void-preview', OWNER, s => ({ id: s.posted.id })],
  ['POST /sales/:id/void', OWNER, s => ({ id: s.posted.id, input: { reason: 'Returned' } })],
  ['POST /returns', OWNER, s => ({ input: s.returnOf(s.returnable) })],
  ['GET /returns', SELLERS, s => ({ input: { saleId: s.returnable.id } })],
  ['GET /returns/:id', SELLERS, s => ({ id: s.returned.id })],
  ['GET /contracts', MONEY, s => ({ input: { customerId: s.customer.id } })],
  ['GET /contracts/:id', MONEY, s => ({ id: s.posted.contractId })],
  ['POST /payments', MONEY, s => ({ input: s.payment('contract', s.posted.contractId, 1000) })],
  ['POST /opening-debts', OWNER, s => ({ input: { customerId: s.customer.id, amount: 5000 } })],
  [
    'POST /opening-contracts',
    OWNER,
    s => ({
      input: {
        ...s.installmentSale(s.customer).contract,
        customerId: s.customer.id,
        total: 900_000,
        paid: 1000,
      },
    }),
  ],
  ['GET /openings', SELLERS, s => ({ input: { customerId: s.customer.id } })],
  ['POST /openings/:id/reverse', OWNER, s => ({ id: s.opening.id, input: { reason: 'Typo' } })],
  ['POST /customer-contacts', SELLERS, s => ({ input: { customerId: s.posted.customerId } })],
  ['GET /payments', ALL, s => ({ input: { refId: s.supplier.id } })],
  [
    'POST /cash-ops',
    SELLERS,
    s => ({ input: s.cashOp('transfer', 1, { toAccountId: s.cardUzs.id }) }),
  ],
  ['GET /cash-ops', SELLERS, s => ({ input: { accountId: s.cashUzs.id } })],
  [
    'GET /cash-ops/totals',
    SELLERS,
    () => ({ input: { from: '2027-03-01T00:00:00Z', before: '2027-03-31T00:00:00Z' } }),
  ],
  ['POST /cash-counts', SELLERS, s => ({ input: { accountId: s.cashUzs.id, counted: 5000 } })],
  ['GET /cash-counts/:id', SELLERS, s => ({ id: s.count.id })],
  ...Object.entries({ payments: 'paid', 'cash-ops': 'income', batches: 'delivered' }).flatMap(
    reversalRows
  ),
  ['POST /approvals', SELLERS, s => ({ input: { command: 'sale', body: fullSale(s) } })],
  ['GET /approvals/:id', SELLERS, s => ({ id: s.asked.id })],
  ['POST /approvals/:id/decision', OWNER, s => ({ id: s.asked.id, input: { allow: true } })],
  ['POST /approvals/:id/pin', SELLERS, s => ({ id: s.asked.id, input: { pin: PIN } })],
  ['PUT /employees/me/pin', OWNER, () => ({ input: { pin: PIN } })],
  ['GET /reviews', OWNER],
  ['GET /reviews/:id', OWNER, s => ({ id: s.reviewId })],
  ['POST /notices/close', ALL, s => ({ input: { ids: [s.reviewId] } })],
  ['POST /reviews/:id/resolve', OWNER, s => ({ id: s.reviewId, input: { action: 'reject' } })],
].map(([name, roles, callIn = () => ({})]) => ({ name, roles: roles.split(' '), callIn }));

/** Makes a table row's `{ id, input }` call as a client, and gives the answer. */
export const callRoute = (client, name, { id, input }) => {
  const [method, path] = name.split(' ');
  return client.try[method.toLowerCase()](path.replace(':id', id), input);
};
