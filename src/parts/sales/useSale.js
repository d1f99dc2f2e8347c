import { useQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';

/**
 * A query for a sale: the phone's own, or else the server's, for which the one that a list has
 * stands in. A return that waits on this phone is counted in either.
 */
export const useSale = (saleId, listed) => {
  const recent = useShop(shop => shop.get('sale', saleId), [saleId]);
  const returned = useShop(shop => shop.get('fetchedSale', saleId), [saleId]);
  const query = useQuery(recent || returned ? null : `/sales/${saleId}`);
  return { ...query, data: recent ?? returned ?? query.data ?? listed };
};
