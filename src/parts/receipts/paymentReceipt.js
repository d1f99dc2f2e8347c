import { contractRemaining, nextDueDate } from '../../../domain/contracts.js';
import { referenceOf } from '../../../domain/saleReference.js';
import { contractTitle } from './saleReceipt.js';

const contractRows = (contract, { t, format }) => {
  const dueDate = nextDueDate(contract);
  return [
    { label: t('receipt.leftOnContract'), value: format.money(contractRemaining(contract)) },
    dueDate && { label: t('receipt.nextPayment'), value: format.day(dueDate) },
  ];
};

/** The receipt of a repayment or an installment payment. What it says is owed is as of today. */
export const paymentReceipt = (payment, words) => {
  const { t, format, shop, wayOf, debtRow } = words;
  const { kind, refId, amount, currency, excess } = payment;
  const contract = kind === 'contract' && shop.get('contract', refId);
  const customerId = contract ? contract.customerId : refId;
  const customer = contract ? contract.customer : shop.get('customer', customerId);

  return {
    title: t(`money:cash.categories.${kind}`),
    stamp: payment.voided && !payment.refunded && t('receipt.voided'),
    sections: [
      [
        { label: format.dateTime(payment.at) },
        { label: t('receipt.reference', { reference: referenceOf(payment.id) }) },
        contract && { label: contractTitle(contract, t) },
        customer && { label: t('common:customer'), value: customer.name },
        { label: t('receipt.takenBy'), value: payment.byName },
      ],
      [
        { label: wayOf(payment), value: format.money(amount, currency), isTotal: true },
        payment.rate && { label: t('receipt.totalInSom'), value: format.money(payment.amountUzs) },
        payment.rate && { label: t('receipt.rate'), value: format.rate(payment.rate) },
        excess > 0 && {
          label: t('reviews:payment.ofWhichExcess', { amount: format.money(excess, currency) }),
        },
      ],
      [
        ...(contract ? contractRows(contract, words) : []),
        debtRow(customerId, { isShownAtZero: true }),
      ],
    ],
    hasFooter: true,
  };
};
