import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { useFormat } from '../../parts/wording/useFormat.js';

// A review from before that refusal had a reason has only its warehouseId.
const keyOf = ({ code, details }) => {
  if (code === 'forbidden' && details.warehouseId) return 'otherWarehouse';
  return details.reason ?? code;
};

/**
 * A review's problem `inBrief` and `inFull`. A refusal speaks to its maker at the time, so those that
 * would mislead an owner who reads them later have their own words, under `problems` in reviews.json.
 */
export const useProblemWords = () => {
  const { t, i18n } = useTranslation('reviews');
  const { shop } = useServices();
  const format = useFormat();
  const errorText = useErrorText();

  return useMemo(() => {
    const hasOwnWords = problem => i18n.exists(`reviews:problems.${keyOf(problem)}.brief`);
    const nameOf = (type, id) => shop.get(type, id)?.name;

    const sizeOf = ({ delta = 0, currency }) =>
      currency ? format.money(delta, currency) : format.qty(delta);

    const blanksOf = ({ type, id, warehouseId, accountId, at, byName, ...figures }) => ({
      name:
        nameOf('warehouse', warehouseId) ?? nameOf('account', accountId) ?? nameOf(type, id) ?? '',
      amount: format.money(figures.excess ?? figures.amount ?? 0, figures.currency),
      qty: `${figures.delta > 0 ? '+' : ''}${sizeOf(figures)}`,
      when: at && format.dateTime(at),
      byName,
    });

    const inBrief = problem =>
      hasOwnWords(problem)
        ? t(`problems.${keyOf(problem)}.brief`)
        : errorText({
            code: problem.code,
            details: { reason: problem.details.reason, names: problem.details.names },
          });

    const inFull = problem =>
      hasOwnWords(problem)
        ? t(`problems.${keyOf(problem)}.full`, blanksOf(problem.details))
        : [nameOf('product', problem.details.productId), errorText(problem)]
            .filter(Boolean)
            .join(' — ');

    return { inBrief, inFull };
  }, [t, i18n, shop, format, errorText]);
};
