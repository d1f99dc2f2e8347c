import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { usePacedValue } from '../../hooks/usePacedValue.js';
import { idleOffers, searchOffers } from '../../till/offers.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { useFormat } from '../parts/useFormat.js';

// Quicker than a thumb, so only a scanner's burst of keys is thinned out.
const SEARCH_INTERVAL_MS = 40;

/** Goods that match `query`, or the best sellers when it is empty. */
export const OfferList = ({ query: typed, cart, bestSellers, onPick }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const query = usePacedValue(typed.trim(), SEARCH_INTERVAL_MS);
  const { warehouseId, currency, payType, rate } = cart;

  const offers = useShop(
    shop => {
      const terms = { warehouseId, currency, payType, rate };
      const bestSellerIds = bestSellers?.map(item => item.productId) ?? [];
      return query ? searchOffers(shop, terms, query) : idleOffers(shop, terms, bestSellerIds);
    },
    [query, bestSellers, warehouseId, currency, payType, rate]
  );

  const idleTitle = bestSellers?.length ? t('search.bestSellers') : t('search.goods');
  const title = query ? t('search.results') : idleTitle;
  const columns = useMemo(() => {
    const describeStock = ({ product, serial, stock, elsewhere }) => {
      if (serial) return serial.codes.join(' · ');
      if (stock > 0) return t('search.inStock', { qty: format.qty(stock, product.unit) });
      return elsewhere
        .map(({ name, qty }) => `${name}: ${format.qty(qty, product.unit)}`)
        .join(', ');
    };
    const stockTag = ({ serial, stock }) => {
      if (serial) return serial.status === 'sold' && { label: t('search.sold'), tone: 'bad' };
      return stock <= 0 && { label: t('search.noneHere'), tone: 'bad' };
    };
    return [
      { key: 'name', title, text: offer => offer.product.name, subtext: describeStock },
      {
        key: 'price',
        title: t('price.title'),
        align: 'right',
        text: offer => format.money(offer.price, offer.currency),
        tag: stockTag,
      },
    ];
  }, [t, format, title]);

  const empty = query
    ? { icon: 'magnify', hint: t('search.hint') }
    : { icon: 'package-variant', text: t('search.noProducts') };

  return <RecordList items={offers} columns={columns} onPressItem={onPick} empty={empty} />;
};
