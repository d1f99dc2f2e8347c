import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import { readScan } from '../../../domain/codes.js';
import { useShop } from '../../hooks/useShop.js';

const PAGE_SIZE = 100;
const NEVER_IN_A_NAME = '\0';

// The order depends on the names alone, so a new price does not sort 50,000 products again.
const alphabeticalPlaces = lruMemoize(joinedNames => {
  const keys = joinedNames ? joinedNames.toLowerCase().split(NEVER_IN_A_NAME) : [];
  return keys.map((_, place) => place).sort((a, b) => (keys[a] < keys[b] ? -1 : 1));
});

const activeByName = lruMemoize(products => {
  const active = products.filter(product => !product.deleted);
  const names = active.map(({ name }) => name).join(NEVER_IN_A_NAME);
  return alphabeticalPlaces(names).map(place => active[place]);
});

const findProducts = (shop, query, limit) => {
  if (!query.trim()) return activeByName(shop.all('product'));
  const coded = shop.findCode(readScan(query))?.product;
  return coded && !coded.deleted ? [coded] : shop.searchProducts(query, limit);
};

/**
 * The products that match a name, barcode or serial; with nothing typed, all of them by name.
 * They come a page at a time, because a list lays out every row that it is given.
 */
export const useProductSearch = query => {
  const [reach, setReach] = useState({ query, limit: PAGE_SIZE });
  const limit = reach.query === query ? reach.limit : PAGE_SIZE;
  const found = useShop(shop => findProducts(shop, query, limit), [query, limit]);
  const products = useMemo(() => found.slice(0, limit), [found, limit]);

  const loadMore = () => {
    if (products.length === limit) setReach({ query, limit: limit + PAGE_SIZE });
  };

  return { products, loadMore };
};
