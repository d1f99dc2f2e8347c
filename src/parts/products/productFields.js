import { readScan } from '../../../domain/codes.js';
import { CURRENCIES } from '../../../domain/money.js';
import { PRICE_FIELDS, PRICING_FIELDS } from '../../../domain/pricing.js';
import { UNITS } from '../../../domain/quantity.js';
import { BarcodeField } from '../scanning/BarcodeField.js';

const BARCODE = /^\d{6,}$/;

const pick = (source, names) => Object.fromEntries(names.map(name => [name, source[name] ?? null]));

/** What a search that found nothing says of the product: its barcode, or else its name. */
export const knownFromSearch = text => {
  const { barcode } = readScan(text);
  return BARCODE.test(barcode) ? { barcode } : { name: text.trim() };
};

/** What the product form starts with, for a stored product or for what is known of a new one. */
export const productValues = product => {
  const { name, barcode, unit = 'pcs', serialTracked = false, priceCurrency = 'UZS' } = product;
  return { name, barcode, unit, serialTracked, priceCurrency, ...pick(product, PRICE_FIELDS) };
};

/** The request's body. A price that was left empty is the sale price. */
export const productBody = (values, withPrices) => {
  const { name, barcode, unit, serialTracked, priceCurrency, salePrice } = values;
  const prices = Object.fromEntries(PRICE_FIELDS.map(field => [field, values[field] ?? salePrice]));
  return { name, barcode, unit, serialTracked, ...(withPrices && { priceCurrency, ...prices }) };
};

/**
 * An edit's changes, made safe from being read in the wrong currency: a price goes with the currency
 * that the product is believed to have, and in any other currency all the prices go together.
 */
export const withTheirCurrency = (changes, body, product) => {
  if (!PRICING_FIELDS.some(field => field in changes)) return changes;
  const pricing = body.priceCurrency !== product.priceCurrency && pick(body, PRICING_FIELDS);
  return { ...changes, ...pricing, previousCurrency: product.priceCurrency };
};

/** The fields that say what a product is. */
export const describingFields = ({ t, format, unit, barcodeQuestion }) => [
  { name: 'name', label: t('common:name'), required: true },
  { name: 'barcode', label: t('barcode'), component: BarcodeField, question: barcodeQuestion },
  {
    name: 'unit',
    label: t('unit'),
    type: 'toggle',
    options: [...new Set([...UNITS, unit])].map(value => ({ value, label: format.unit(value) })),
  },
  { name: 'serialTracked', label: t('serialTracked'), type: 'switch' },
];

/** The currency of a product's prices. */
export const currencyField = t => ({
  name: 'priceCurrency',
  label: t('currency'),
  type: 'toggle',
  options: CURRENCIES.map(value => ({ value, label: value })),
});

/** The sale price, the minimum and the installment price, in that order. */
export const priceFields = ({ t, currency, rate }) =>
  PRICE_FIELDS.map(name => ({
    name,
    label: t(`prices.${name}`),
    type: 'amount',
    currency,
    rate,
    ...(name === 'salePrice' ? { required: true } : { placeholder: t('sameAsSalePrice') }),
  }));
