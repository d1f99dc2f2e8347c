import { readScan } from '../../domain/codes.js';
import { listPrice } from '../../domain/pricing.js';
import { serialStatusAt } from '../../domain/serialRules.js';
import { saleCurrency } from './cartPricing.js';

const IDLE_OFFERS = 20;
const MOST_SERIALS = 5;

const priceFor = (product, cart) => {
  const field = cart.payType === 'installment' ? 'installmentPrice' : 'salePrice';
  const currency = cart.rate ? saleCurrency(cart) : product.priceCurrency;
  try {
    return { price: listPrice(product, field, currency, cart.rate), currency };
  } catch {
    // Past the amount limit once converted; adding it says so.
    return { price: product[field], currency: product.priceCurrency };
  }
};

const stockElsewhere = (shop, productId, warehouseId) =>
  shop
    .all('warehouse')
    .filter(({ id }) => id !== warehouseId)
    .map(({ id, name }) => ({ name, qty: shop.stock(productId, id) }))
    .filter(({ qty }) => qty > 0);

/** The employee who has a unit in a cart now, if any. */
export const reserverOf = (shop, serial) =>
  serialStatusAt(serial, shop.now()) === 'reserved'
    ? shop.get('employee', serial.reservedBy)
    : null;

const toOffer = (shop, cart, { product, serial, qty }) => {
  const stock = shop.stock(product.id, cart.warehouseId);
  return {
    product,
    serial,
    qty,
    reserver: serial && reserverOf(shop, serial),
    stock,
    elsewhere: stock > 0 ? null : stockElsewhere(shop, product.id, cart.warehouseId),
    ...priceFor(product, cart),
  };
};

const distinctOnSale = candidates => {
  const onSale = candidates.filter(found => found?.product && !found.product.deleted);
  return [...new Map(onSale.map(found => [found.serial?.id ?? found.product.id, found])).values()];
};

/** The first `limit` things that a query may mean, each with its price in this cart and its stock. */
export const searchOffers = (shop, cart, query, limit) => {
  const matches = distinctOnSale([
    shop.findCode(readScan(query)),
    ...shop
      .searchSerials(query, MOST_SERIALS)
      .map(serial => ({ serial, product: shop.get('product', serial.productId) })),
    ...shop.searchProducts(query, limit + 1).map(product => ({ product })),
  ]);
  const offers = matches.slice(0, limit).map(found => toOffer(shop, cart, found));
  return { offers, hasMore: matches.length > limit };
};

/** What to offer with nothing typed: the best sellers, filled up with other goods in a new shop. */
export const idleOffers = (shop, cart, bestSellerIds) => {
  const products = bestSellerIds.map(id => shop.get('product', id));
  const others = products.length < IDLE_OFFERS ? shop.some('product', IDLE_OFFERS) : [];
  const candidates = [...products, ...others].map(product => ({ product }));
  return distinctOnSale(candidates)
    .slice(0, IDLE_OFFERS)
    .map(found => toOffer(shop, cart, found));
};
