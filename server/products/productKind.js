import { barcodeKey } from '../../domain/codes.js';
import { RuleError, forbidden } from '../../domain/errors.js';
import { checkPriceOrder, PRICING_FIELDS } from '../../domain/pricing.js';
import { isMeasured, standardUnit } from '../../domain/quantity.js';
import { duplicate, inUse } from '../records/findRecord.js';
import { toFlag } from '../records/namedRecords.js';
import { earlierPricesColumn } from './earlierPrices.js';

const toProduct = row => ({
  id: row.id,
  name: row.name,
  barcode: row.barcode,
  unit: row.unit,
  serialTracked: Boolean(row.serialTracked),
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

// Only an active product holds a key, so an archived one's barcode is free for another.
const barcodeColumns = async (findHolder, { tables }, body, before) => {
  const { barcode = before?.barcode ?? null, archived } = body;
  const key = (barcode && !archived && barcodeKey(barcode)) || null;
  if (key && key !== before?.barcodeKey) {
    const holder = await findHolder(key, tables);
    if (holder) {
      const details = { productId: holder.id, name: holder.name };
      throw duplicate('barcode', `The barcode ${barcode} belongs to ${holder.name}`, details);
    }
  }
  return { barcode, barcodeKey: key };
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

/** The kind for products, where `findHolder(key, tables)` gives the row that has a barcode's key. */
export const productKindWith = findHolder => ({
  type: 'product',
  defaults: { unit: 'pcs', serialTracked: 0 },
  toRecord: toProduct,
  toColumns: async (context, body, before) => ({
    ...priceColumns(context, body, before),
    ...(await barcodeColumns(findHolder, context, body, before)),
    ...(await countingColumns(context, body, before)),
  }),
});

export const PRODUCT_KIND = productKindWith((key, tables) =>
  tables.find('products', { barcodeKey: key })
);
