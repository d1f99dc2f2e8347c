import { PRICING_FIELDS } from '../../domain/pricing.js';

/**
 * An empty cart. Its ids are made now, before any tap on Complete, so that every try at completing
 * it is the same command.
 */
export const emptyCart = newId => ({
  clientId: newId(),
  saleId: newId(),
  contractId: newId(),
  warehouseId: null,
  currency: 'UZS',
  rate: null,
  payType: 'cash',
  customerId: null,
  discountPct: 0,
  lines: [],
  misses: [],
  payment: {},
  refusal: null,
});

/** The prices of a product that a line keeps, so that a later change is shown and not applied. */
export const pricesOf = product =>
  Object.fromEntries(PRICING_FIELDS.map(field => [field, product[field]]));

/** A line of one unit. A cart has one line for each product, or for each serial. */
export const lineFor = (product, serial) => ({
  id: serial?.id ?? product.id,
  productId: product.id,
  name: product.name,
  unit: product.unit,
  serialId: serial?.id ?? null,
  serialCode: serial?.codes[0] ?? null,
  qty: 1,
  prices: pricesOf(product),
  typedPrice: null,
  reservationRefusal: null,
});
