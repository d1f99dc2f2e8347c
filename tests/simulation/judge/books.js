import { checkBalances } from '../../../server/check/checkBalances.js';

const LISTS = {
  sales: '/sales',
  returns: '/returns',
  payments: '/payments',
  reviews: '/reviews',
  accounts: '/accounts',
  products: '/products',
  stock: '/stock',
  serials: '/serials',
  customers: '/customers',
  contracts: '/contracts',
  suppliers: '/suppliers',
  employees: '/employees',
};

/** Every page of a list. */
export const readAll = async (read, path, query) => {
  const items = [];
  let cursor;
  do {
    const page = await read(`GET ${path}`, { ...query, limit: 500, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
};

/** All that the server lists for the owner. */
export const readBooks = async read => {
  const books = { company: await read('GET /company') };
  for (const [name, path] of Object.entries(LISTS)) books[name] = await readAll(read, path);
  return { ...books, resolvedReviews: await readAll(read, '/reviews', { resolved: true }) };
};

const byId = (records, id) => records.find(record => record.id === id);

/**
 * The books cannot know what nobody has noticed. They still hold what vanished, and lack what was
 * never entered, unless selling it gave it away.
 */
const checkGoods = (fail, what, place, onBooks) => {
  const { name, amount, vanished, unrecorded } = place;
  const most = amount + vanished;
  if (onBooks <= most && onBooks >= Math.max(0, most - unrecorded)) return;
  const unnoticed = vanished + unrecorded > 0 ? ` (${vanished} vanished, ${unrecorded} extra)` : '';
  fail(what, `${name}: the books have ${onBooks}, the shelf ${amount}${unnoticed}`);
};

/** Nobody can tell whether work from a phone that had lost the time came before a count or after. */
const isUndecidable = (world, counted) =>
  world.deeds.some(
    ({ unsureOfTimeSince, moves }) =>
      unsureOfTimeSince &&
      unsureOfTimeSince < counted.countedAt &&
      moves.some(([place]) => place === counted)
  );

const checkShelves = ({ world, fail }, books) => {
  const shelves = world
    .all('product')
    .flatMap(product => world.all('branch').map(branch => world.shelf(product, branch)));
  for (const shelf of shelves.filter(each => !isUndecidable(world, each))) {
    const isHere = ({ productId, warehouseId }) =>
      productId === shelf.product.id && warehouseId === shelf.branch.id;
    checkGoods(fail, 'stock', shelf, books.stock.find(isHere)?.qty ?? 0);
    const listed = books.serials.filter(unit => isHere(unit) && unit.status === 'in_stock');
    listed.forEach(({ code }) => world.spot(code, shelf));
    for (const spot of world.spotsOn(shelf)) {
      checkGoods(fail, 'serial', spot, listed.filter(({ code }) => code === spot.code).length);
    }
  }
  const onTheRoad = world.all('shipment').filter(({ isUnloaded }) => !isUnloaded);
  const inVans = onTheRoad.flatMap(({ packed }) => packed.codes ?? []).sort();
  const inTransit = books.serials.filter(({ status }) => status === 'in_transit');
  const codes = inTransit.map(({ code }) => code).sort();
  if (`${codes}` !== `${inVans}`) fail('serial', `in transit: [${codes}], in vans: [${inVans}]`);
};

const OWED_ON_BOOKS = {
  debt: (books, id) => byId(books.customers, id)?.creditBalance,
  supplier: (books, id) => byId(books.suppliers, id).balance,
  contract: (books, id) => {
    const contract = byId(books.contracts, id);
    return contract?.cancelled
      ? 0
      : contract?.total - contract?.downPayment - contract?.paid - (contract?.returned ?? 0);
  },
};

const checkMoney = ({ world, fail }, books) => {
  const accounts = world.all('account').filter(each => !isUndecidable(world, each));
  for (const { id, name, amount } of accounts) {
    const { balance } = byId(books.accounts, id);
    if (balance !== amount) fail('cash', `${name}: the books have ${balance}, it holds ${amount}`);
  }
  for (const { id, name, of, amount, leeway } of world.all('tab')) {
    const owed = OWED_ON_BOOKS[of](books, id);
    const isRight = owed >= 0 && Math.abs(owed - amount) <= leeway;
    if (!isRight) fail('debt', `${name}: the books say ${owed} is owed, and ${amount} is`);
  }
};

/** Once all has arrived, a count's difference is just what had gone astray. */
const checkCashCounts = async ({ world, host, fail }) => {
  for (const { cashCount, clientId, outcome } of world.deeds) {
    if (!cashCount || outcome !== 'done' || isUndecidable(world, cashCount.account)) continue;
    const read = host.readerFor('owner');
    const found = await read('GET /cash-counts/:id', {}, clientId).catch(() => null);
    if (found?.difference === cashCount.difference) continue;
    fail('cash', `${clientId} differs by ${found?.difference}, not ${cashCount.difference}`);
  }
};

const checkSales = ({ world, fail }, books) => {
  for (const { sale, clientId, outcome } of world.deeds.filter(deed => deed.sale)) {
    const found = books.sales.filter(each => each.clientId === clientId && each.status === 'done');
    const stands = outcome === 'done' && !sale.isVoided && !sale.isMistake;
    if (found.length !== Number(stands)) {
      const truth = stands ? 'was made' : 'was refused or undone';
      fail('sale', `${clientId} ${truth}, and the books have ${found.length} of it`);
    }
  }
};

const checkReturns = ({ world, fail }, books) => {
  for (const { goodsBack, clientId, outcome } of world.deeds.filter(deed => deed.goodsBack)) {
    const isThere = Boolean(byId(books.returns, goodsBack.id));
    if (isThere !== (outcome === 'done')) {
      fail('return', `${clientId} was ${outcome}, and is ${isThere ? 'in' : 'not in'} the books`);
    }
  }
};

/** Each record must say what was last entered in it, whatever was sent again since. */
const checkRecords = ({ world, fail }, books) => {
  const same = (thing, record, ...fields) => {
    for (const field of fields.filter(each => record?.[each] !== thing[each])) {
      fail('record', `${thing.name}: ${field} is ${record?.[field]}, not ${thing[field]}`);
    }
  };
  same(world.named('board'), books.company, 'usdRate');
  for (const product of world.all('product')) {
    same(product, byId(books.products, product.id), 'salePrice', 'minPrice');
  }
  for (const buyer of world.all('tab').filter(({ of }) => of === 'debt')) {
    same(buyer, byId(books.customers, buyer.id), 'address');
  }
  for (const { id, name, isDismissed } of world.all('employee')) {
    same({ name, active: !isDismissed }, byId(books.employees, id), 'active');
  }
};

/** The books must equal the world, leave nothing in Review, and pass the product's own `check`. */
export const judgeBooks = async (run, books, database) => {
  [checkShelves, checkMoney, checkSales, checkReturns, checkRecords].forEach(check =>
    check(run, books)
  );
  await checkCashCounts(run);
  for (const { state, kind, reasons } of books.reviews) {
    run.fail('review', `a ${state} ${kind} (${reasons}) could not be decided truthfully`);
  }
  for (const mismatch of await checkBalances(database)) run.fail('check', JSON.stringify(mismatch));
};
