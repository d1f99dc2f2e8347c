import { useTranslation } from 'react-i18next';

import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { useAccounts } from '../accounts/useAccounts.js';
import { useFormat } from '../wording/useFormat.js';

// A receipt may have hundreds of lines, and its own page lists them all.
const MOST_LISTED = 5;

/** What a reversal changes, from its `preview`. Where `countsStand`, what they counted stays. */
export const ReversalSummary = ({ preview, countsStand }) => {
  const { money = [], debtDelta, goods = [], prices = [] } = preview;
  const { t } = useTranslation('reversals');
  const format = useFormat();
  const { accountOf } = useAccounts();

  const countNote = id =>
    countsStand &&
    preview.countedSince.some(each => (each.accountId ?? each.productId) === id) &&
    t('correctsCount');

  const overdraftNote = (accountId, delta, currency) => {
    const left = accountOf(accountId)?.balance + delta;
    return delta < 0 && left < 0 && t('belowZero', { amount: format.money(left, currency) });
  };

  const priceNote = productId => {
    const { to, currency } = prices.find(price => price.productId === productId) ?? {};
    return currency && t('priceAgain', { price: format.money(to, currency) });
  };

  return (
    <DetailSection title={t('changes')}>
      {money.map(({ accountId, accountName, delta, currency }) => (
        <DetailLine
          key={accountId}
          label={accountName}
          value={format.signedMoney(delta, currency)}
          note={countNote(accountId) || overdraftNote(accountId, delta, currency)}
          strong
        />
      ))}
      {debtDelta ? (
        <DetailLine label={t('debt')} value={format.signedMoney(debtDelta)} strong />
      ) : null}
      {goods.slice(0, MOST_LISTED).map(({ productId, name, qty, unit }) => (
        <DetailLine
          key={productId}
          label={name}
          value={format.qty(-qty, unit)}
          note={[countNote(productId), priceNote(productId)].filter(Boolean).join('\n')}
        />
      ))}
      {goods.length > MOST_LISTED && (
        <DetailLine label={t('moreGoods', { more: goods.length - MOST_LISTED })} />
      )}
    </DetailSection>
  );
};
