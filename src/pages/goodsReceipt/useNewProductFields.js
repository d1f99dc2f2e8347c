import { useTranslation } from 'react-i18next';

import { barcodeKey, readScan } from '../../../domain/codes.js';
import { productSchema } from '../../../domain/schemas/catalogue.js';
import { useServices } from '../../hooks/useServices.js';
import {
  currencyField,
  describingFields,
  priceFields,
} from '../../parts/products/productFields.js';
import { useArchivedBarcodeQuestion } from '../../parts/records/useDuplicateQuestions.js';
import { useFormat } from '../../parts/wording/useFormat.js';

const withProps = (fields, propsByName) =>
  fields.map(field => ({ ...field, ...propsByName[field.name] }));

/**
 * What a receipt line also asks of a product that it adds: the fields `before` its own, and the
 * optional prices `after` its sale price. They are checked now, as the server sees them only at Save.
 */
export const useNewProductFields = (otherLines, rate) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { shop } = useServices();
  const barcodeQuestion = useArchivedBarcodeQuestion();

  const tooLong = (field, text) =>
    !productSchema.shape[field].safeParse(text, { jitless: true }).success &&
    t('common:problem.invalid');

  const nameProblem = name =>
    otherLines.some(line => line.isNew && line.name.toLowerCase() === name.toLowerCase())
      ? t('forms:receipt.alreadyOnIt')
      : tooLong('name', name);

  const barcodeProblem = barcode => {
    const stored = shop.findCode(readScan(barcode));
    const holder =
      (!stored?.serial && !stored?.qty && stored?.product) ||
      otherLines.find(line => line.barcode && barcodeKey(line.barcode) === barcodeKey(barcode));
    return holder ? t('barcodeTaken', { name: holder.name }) : tooLong('barcode', barcode);
  };

  const minimumTooHigh = isTooHigh => isTooHigh && t('errors:reasons.minAbovePrice');

  return ({ unit, priceCurrency, salePrice, minPrice }) => ({
    before: withProps(
      [...describingFields({ t, format, unit, barcodeQuestion }), currencyField(t)],
      {
        name: { validate: nameProblem },
        barcode: { validate: barcodeProblem, scanLabel: t('forms:receipt.scanBarcode') },
      }
    ),
    after: withProps(priceFields({ t, currency: priceCurrency, rate }).slice(1), {
      minPrice: { validate: price => minimumTooHigh(price > salePrice) },
      installmentPrice: { validate: price => minimumTooHigh(price < (minPrice ?? salePrice)) },
    }),
  });
};
