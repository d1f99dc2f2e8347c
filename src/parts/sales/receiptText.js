import { financedAmount, plannedSchedule } from '../../../domain/contracts.js';
import { lineTotal } from '../../../domain/money.js';

/** A line's `2 pcs × 50 000 so'm`. A price that was rounded from the line's total is marked with ≈. */
export const lineSum = ({ qty, unit, price, total }, currency, format) => {
  const mark = lineTotal(qty, price) === total ? '' : '≈';
  return `${format.qty(qty, unit)} × ${mark}${format.money(price, currency)}`;
};

const describeLine = (line, currency, { t, format }) => [
  line.name,
  line.serialCode && t('receipt.serial', { code: line.serialCode }),
  `${lineSum(line, currency, format)} = ${format.money(line.total, currency)}`,
];

const describeContract = (contract, { t, format }) => [
  contract.number
    ? t('receipt.contractNumbered', { number: contract.number })
    : t('receipt.contract'),
  `${t('installment.downPayment')}: ${format.money(contract.downPayment)}`,
  `${t('installment.financed')}: ${format.money(financedAmount(contract))}`,
  ...plannedSchedule(contract).map(
    ({ n, dueDate, amount }) => `${n}. ${format.day(dueDate)} — ${format.money(amount)}`
  ),
];

/** A sale's receipt as plain text. `words` are the `sale` topic's `t`, and `format`. */
export const receiptText = (sale, shopName, words) => {
  const { t, format } = words;
  const { currency, change } = sale;
  const paragraphs = [
    [
      shopName,
      sale.number && t('receipt.number', { number: sale.number }),
      sale.reference && t('receipt.reference', { reference: sale.reference }),
      format.dateTime(sale.at),
      `${t('receipt.seller')}: ${sale.sellerName}`,
      sale.customerName && `${t('common:customer')}: ${sale.customerName}`,
      sale.status === 'voided' && t('receipt.voided'),
    ],
    sale.lines.flatMap(line => describeLine(line, currency, words)),
    [
      `${t('common:total')}: ${format.money(sale.total, currency)}`,
      currency !== 'UZS' && `${t('receipt.totalInSom')}: ${format.money(sale.totalUzs)}`,
      sale.rate && `${t('receipt.rate')}: ${format.rate(sale.rate)}`,
      ...sale.tenders.map(
        tender =>
          `${t('receipt.paid')} (${tender.accountName}): ${format.money(tender.amount, tender.currency)}`
      ),
      change &&
        `${t('pay.change')} (${change.accountName}): ${format.money(change.amount, change.currency)}`,
      sale.credit > 0 && `${t('pay.onCredit')}: ${format.money(sale.credit)}`,
    ],
    sale.contract ? describeContract(sale.contract, words) : [],
    [t('receipt.notFiscal')],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
};
