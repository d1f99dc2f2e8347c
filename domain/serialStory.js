import { daysOverdue } from './contracts.js';
import { owedOnSale } from './returns.js';
import { SELLERS } from './roles.js';

// A unit's story is a list of events, each `{ type, at, document }` and what its reader may see of it.

const lineOf = (serialId, { lines }) => lines.find(line => line.serialId === serialId);

const documentOf = (type, { id, number, reference }) => ({ type, id, number, reference });

const debtOn = (sale, get, today) => {
  const contract = sale.contractId && get('contract', sale.contractId);
  const owed = owedOnSale(sale, { contract, customer: get('customer', sale.customerId) });
  if (sale.status === 'voided' || owed <= 0) return null;
  const overdue = contract ? daysOverdue(contract, today) : 0;
  return { owed, contractId: sale.contractId, daysOverdue: overdue };
};

/**
 * A unit's events among some `sales` and `returns`. Only sellers see the buyer, the money and the
 * `debt` still on a sale, whose contract and customer `get(type, id)` gives.
 */
export const tradeEvents = (serialId, { sales, returns, get }, { actor, today }) => {
  const event = (type, record, common, forSellers) => ({
    type,
    at: record.at,
    warehouseId: record.warehouseId,
    document: documentOf(record.saleId ? 'return' : 'sale', record),
    ...common,
    ...(SELLERS.includes(actor.role) && forSellers),
  });
  const dealOf = record => ({
    partyName: record.customerName,
    amount: lineOf(serialId, record).total,
    currency: record.currency,
  });
  const hasUnit = record => lineOf(serialId, record);

  return [
    ...sales.filter(hasUnit).flatMap(sale => {
      const terms = { ...dealOf(sale), payType: sale.payType, debt: debtOn(sale, get, today) };
      const sold = event('sold', sale, { byName: sale.sellerName }, terms);
      if (!sale.void) return [sold];
      const { at, byName, reason: note } = sale.void;
      return [sold, event('voided', sale, { at, byName }, { note })];
    }),
    ...returns.filter(hasUnit).map(taken => {
      const type = lineOf(serialId, taken).restock ? 'returned' : 'returnedFaulty';
      return event(type, taken, { byName: taken.byName, note: taken.reason }, dealOf(taken));
    }),
  ];
};

/** Events, newest first. Of two at one instant, the later in the list is taken as the newer. */
export const newestEventsFirst = events =>
  [...events].reverse().sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
