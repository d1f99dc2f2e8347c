import { financedAmount, plannedSchedule } from '../../../domain/contracts.js';
import { lineDiscount, saleDiscount } from '../../../domain/discounts.js';
import { lineTotal } from '../../../domain/money.js';
import { paidOutRow } from '../returns/returnReceipt.js';

/** A line's `2 pcs × 50 000 so'm`. A price that was rounded from the line's total is marked with ≈. */
export const lineSum = ({ qty, unit, price, total }, currency, format) => {
  const mark = lineTotal(qty, price) === total ? '' : '≈';
  return `${format.qty(qty, unit)} × ${mark}${format.money(price, currency)}`;
};

/** A sold line as a receipt's row. `words` are those of `useReceiptWords`. */
export const goodsRow = (line, currency, { t, format }) => ({
  label: line.name,
  notes: [
    ...[line.serialCode, ...(line.moreSerialCodes ?? [])].map(
      code => code && t('receipt.serial', { code })
    ),
    lineDiscount(line) > 0 && `${t('discount.before')}: ${format.money(line.listTotal, currency)}`,
  ],
  sum: lineSum(line, currency, format),
  value: format.money(line.total, currency),
});

const totalRows = (sale, { t, format }) => {
  const { currency, total, rate } = sale;
  const discount = saleDiscount(sale);
  return [
    discount > 0 && {
      label: t('discount.before'),
      value: format.money(total + discount, currency),
    },
    discount > 0 && { label: t('discount.title'), value: format.money(discount, currency) },
    { label: t('common:total'), value: format.money(total, currency), isTotal: true },
    currency !== 'UZS' && { label: t('receipt.totalInSom'), value: format.money(sale.totalUzs) },
    rate && { label: t('receipt.rate'), value: format.rate(rate) },
  ];
};

const exchangeRows = ({ exchange: { amount, offDebt, paidOut }, currency }, words) => [
  amount > 0 && {
    label: words.t('returns:exchange.fromReturn'),
    value: words.format.money(amount, currency),
  },
  offDebt > 0 && { label: words.t('returns:offDebt'), value: words.format.money(offDebt) },
  paidOutRow(paidOut, words),
];

const paymentRows = ({ tenders, change, credit, customerId }, { t, format, wayOf, debtRow }) => [
  ...tenders.map(paid => ({ label: wayOf(paid), value: format.money(paid.amount, paid.currency) })),
  change && { label: t('pay.change'), value: format.money(change.amount, change.currency) },
  credit > 0 && { label: t('pay.onCredit'), value: format.money(credit) },
  debtRow(customerId),
];

/** A contract as a receipt names it. One made offline has no number yet. */
export const contractTitle = ({ number }, t) =>
  number ? t('receipt.contractNumbered', { number }) : t('receipt.contract');

const contractRows = (contract, { t, format }) => [
  { label: contractTitle(contract, t) },
  { label: t('installment.downPayment'), value: format.money(contract.downPayment) },
  { label: t('installment.financed'), value: format.money(financedAmount(contract)) },
  ...plannedSchedule(contract).map(({ n, dueDate, amount }) => ({
    label: `${n}. ${format.day(dueDate)}`,
    value: format.money(amount),
  })),
];

/** A sale's receipt. */
export const saleReceipt = (sale, words) => {
  const { t, format } = words;
  return {
    title: sale.number ? t('receipt.number', { number: sale.number }) : t('common:sections.sale'),
    stamp: sale.status === 'voided' && t('receipt.voided'),
    sections: [
      [
        { label: format.dateTime(sale.at) },
        sale.reference && { label: t('receipt.reference', { reference: sale.reference }) },
        { label: t('receipt.seller'), value: sale.sellerName },
        sale.customerName && { label: t('common:customer'), value: sale.customerName },
      ],
      sale.lines.map(line => goodsRow(line, sale.currency, words)),
      totalRows(sale, words),
      [...(sale.exchange ? exchangeRows(sale, words) : []), ...paymentRows(sale, words)],
      sale.contract && contractRows(sale.contract, words),
    ],
    hasFooter: true,
  };
};
