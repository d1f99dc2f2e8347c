import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { useShop } from '../../hooks/useShop.js';
import { searchOffers } from '../../till/offers.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { OfferTable } from './OfferTable.js';

// More than fit above a keyboard. Each row costs every keystroke, and a large shop fills them all.
const FIRST_RESULTS = 8;
const MORE_RESULTS = 20;

const Matches = ({ query, terms, onPick }) => {
  const { t } = useTranslation('sale');
  const [widened, setWidened] = useState(null);
  const limit = widened?.query === query ? widened.limit : FIRST_RESULTS;
  const { offers, hasMore } = useShop(
    shop => searchOffers(shop, terms, query, limit),
    [query, limit, terms]
  );
  const showMore = useLatestCallback(() => setWidened({ query, limit: limit + MORE_RESULTS }));

  return (
    <OfferTable
      showing={query}
      title={t('search.results')}
      offers={offers}
      empty={{ icon: 'magnify', text: t('common:nothingFound'), hint: t('search.hint') }}
      onPick={onPick}
    >
      {hasMore && <ActionButton variant="text" label={t('search.more')} onPress={showMore} />}
    </OfferTable>
  );
};

/** The best matches of `query`, priced on the cart's `terms`, and the way to the rest. */
export const FoundGoods = memo(Matches);
