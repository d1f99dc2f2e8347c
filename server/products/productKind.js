import { RuleError, forbidden, invalidField } from '../../domain/errors.js';
import { checkPriceOrder, PRICING_FIELDS } from '../../domain/pricing.js';
import { isMeasured, standardUnit } from '../../domain/quantity.js';
import { inUse } from '../records/findRecord.js';
import { toFlag } from '../records/namedRecords.js';
import { passToLaterReceipts } from '../restore/laterReceipts.js';
import {
  barcodeColumns,
  findBarcodeHolders,
  indexMoreBarcodes,
  moreBarcodesOf,
} from './barcodes.js';
import { earlierPricesColumn } from './earlierPrices.js';

const toProduct = row => ({
  id: row.id,
  name: row.name,
  barcode: row.barcode,
  moreBarcodes: moreBarcodesOf(row),
  unit: row.unit,
  serialTracked: Boolean(row.serialTracked),
  service: Boolean(row.service),
  salePrice: row.salePrice,
  minPrice: row.minPrice,
  installmentPrice: row.installmentPrice,
  priceCurrency: row.priceCurrency,
  deleted: Boolean(row.archived),
});

/** Throws if a price was `meantFor` another currency than the product's. */
export const checkPriceCurrency = ({ id, name, priceCurrency }, meantFor) => {
  if (!meantFor || meantFor === priceCurrency) return;
  throw new RuleError('price_changed', `${name} is now priced in ${priceCurrency}`, {
    productId: id,
    currency: priceCurrency,
    reason: 'currencyChanged',
  });
};

const priceColumns = ({ actor, now }, body, before) => {
  if (before) checkPriceCurrency(before, body.previousCurrency);
  const { salePrice } = body;
  const was = before ?? { minPrice: salePrice, installmentPrice: salePrice, priceCurrency: 'UZS' };
  const prices = Object.fromEntries(
    PRICING_FIELDS.map(field => [field, body[field] ?? was[field]])
  );
  if (before && actor.role !== 'owner' && PRICING_FIELDS.some(each => prices[each] !== was[each])) {
    throw forbidden('Only the owner edits prices');
  }
  checkPriceOrder(prices);
  return { ...prices, ...earlierPricesColumn(before, prices, now) };
};

const holdsAFraction = async (tables, productId) => {
  const rows = await tables
    .from('stock')
    .select('qty')
    .where('productId', '=', productId)
    .execute();
  return rows.some(({ qty }) => qty % 1000 !== 0);
};

const countingColumns = async ({ tables, actor }, body, before) => {
  const unit = body.unit && standardUnit(body.unit);
  const serialTracked = toFlag(body.serialTracked);
  if (before?.used && (serialTracked ?? before.serialTracked) !== before.serialTracked) {
    throw inUse(`${before.name} has history, so serial tracking cannot change`, {
      field: 'serialTracked',
      reason: 'hasHistory',
    });
  }
  if (before && unit && !isMeasured(unit) && (await holdsAFraction(tables, before.id))) {
    throw inUse(`The stock of ${before.name} is not a whole number`, {
      field: 'unit',
      reason: 'holdsAFraction',
    });
  }
  const mayRelabel = body.allowUnitChange && actor.role === 'owner';
  if (before?.used && unit && unit !== before.unit && !mayRelabel) {
    throw inUse(`${before.name} has history in ${before.unit}: only the owner can relabel it`, {
      field: 'unit',
      reason: 'unitHasHistory',
    });
  }
  return { unit, serialTracked };
};

// Sold lines and movements must agree for ever on whether a product has stock.
const serviceColumn = (body, before) => {
  const service = toFlag(body.service) ?? before?.service;
  if (before?.used && service !== before.service) {
    throw inUse(`${before.name} has history, so it cannot change between goods and a service`, {
      field: 'service',
      reason: 'serviceHasHistory',
    });
  }
  if (service && (body.serialTracked ?? before?.serialTracked)) {
    throw invalidField('serialTracked', 'a service has no serials');
  }
  return { service };
};

/** The kind for products, where `findHolders(tables, keys)` gives the rows that have barcodes. */
export const productKindWith = findHolders => ({
  type: 'product',
  defaults: { unit: 'pcs', serialTracked: 0, service: 0 },
  toRecord: toProduct,
  toColumns: async (context, body, before) => ({
    ...priceColumns(context, body, before),
    ...(await barcodeColumns(keys => findHolders(context.tables, keys), body, before)),
    ...(await countingColumns(context, body, before)),
    ...serviceColumn(body, before),
  }),
  onEdit: (context, { id }, { salePrice }) =>
    passToLaterReceipts(context, salePrice === undefined ? [] : [{ id, salePrice }]),
  afterSave: indexMoreBarcodes,
});

export const PRODUCT_KIND = productKindWith(findBarcodeHolders);
