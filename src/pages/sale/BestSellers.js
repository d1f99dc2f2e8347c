import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { idleOffers } from '../../till/offers.js';
import { OfferTable } from './OfferTable.js';

const IdleOffers = ({ terms, isShown, onPick }) => {
  const { t } = useTranslation('sale');
  const bestSellers = useQuery('/best-sellers', { warehouseId: terms.warehouseId }).data?.items;
  const offers = useShop(
    shop => idleOffers(shop, terms, bestSellers?.map(item => item.productId) ?? []),
    [bestSellers, terms]
  );

  return (
    <OfferTable
      title={bestSellers?.length ? t('search.bestSellers') : t('search.goods')}
      offers={offers}
      showing={isShown}
      empty={{ icon: 'package-variant', text: t('search.noProducts') }}
      onPick={onPick}
    />
  );
};

/** What the till offers with nothing typed, priced on the cart's `terms`. */
export const BestSellers = memo(IdleOffers);
