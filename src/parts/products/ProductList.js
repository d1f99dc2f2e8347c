import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { archivedWithCode } from '../records/archivedRecords.js';
import { useFormat } from '../wording/useFormat.js';
import { useProductSearch } from './useProductSearch.js';

/**
 * The products that match `query`, with their balance in a warehouse if one is given.
 * Without `withArchived`, it only tells of an archived product whose code was searched for.
 */
export const ProductList = ({ query, warehouseId, withArchived, onPressItem }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { products, loadMore } = useProductSearch(query, { warehouseId, withArchived });
  const archivedName = useShop(
    shop => products.length === 0 && archivedWithCode(shop, query)[0]?.name,
    [products, query]
  );
  // Balances are read for the rows in view only.
  const qtyOf = useShop(shop => product => shop.stock(product.id, warehouseId), [warehouseId]);

  const columns = useMemo(() => {
    const name = {
      key: 'name',
      title: t('product'),
      text: product => product.name,
      subtext: product => format.money(product.salePrice, product.priceCurrency),
      tag: product => (product.deleted ? { label: t('common:archived') } : undefined),
    };
    const balance = {
      key: 'qty',
      title: t('inStock'),
      align: 'right',
      text: product =>
        product.service ? t('catalogue:service.tag') : format.qty(qtyOf(product), product.unit),
      tone: product => (qtyOf(product) > 0 ? 'heading' : 'secondary'),
    };
    return warehouseId ? [name, balance] : [name];
  }, [t, format, qtyOf, warehouseId]);

  const empty = query.trim()
    ? {
        icon: 'magnify',
        hint: archivedName ? t('shelves:archive.hasCode', { name: archivedName }) : t('searchHint'),
      }
    : { icon: 'package-variant', text: t('noProducts') };

  // The key starts a search at the top, however far the catalogue was scrolled.
  return (
    <RecordList
      key={query.trim() ? 'found' : 'all'}
      onEndReached={loadMore}
      items={products}
      columns={columns}
      onPressItem={onPressItem}
      empty={empty}
    />
  );
};
