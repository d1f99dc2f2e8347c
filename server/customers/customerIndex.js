import { weightOf } from '../../domain/search/ranking.js';
import { createCustomerNameIndex } from '../../domain/search/records.js';
import { searchKey } from '../../domain/searchKey.js';
import { readLogHead, touchKey, touchedBy } from '../commands/commandLog.js';

// The server searches customers as a phone does: with an index in memory, built at the first search
// and brought up to date from the command log before each one. So it sees other servers' writes too.

const MOST_COMPANIES_KEPT = 100;
const PHONE_WIDTH = 20;
const COLUMNS = ['id', 'name', 'nameKey', 'phone', 'archived', 'removed'];

/** Text whose order in JavaScript is the database's order of `nameKey` and then `id`. */
export const sortKeyOf = (nameKey, id) => Buffer.from(`${nameKey}\0${id}`).toString('latin1');

const createIndex = () => {
  const names = createCustomerNameIndex();
  const byId = new Map();
  const customers = [];
  const contracts = new Map();
  let phones = null;

  const putCustomer = ({ row: { id, nameKey, phone, archived, removed }, key }) => {
    const fields = { id, phone, archived, removed, sortKey: sortKeyOf(nameKey, id) };
    if (byId.get(id)?.phone !== phone) phones = null;
    if (!byId.has(id)) {
      byId.set(id, { id, phone, archived, removed, sortKey: '', contracts: [] });
      customers.push(byId.get(id));
    }
    names.put(Object.assign(byId.get(id), fields), key);
  };

  // Searching one text of every phone is ten times quicker than visiting every customer.
  const withDigits = digits => {
    phones ??= customers.map(({ phone }) => (phone ?? '').padEnd(PHONE_WIDTH)).join('');
    const places = [...phones.matchAll(digits)].map(({ index }) => Math.floor(index / PHONE_WIDTH));
    return [...new Set(places)].map(place => customers[place]);
  };

  const byName = text => names.search(text, Infinity);
  const contractsOf = buyers => buyers.flatMap(buyer => buyer.contracts);

  const index = {
    /** The last row of the log that it has followed. */
    head: null,
    follow(head, { customerRows, contractRows }) {
      index.head = head;
      const named = customerRows.map(row => ({ row, key: searchKey(row.name) }));
      // The index of names fills quickest with the shortest first.
      named.sort((one, other) => weightOf(one.key) - weightOf(other.key)).forEach(putCustomer);
      for (const { number, customerId } of contractRows) {
        if (contracts.has(number)) continue;
        contracts.set(number, { number, buyer: byId.get(customerId) });
        byId.get(customerId).contracts.push(contracts.get(number));
      }
    },
    customers: { byName, withDigits },
    contracts: {
      all: () => [...contracts.values()],
      byName: text => contractsOf(byName(text)),
      withDigits: digits => contractsOf(withDigits(digits)),
      buyerOf: contract => contract.buyer,
    },
  };
  return index;
};

const readAll = async tables => ({
  customerRows: await tables.from('customers').select(COLUMNS).execute(),
  contractRows: await tables.from('contracts').select(['number', 'customerId']).execute(),
});

const readChangedSince = async (tables, { seq }) => {
  const touches = (eb, type) => eb('touched', 'like', `%"${touchKey(type, '%')}`);
  const commands = await tables
    .from('commands')
    .select('touched')
    .where('seq', '>', seq)
    .where(eb => touches(eb, 'customer').or(touches(eb, 'contract')))
    .execute();
  const changed = commands.flatMap(touchedBy);
  const idsOf = wanted => changed.filter(({ type }) => type === wanted).map(({ id }) => id);
  return {
    customerRows: await tables.findAll('customers', 'id', idsOf('customer')),
    contractRows: await tables.findAll('contracts', 'id', idsOf('contract')),
  };
};

/** The company's `customers` and `contracts`, as the sources that the domain's searches take. */
export const readCustomerIndex = async ({ tables, customerIndexes }) => {
  const kept = customerIndexes.get(tables.tenant);
  const followed = kept?.head;
  const head = await readLogHead(tables);
  // After a restore, the log no longer has the row that the index followed last.
  const index = followed && (await tables.find('commands', followed)) ? kept : createIndex();
  const isBehind = () => !index.head || index.head.seq < head.seq;
  if (isBehind()) {
    const rows = await (index.head ? readChangedSince(tables, index.head) : readAll(tables));
    // On PostgreSQL, a search that began later may have brought newer rows meanwhile.
    if (isBehind()) index.follow(head, rows);
  }

  customerIndexes.delete(tables.tenant);
  customerIndexes.set(tables.tenant, index);
  const [longestUnused] = customerIndexes.keys();
  if (customerIndexes.size > MOST_COMPANIES_KEPT) customerIndexes.delete(longestUnused);
  return index;
};
