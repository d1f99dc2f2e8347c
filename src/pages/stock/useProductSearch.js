import { useMemo } from 'react';

import { readScan } from '../../../domain/codes.js';
import { useShop } from '../../hooks/useShop.js';

const MOST_MATCHES = 100;
const NEVER_IN_A_NAME = '\0';

const alphabeticalPlaces = joinedNames => {
  const keys = joinedNames.toLowerCase().split(NEVER_IN_A_NAME);
  return keys.map((_, place) => place).sort((a, b) => (keys[a] < keys[b] ? -1 : 1));
};

const useProductsByName = () => {
  const stored = useShop(shop => shop.all('product'), []);
  const active = useMemo(() => stored.filter(product => !product.deleted), [stored]);
  // The order depends on the names alone, so a new price does not sort 50,000 products again.
  const names = useMemo(() => active.map(({ name }) => name).join(NEVER_IN_A_NAME), [active]);
  const places = useMemo(() => (names ? alphabeticalPlaces(names) : []), [names]);
  return useMemo(() => places.map(place => active[place]), [places, active]);
};

const findProducts = (shop, query) => {
  const coded = shop.findCode(readScan(query))?.product;
  return coded && !coded.deleted ? [coded] : shop.searchProducts(query, MOST_MATCHES);
};

/** The products that match a name, barcode or serial; with nothing typed, all of them by name. */
export const useProductSearch = query => {
  const everything = useProductsByName();
  const matches = useShop(shop => (query.trim() ? findProducts(shop, query) : null), [query]);
  return matches ?? everything;
};
