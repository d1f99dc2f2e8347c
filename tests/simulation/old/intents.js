import { readScan } from '../../../domain/codes.js';
import { OPENING } from './shopFixture.js';

// The server's ids differ from run to run, so every choice is made by name or number.
const sortedBy = (records, keyOf) =>
  [...records].sort((one, other) => keyOf(one).localeCompare(keyOf(other)));

const sale = ({ fixture }, line, fields) => ({
  kind: 'sale',
  body: {
    warehouseId: fixture.warehouseId,
    currency: 'UZS',
    payType: 'cash',
    lines: [{ qty: 1, ...line }],
    ...fields,
  },
});

const anyCustomer = ({ shop, random }) =>
  random.pick(sortedBy(shop.all('customer'), ({ name }) => name));

const bulkSale = till => {
  const { fixture, phoneName, random } = till;
  const line = { productId: fixture.bulk[phoneName], qty: random.between(1, 9), price: 1000 };
  return sale(till, line, { accountId: fixture.cashUzs });
};

const kettleSale = till => {
  const { shop, fixture, random } = till;
  const { id: productId, salePrice } = shop.get('product', fixture.kettle);
  if (random.chance(0.5)) {
    return sale(till, { productId, price: salePrice }, { accountId: fixture.cardUzs });
  }
  const rate = shop.company().usdRate;
  const line = { productId, price: Math.ceil((salePrice * 100) / rate) };
  return sale(till, line, { currency: 'USD', rate, accountId: fixture.cashUsd });
};

const serialSale = till => {
  const { shop, fixture, random } = till;
  const { serial, product } = shop.findCode(readScan(random.pick(OPENING.serials)));
  if (serial.status !== 'in_stock') return null;
  const line = { productId: product.id, serialId: serial.id, price: product.salePrice };
  const rate = shop.company().usdRate;
  return sale(till, line, { currency: 'USD', rate, accountId: fixture.cashUsd });
};

const newCustomer = ({ newId, number }) => ({
  kind: 'customer',
  body: { id: newId(), name: `Buyer ${number}`, phone: '+998901234567', address: 'Chilonzor 1' },
});

const deferredSale = till => {
  const { shop, fixture, random, newId } = till;
  const customerId = anyCustomer(till)?.id;
  if (!customerId) return newCustomer(till);
  const { id: productId, salePrice, installmentPrice } = shop.get('product', fixture.sofa);
  if (random.chance(0.5)) {
    return sale(till, { productId, price: salePrice }, { payType: 'credit', customerId });
  }
  const contract = { id: newId(), downPayment: 200_000, months: 3, startDate: '2027-03-09' };
  const terms = { payType: 'installment', customerId, contract, accountId: fixture.cashUzs };
  return sale(till, { productId, price: installmentPrice }, terms);
};

const payment = till => {
  const { shop, fixture, random } = till;
  const customer = anyCustomer(till);
  if (!customer) return newCustomer(till);
  const isOpen = contract => contract.nextDueDate;
  const [contract] = sortedBy(shop.contractsOf(customer.id).filter(isOpen), ({ id }) => id);
  const target = contract
    ? { kind: 'contract', refId: contract.id }
    : { kind: 'debt', refId: customer.id };
  const amount = random.pick([100_000, 500_000]);
  return { kind: 'payment', body: { ...target, amount, accountId: fixture.cashUzs } };
};

const cashOp = ({ fixture, random }) => {
  const type = random.pick(['income', 'expense', 'transfer']);
  const body = {
    type,
    accountId: fixture.cashUzs,
    amount: random.between(1, 50) * 1000,
    category: 'other',
  };
  return {
    kind: 'cashOp',
    body: type === 'transfer' ? { ...body, toAccountId: fixture.cardUzs } : body,
  };
};

const MAKERS = [
  bulkSale,
  bulkSale,
  kettleSale,
  serialSale,
  newCustomer,
  deferredSale,
  payment,
  cashOp,
];

/** Something that a cashier might do next, going by what their phone shows, as `{ kind, body }`. */
export const inventCommand = till => {
  const { kind, body } = till.random.pick(MAKERS)(till) ?? bulkSale(till);
  // With no id of its own, only the clientId stands between a repeat and a double.
  const ownId = till.random.chance(0.5) && { id: till.newId() };
  return { kind, body: { clientId: till.newId(), ...ownId, ...body } };
};
