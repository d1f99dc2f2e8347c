import { serialKey } from '../codes.js';
import { codeSearch, numberIn, phoneSearch, referenceKey } from './numbers.js';
import { createWordIndex } from './wordIndex.js';

// What text finds a customer, a contract and a sale, on the phone and on the server. The first two
// take a source: `all()` gives its records, and `byName(text)` those that its index of names finds.
// One with a quick way to the records whose phone has some digits offers it as `withDigits(digits)`.

const joined = (first, rest) => (first.length > 0 ? [...new Set([...first, ...rest])] : rest);

export const createCustomerNameIndex = () => createWordIndex({ ofPeople: true });

/** The customers whose phone text finds. Last digits are what people say, so those come first. */
export const findCustomersByPhone = (text, source) => {
  const { withDigits = source.all, buyerOf = customer => customer } = source;
  const search = phoneSearch(text);
  if (!search) return [];
  const found = withDigits(search.digits).filter(record => search.matches(buyerOf(record)?.phone));
  const byEnd = found.filter(record => buyerOf(record).phone.endsWith(search.digits));
  return joined(byEnd, found);
};

/** The customers that text finds by phone or by name, best first. */
export const findCustomers = (text, source) =>
  joined(findCustomersByPhone(text, source), source.byName(text));

/** The contracts that text finds by number, or as it finds `source.buyerOf(contract)`. */
export const findContracts = (text, source) => {
  const number = numberIn(text);
  const numbered = number === null ? [] : source.all().filter(each => each.number === number);
  return joined(numbered, findCustomers(text, source));
};

/** The keys of the reference and the serials that are printed on a sale's receipt. */
export const printedKeysOf = ({ reference, lines }) => [
  referenceKey(reference),
  ...lines.flatMap(({ serialCode }) => (serialCode ? [serialKey(serialCode)] : [])),
];

/**
 * A test of whether text finds a sale: by its number, a code on its receipt, any code that one of
 * its units has now, or the phone that its customer has now. `get(type, id)` gives those records.
 */
export const saleMatcher = (text, get) => {
  const number = numberIn(text);
  const [phone, code] = [phoneSearch(text), codeSearch(text)];
  const unitKeysOf = ({ serialId }) =>
    ((serialId && get('serial', serialId)?.codes) || []).map(serialKey);
  const phoneOf = ({ customerId, customerPhone }) => {
    const customer = customerId && get('customer', customerId);
    return customer ? customer.phone : customerPhone;
  };
  return sale =>
    (number !== null && sale.number === number) ||
    Boolean(phone?.matches(phoneOf(sale))) ||
    printedKeysOf(sale).some(code.matches) ||
    sale.lines.flatMap(unitKeysOf).some(code.matches);
};
