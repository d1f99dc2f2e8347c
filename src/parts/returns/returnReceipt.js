/** A return's name: by its number, or by its reference while it waits on the phone. */
export const returnTitle = ({ number, reference }, t) =>
  t('returns:numbered', { number: number ? `№\u00a0${number}` : reference });

const goodsRow = ({ name, serialCode, qty, unit, total }, currency, { t, format }) => ({
  label: name,
  notes: [serialCode && t('receipt.serial', { code: serialCode })],
  sum: format.qty(qty, unit),
  value: format.money(total, currency),
});

/** The row for the money that a return or an exchange `paidOut`, if any. */
export const paidOutRow = (paidOut, { t, format, wayOf }) =>
  paidOut && {
    label: t('returns:handedBack'),
    value: format.money(paidOut.amount, paidOut.currency),
    notes: [wayOf(paidOut) !== t('receipt.paid') && wayOf(paidOut)],
  };

const moneyRows = ({ offDebt, contractId, exchange, paidOut, customerId }, words) => {
  const { t, format, debtRow } = words;
  return [
    offDebt > 0 && {
      label: contractId ? t('returns:offContract') : t('returns:offDebt'),
      value: format.money(offDebt),
    },
    exchange?.amount > 0 && {
      label: t('returns:exchange.towardsNew'),
      value: format.money(exchange.amount, exchange.currency),
    },
    paidOutRow(paidOut, words),
    debtRow(customerId, { isShownAtZero: offDebt > 0 }),
  ];
};

/** A return's receipt. `words` are those of `useReceiptWords`. */
export const returnReceipt = (record, words) => {
  const { t, format } = words;
  const { saleNumber, saleReference, customerName, currency } = record;
  return {
    title: returnTitle(record, t),
    sections: [
      [
        { label: format.dateTime(record.at) },
        { label: t('returns:ofSale'), value: saleNumber ? `№\u00a0${saleNumber}` : saleReference },
        { label: t('returns:takenBy'), value: record.byName },
        customerName && { label: t('common:customer'), value: customerName },
        { label: t('returns:reason'), value: record.reason },
      ],
      record.lines.map(line => goodsRow(line, currency, words)),
      [{ label: t('common:total'), value: format.money(record.total, currency), isTotal: true }],
      moneyRows(record, words),
    ],
    hasFooter: true,
  };
};
