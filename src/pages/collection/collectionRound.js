import { daysOverdue } from '../../../domain/contracts.js';

/**
 * The contracts to visit, longest overdue first. One that a waiting payment has brought up to date
 * stays, at the end, until the server has that payment and the owner has decided on it.
 */
export const collectionRound = (shop, waitingPayments, today) => {
  const paidIds = new Set([
    ...waitingPayments.map(({ body }) => body.refId),
    ...shop.all('paymentInReview').map(({ contractId }) => contractId),
  ]);
  const upToDate = [...paidIds]
    .map(id => shop.get('contract', id))
    .filter(contract => contract && daysOverdue(contract, today) === 0);
  return [...shop.overdueContracts(), ...upToDate];
};
