import { cashKindOf } from './cashSummary.js';

const ofDocument = type => (id, get) => {
  const found = get(type, id);
  return found && { type, id, number: found.number ?? found.reference, name: found.customerName };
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
  sale: ofDocument('sale'),
  void: ofDocument('sale'),
  return: ofDocument('return'),
  debt: ofPayment,
  contract: ofPayment,
  handBack: (id, get) => ofPayment(id, get) ?? ofDocument('return')(id, get),
  reversal: ofPayment,
};

/**
 * The sale, contract or customer whose money an operation moved, as `{ type, id, number, name }`,
 * or null. `get(type, id)` finds a record, if it is there.
 */
export const cashSubjectOf = (operation, get) =>
  SUBJECTS[cashKindOf(operation)]?.(operation.refId, get) ?? null;
