import { useTranslation } from 'react-i18next';

import { agreeTotal } from '../../actions/cart.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { hagglingRange } from '../../till/haggling.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useCartActions } from './useCartActions.js';

/** `confirmOverride(priceText)` asks the owner whether to go under the minimum. */
export const useOverrideQuestion = () => {
  const { t } = useTranslation('sale');
  const confirm = useConfirm();
  return price =>
    confirm({
      title: t('price.overrideTitle'),
      text: t('price.overrideText', { price }),
      confirmLabel: t('price.overrideConfirm'),
    });
};

/**
 * `agree({ amount, currency })` makes that the cart's total. It resolves false if the owner thinks
 * better of going under the minimums. A cashier's cart takes such a total, and waits for the owner.
 */
export const useAgreement = ({ cart, context }) => {
  const format = useFormat();
  const confirmOverride = useOverrideQuestion();
  const { run } = useCartActions();

  return async ({ amount, currency }) => {
    const { lowest } = hagglingRange(cart, currency, context.shop);
    const isOverride = amount < lowest && context.employee.role === 'owner';
    if (isOverride && !(await confirmOverride(format.money(amount, currency)))) return false;
    return run(agreeTotal({ amount, currency, belowMinConfirmed: isOverride })) !== null;
  };
};
