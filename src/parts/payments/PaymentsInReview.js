import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useAccounts } from '../accounts/useAccounts.js';
import { useFormat } from '../wording/useFormat.js';

/** Says which of a contract's payments wait for the owner, so that nobody asks for the money again. */
export const PaymentsInReview = ({ contractId }) => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const { currencyOf } = useAccounts();
  const payments = useShop(
    shop => shop.all('paymentInReview').filter(each => each.contractId === contractId),
    [contractId]
  );

  return payments.map(({ id, state, amount, accountId, at, byName }) => (
    <NoticeBanner
      key={id}
      tone="accent"
      text={t(`inReview.${state}`, {
        amount: amount ? format.money(amount, currencyOf(accountId)) : '?',
        when: format.dateTime(at),
        byName,
      })}
    />
  ));
};
