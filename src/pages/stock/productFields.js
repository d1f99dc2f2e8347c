import { CURRENCIES } from '../../../domain/money.js';
import { PRICE_FIELDS } from '../../../domain/pricing.js';
import { UNITS } from '../../../domain/quantity.js';
import { BarcodeField } from './BarcodeField.js';

const pricesOf = source =>
  Object.fromEntries(PRICE_FIELDS.map(name => [name, source?.[name] ?? null]));

/** What the product form starts with, for a stored product or for what is known of a new one. */
export const productValues = product => {
  const { name, barcode, unit = 'pcs', serialTracked = false, priceCurrency = 'UZS' } = product;
  const prices = pricesOf(product);
  const pricesByCurrency = { [priceCurrency]: prices };
  return { name, barcode, unit, serialTracked, priceCurrency, ...prices, pricesByCurrency };
};

/** Each currency keeps the prices that were typed in it, so that so'm never turn into cents. */
export const keepPricesApart = (values, changedName) => {
  const { priceCurrency, pricesByCurrency } = values;
  if (changedName === 'priceCurrency') return pricesOf(pricesByCurrency[priceCurrency]);
  if (!PRICE_FIELDS.includes(changedName)) return null;
  return { pricesByCurrency: { ...pricesByCurrency, [priceCurrency]: pricesOf(values) } };
};

/** The request's body. A price that was left empty is the sale price. */
export const productBody = (values, withPrices) => {
  const { name, barcode, unit, serialTracked, priceCurrency, salePrice } = values;
  const prices = Object.fromEntries(PRICE_FIELDS.map(field => [field, values[field] ?? salePrice]));
  return { name, barcode, unit, serialTracked, ...(withPrices && { priceCurrency, ...prices }) };
};

/** The fields that say what a product is. */
export const describingFields = ({ t, format, unit }) => [
  { name: 'name', label: t('common:name'), required: true },
  { name: 'barcode', label: t('barcode'), component: BarcodeField },
  {
    name: 'unit',
    label: t('unit'),
    type: 'toggle',
    options: [...new Set([...UNITS, unit])].map(value => ({ value, label: format.unit(value) })),
  },
  { name: 'serialTracked', label: t('serialTracked'), type: 'switch' },
];

/** The currency and the three prices. */
export const priceFields = ({ t, currency }) => [
  {
    name: 'priceCurrency',
    label: t('currency'),
    type: 'toggle',
    options: CURRENCIES.map(value => ({ value, label: value })),
  },
  ...PRICE_FIELDS.map(name => ({
    name,
    label: t(`prices.${name}`),
    type: 'amount',
    currency,
    ...(name === 'salePrice' ? { required: true } : { placeholder: t('sameAsSalePrice') }),
  })),
];
