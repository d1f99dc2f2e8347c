import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import { readScan } from '../../../domain/codes.js';
import { useShop } from '../../hooks/useShop.js';
import { firstInOrder } from '../../utilities/firstInOrder.js';
import { archivedAmong, namedLike } from '../parts/archivedRecords.js';

const PAGE_SIZE = 100;

const listedByName = lruMemoize((products, limit, joinedLeftoverIds) => {
  const leftoverIds = new Set(joinedLeftoverIds.split(' '));
  const listed = products.filter(({ id, deleted }) => !deleted || leftoverIds.has(id));
  return firstInOrder(listed, limit, ({ name }) => name.toLowerCase());
});

const archivedWithStock = (shop, warehouseId) =>
  archivedAmong(shop.all('product')).filter(({ id }) => shop.stock(id, warehouseId) > 0);

const findProducts = (shop, query, limit, leftoversIn) => {
  const leftovers = leftoversIn ? archivedWithStock(shop, leftoversIn) : [];
  if (!query.trim())
    return listedByName(shop.all('product'), limit, leftovers.map(({ id }) => id).join(' '));
  const coded = shop.findCode(readScan(query))?.product;
  if (coded && !coded.deleted) return [coded];
  return [...shop.searchProducts(query, limit), ...namedLike(leftovers, query)];
};

/**
 * The products that match a name, barcode or serial; with nothing typed, all of them by name.
 * With `leftoversIn`, archived ones that still have stock in that warehouse are among them.
 * They come a page at a time, because a list lays out every row that it is given.
 */
export const useProductSearch = (query, leftoversIn) => {
  const [reach, setReach] = useState({ query, limit: PAGE_SIZE });
  const limit = reach.query === query ? reach.limit : PAGE_SIZE;
  const found = useShop(
    shop => findProducts(shop, query, limit, leftoversIn),
    [query, limit, leftoversIn]
  );
  const products = useMemo(() => found.slice(0, limit), [found, limit]);

  const loadMore = () => {
    if (products.length === limit) setReach({ query, limit: limit + PAGE_SIZE });
  };

  return { products, loadMore };
};
