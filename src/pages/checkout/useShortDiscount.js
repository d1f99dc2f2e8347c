import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';
import { tendersSet } from '../../reducers/cart.js';
import { hagglingRange, paidTotal } from '../../till/haggling.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useAgreement } from '../sale/useAgreement.js';
import { useCartActions } from '../sale/useCartActions.js';

/**
 * `giveDiscount()` asks, and then makes what was paid the cart's total. `onPaid` follows, or
 * `onAskOwner` if a cashier's total is then under the minimums.
 */
export const useShortDiscount = (till, plan, { onPaid, onAskOwner }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const confirm = useConfirm();
  const agree = useAgreement(till);
  const { edit } = useCartActions();
  const { cart, review, context } = till;

  return async () => {
    const paid = paidTotal(review, plan, cart.rate);
    const isAllowed = paid.amount >= hagglingRange(cart, paid.currency, context.shop).lowest;
    const mustAsk = !isAllowed && context.employee.role !== 'owner';
    const question = {
      title: t('haggle.shortQuestion', { amount: format.money(plan.unpaid) }),
      text: mustAsk
        ? t('haggle.needsOwner')
        : t('changed.newTotal', { total: format.money(paid.amount, paid.currency) }),
      confirmLabel: mustAsk ? t('haggle.askOwner') : t('haggle.give'),
      cancelLabel: t('common:back'),
    };
    // An owner who goes under the minimums is asked about that instead.
    if ((isAllowed || mustAsk) && !(await confirm(question))) return;
    if (!(await agree(paid))) return;
    // A new total clears what was typed, but this one was made to fit it.
    edit(tendersSet(cart.payment.tenders));
    await (mustAsk ? onAskOwner() : onPaid());
  };
};
