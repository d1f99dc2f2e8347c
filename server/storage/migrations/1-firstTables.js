import { createTables } from './createTables.js';

// Money is in so'm or cents, a quantity in thousandths, a rate in hundredths, an instant in
// milliseconds, and a flag is 0 or 1. `seq` is the place in the log of the command that wrote a row.

const index = (...columns) => ({ on: ['tenant', ...columns] });

const companyTable = ({ integer = [], key, ...rest }) => ({
  integer: ['tenant', ...integer],
  key: ['tenant', ...key],
  ...rest,
});

/** A record that people name and edit. `used` says it has history; `removed` is its tombstone. */
const namedTable = ({ text = [], integer = [], indexes = [] }) =>
  companyTable({
    text: ['id', 'name', 'nameKey', ...text],
    integer: ['archived', 'removed', 'used', ...integer],
    key: ['id'],
    indexes: [index('nameKey', 'id'), ...indexes],
  });

const ACCESS = {
  schemaVersion: { integer: ['version'], key: ['version'] },
  firstUseCodes: { text: ['codeHash'], key: ['codeHash'] },
  companies: companyTable({ text: ['id', 'name', 'rateDate?'], integer: ['rate?'], key: [] }),
  rates: companyTable({ integer: ['at', 'seq', 'rate'], key: ['at', 'seq'] }),
  employees: namedTable({
    text: ['companyId', 'phone?', 'role', 'warehouseId?', 'login', 'loginKey?', 'passwordHash'],
    integer: ['biometricEnabled'],
    indexes: [{ on: ['loginKey'], unique: true }],
  }),
  sessions: {
    text: ['tokenHash', 'employeeId'],
    integer: ['tenant', 'usedAt'],
    key: ['tokenHash'],
    indexes: [index('employeeId')],
  },
  commands: companyTable({
    text: ['clientId', 'fingerprint', 'by', 'touched', 'answer'],
    integer: ['seq', 'mark', 'loggedAt', 'status'],
    key: ['seq'],
    indexes: [{ ...index('clientId'), unique: true }],
    wide: true,
  }),
  reviews: companyTable({
    text: ['id', 'kind', 'refId', 'state', 'details', 'body', 'by', 'resolution?'],
    integer: ['seq', 'at'],
    key: ['id'],
    indexes: [{ ...index('seq'), where: 'resolution is null' }, index('refId')],
    wide: true,
  }),
};

const STOCK = {
  warehouses: namedTable({}),
  suppliers: namedTable({ text: ['phone?'], integer: ['balance'] }),
  products: namedTable({
    text: ['barcode?', 'barcodeKey?', 'unit', 'priceCurrency'],
    integer: ['serialTracked', 'salePrice', 'minPrice', 'installmentPrice'],
    indexes: [{ ...index('barcodeKey'), unique: true }],
  }),
  stock: companyTable({
    text: ['productId', 'warehouseId'],
    integer: ['qty'],
    key: ['productId', 'warehouseId'],
    check: 'qty >= 0',
  }),
  movements: companyTable({
    text: ['id', 'productId', 'warehouseId', 'type', 'refId', 'by', 'note?'],
    integer: ['seq', 'n', 'qtyDelta', 'at'],
    key: ['seq', 'n'],
    indexes: [
      index('productId', 'warehouseId', 'seq', 'n'),
      index('warehouseId', 'seq', 'n'),
      { ...index('type', 'seq', 'n'), where: `type <> 'sale'` },
      { ...index('productId', 'type', 'seq', 'n'), where: `type <> 'sale'` },
      { ...index('warehouseId', 'type', 'seq', 'n'), where: `type <> 'sale'` },
    ],
  }),
  serials: companyTable({
    text: [
      'id',
      'productId',
      'warehouseId',
      'codes',
      'status',
      'batchId?',
      'reservedBy?',
      'reservedFor?',
    ],
    integer: ['reservedUntil?', 'removed'],
    key: ['id'],
    indexes: [index('productId', 'id'), index('warehouseId', 'id')],
  }),
  serialCodes: companyTable({ text: ['key', 'serialId'], key: ['key'] }),
  batches: companyTable({
    text: ['id', 'supplierId', 'record'],
    integer: ['seq', 'totalUzs'],
    key: ['id'],
    indexes: [index('seq'), index('supplierId', 'seq')],
    wide: true,
  }),
  transfers: companyTable({
    text: ['id', 'fromWh', 'toWh', 'status', 'record'],
    integer: ['seq'],
    key: ['id'],
    indexes: [index('seq'), index('status', 'seq'), index('fromWh', 'seq'), index('toWh', 'seq')],
    wide: true,
  }),
};

const SALES = {
  customers: namedTable({
    text: ['phone?', 'address?', 'passport?'],
    integer: ['balance'],
  }),
  customerWords: companyTable({ text: ['word', 'customerId'], key: ['word', 'customerId'] }),
  sales: companyTable({
    text: ['id', 'sellerId', 'customerId?', 'payType', 'covers', 'record'],
    integer: ['number', 'at', 'debtReduction'],
    key: ['number'],
    indexes: [
      { ...index('id'), unique: true },
      index('at', 'number'),
      index('sellerId', 'at', 'number'),
      { ...index('customerId', 'at', 'number'), where: '"customerId" is not null' },
      { ...index('payType', 'at', 'number'), where: `"payType" <> 'cash'` },
    ],
    wide: true,
  }),
  saleKeys: companyTable({ text: ['key'], integer: ['number'], key: ['key', 'number'] }),
  saleTotals: companyTable({
    text: ['period', 'sellerId', 'payType', 'accountId'],
    integer: ['count', 'sold', 'credit', 'financed', 'collected'],
    key: ['period', 'sellerId', 'payType', 'accountId'],
  }),
  contracts: companyTable({
    text: ['id', 'customerId', 'saleId', 'startDate', 'state', 'nextDueDate?'],
    integer: ['number', 'total', 'downPayment', 'months', 'paid'],
    key: ['number'],
    indexes: [
      { ...index('id'), unique: true },
      index('customerId', 'number'),
      index('state', 'number'),
      index('nextDueDate', 'number'),
    ],
  }),
};

const MONEY = {
  accounts: namedTable({ text: ['currency'], integer: ['balance'] }),
  cashOps: companyTable({
    text: [
      'id',
      'accountId',
      'type',
      'category',
      'by',
      'note?',
      'refId?',
      'clientId?',
      'fromAccountId?',
      'toAccountId?',
      'overdraftBy?',
    ],
    integer: ['seq', 'n', 'delta', 'rate?', 'at'],
    key: ['seq', 'n'],
    indexes: [
      index('accountId', 'seq', 'n'),
      // Only an operation that was entered by hand can bring its own id.
      { ...index('id'), unique: true, where: '"clientId" is not null' },
    ],
  }),
  payments: companyTable({
    text: ['id', 'kind', 'refId', 'accountId', 'by', 'clientId', 'note?', 'location?'],
    integer: ['seq', 'amount', 'amountUzs', 'rate?', 'at', 'voided'],
    key: ['seq'],
    indexes: [{ ...index('id'), unique: true }, index('refId', 'seq'), index('kind', 'seq')],
  }),
};

/** The schema of the first release. */
export const createFirstTables = (db, dialect) =>
  createTables(db, dialect, { ...ACCESS, ...STOCK, ...SALES, ...MONEY });
