import assert from 'node:assert/strict';

const LISTS = {
  sales: '/sales',
  payments: '/payments',
  cashOps: '/cash-ops',
  reviews: '/reviews',
  accounts: '/accounts',
  products: '/products',
  stock: '/stock',
  serials: '/serials',
  customers: '/customers',
  contracts: '/contracts',
};

/** All that the server lists for the owner. A seed's shop fits in one page of each list. */
export const readBooks = async call => {
  const books = { company: await call('GET /company') };
  for (const [name, path] of Object.entries(LISTS)) {
    const { items, next } = await call(`GET ${path}`, { limit: 500 });
    assert.equal(next, null);
    books[name] = items;
  }
  return books;
};

const valuesById = (records, field) =>
  Object.fromEntries(records.map(record => [record.id, record[field]]));

const open = contracts => contracts.filter(contract => contract.nextDueDate);

/** Fails unless a phone shows just what the server has. */
export const checkConverged = (phoneName, shop, books, today) => {
  const same = (shown, expected, what) =>
    assert.deepEqual(shown, expected, `${phoneName}: ${what}`);
  const sameField = (shown, expected, field) =>
    same(valuesById(shown, field), valuesById(expected, field), field);

  same(shop.company().usdRate, books.company.usdRate, 'rate');
  sameField(shop.all('account'), books.accounts, 'balance');
  sameField(shop.all('product'), books.products, 'salePrice');
  sameField(shop.all('serial'), books.serials, 'status');
  sameField(shop.all('customer'), books.customers, 'creditBalance');
  sameField(open(shop.all('contract')), open(books.contracts), 'paid');
  for (const { productId, warehouseId, qty } of books.stock) {
    same(shop.stock(productId, warehouseId), qty, 'stock');
  }
  const sold = books.sales
    .filter(({ at }) => Date.parse(at) >= today.from && Date.parse(at) < today.to)
    .reduce((total, sale) => total + sale.totalUzs, 0);
  same(shop.get('day', today.date)?.total ?? 0, sold, "today's total");
  same(
    ['stock', 'account', 'customer'].flatMap(shop.all).filter(each => each.pending),
    [],
    'pending'
  );
};
