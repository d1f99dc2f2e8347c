// The lines of a `useCashSummary`, as the rows of a receipt.

/** A count's difference in words. */
export const differenceText = ({ difference, currency }, { t, format }) => {
  if (difference === 0) return t('drawer:exact');
  const amount = format.money(Math.abs(difference), currency);
  return difference < 0 ? t('drawer:short', { amount }) : t('drawer:over', { amount });
};

/** The opening, and each kind in and out. The expenses are listed under their sum. */
export const movementRows = ({ from, opening, kinds, expenses }, currency, { t, format }) => [
  {
    label: t('drawer:opening'),
    value: format.money(opening, currency),
    notes: [format.dateTime(from)],
  },
  ...kinds.map(([kind, sum]) => ({
    label: t(`drawer:kinds.${kind}`),
    value: format.signedMoney(sum, currency),
    notes:
      kind === 'expense'
        ? expenses.map(([category, spent]) => `${category}: ${format.money(-spent, currency)}`)
        : [],
  })),
];

/** What each cashless account took, to hold against its terminal's slip. */
export const takingRows = ({ takings }, { t, format }) =>
  takings.map(({ account: { name, currency }, amount }) => ({
    label: t('drawer:cashless', { name }),
    value: format.money(amount, currency),
  }));
