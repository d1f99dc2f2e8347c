import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import { readScan } from '../../../domain/codes.js';
import { firstInOrder } from '../../../domain/search/firstInOrder.js';
import { useShop } from '../../hooks/useShop.js';
import { archivedAmong, archivedWithCode, namedLike } from '../records/archivedRecords.js';

const PAGE_SIZE = 100;

const listedByName = lruMemoize((products, limit, joinedLeftoverIds) => {
  const leftoverIds = new Set(joinedLeftoverIds.split(' '));
  const listed = products.filter(({ id, deleted }) => !deleted || leftoverIds.has(id));
  return firstInOrder(listed, limit, ({ name }) => name.toLowerCase());
});

const archivedWithStock = (shop, warehouseId) =>
  archivedAmong(shop.all('product')).filter(({ id }) => shop.stock(id, warehouseId) > 0);

const findActive = (shop, query, limit) => {
  const coded = shop.findCode(readScan(query))?.product;
  return coded && !coded.deleted ? [coded] : shop.searchProducts(query, limit);
};

const findArchived = (shop, query) => {
  const coded = archivedWithCode(shop, query);
  return coded.length > 0 ? coded : namedLike(archivedAmong(shop.all('product')), query);
};

const findProducts = (shop, { query, limit, warehouseId, withArchived }) => {
  if (query.trim()) {
    return [...findActive(shop, query, limit), ...(withArchived ? findArchived(shop, query) : [])];
  }
  const leftovers = withArchived ? archivedWithStock(shop, warehouseId) : [];
  return listedByName(shop.all('product'), limit, leftovers.map(({ id }) => id).join(' '));
};

/**
 * The products that match a name, barcode or serial; with nothing typed, all of them by name.
 * `withArchived` adds the archived ones that match, or that still have stock in the warehouse.
 * They come a page at a time, because a list lays out every row that it is given.
 */
export const useProductSearch = (query, { warehouseId, withArchived }) => {
  const [reach, setReach] = useState({ query, limit: PAGE_SIZE });
  const limit = reach.query === query ? reach.limit : PAGE_SIZE;
  const found = useShop(
    shop => findProducts(shop, { query, limit, warehouseId, withArchived }),
    [query, limit, warehouseId, withArchived]
  );
  const products = useMemo(() => found.slice(0, limit), [found, limit]);

  const loadMore = () => {
    if (products.length === limit) setReach({ query, limit: limit + PAGE_SIZE });
  };

  return { products, loadMore };
};
