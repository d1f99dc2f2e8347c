import { weightOf } from '../../domain/search/ranking.js';
import { createCustomerNameIndex } from '../../domain/search/records.js';
import { searchKey } from '../../domain/searchKey.js';
import { followLog } from '../commands/followLog.js';

// The server searches customers as a phone does: with an index in memory, built at the first search.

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

  return {
    follow({ customerRows, contractRows }) {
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
};

const CUSTOMERS = {
  name: 'customers',
  types: ['customer', 'contract'],
  create: createIndex,
  readAll: async tables => ({
    customerRows: await tables.from('customers').select(COLUMNS).execute(),
    contractRows: await tables.from('contracts').select(['number', 'customerId']).execute(),
  }),
  readChanged: async (tables, idsOf) => ({
    customerRows: await tables.findAll('customers', 'id', idsOf('customer')),
    contractRows: await tables.findAll('contracts', 'id', idsOf('contract')),
  }),
};

/** The company's `customers` and `contracts`, as the sources that the domain's searches take. */
export const readCustomerIndex = context => followLog(context, CUSTOMERS);
