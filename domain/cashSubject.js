import { cashKindOf } from './cashSummary.js';

const ofSale = (id, get) => {
  const sale = get('sale', id);
  return (
    sale && { type: 'sale', id, number: sale.number ?? sale.reference, name: sale.customerName }
  );
};

const ofPayment = (paymentId, get) => {
  const { kind, refId: id } = get('payment', paymentId) ?? {};
  if (kind === 'debt') return { type: 'customer', id, name: get('customer', id)?.name };
  const contract = kind === 'contract' && get('contract', id);
  if (!contract) return null;
  const { number, customerId } = contract;
  return { type: 'contract', id, number, name: get('customer', customerId)?.name };
};

/** For a kind of operation, the subject behind its `refId`. */
const SUBJECTS = {
  sale: ofSale,
  void: ofSale,
  debt: ofPayment,
  contract: ofPayment,
  handBack: ofPayment,
  reversal: ofPayment,
};

/**
 * The sale, contract or customer whose money an operation moved, as `{ type, id, number, name }`,
 * or null. `get(type, id)` finds a record, if it is there.
 */
export const cashSubjectOf = (operation, get) =>
  SUBJECTS[cashKindOf(operation)]?.(operation.refId, get) ?? null;
