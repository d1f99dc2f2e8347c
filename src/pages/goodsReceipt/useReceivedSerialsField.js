import { useTranslation } from 'react-i18next';

import { readScan } from '../../../domain/codes.js';
import { useServices } from '../../hooks/useServices.js';
import { holdsCode } from '../../parts/serials/newSerials.js';
import { serialsType, useNewSerialsField } from '../../parts/serials/useNewSerialsField.js';
import { useFormat } from '../../parts/wording/useFormat.js';

/** `useNewSerialsField` for a product's line of a receipt, which may also buy back a unit that was sold. */
export const useReceivedSerialsField = (productId, otherLines) => {
  const { t } = useTranslation('story');
  const format = useFormat();
  const { shop } = useServices();
  const field = useNewSerialsField(otherLines, ({ status }) => status === 'sold');

  const findSold = scan => {
    const found = shop.findCode(scan);
    return found?.serial?.status === 'sold' ? found : null;
  };
  const noteOf = code => findSold(readScan(code)) && t('buyBack.note', { code });

  const refusalOf = (scan, units) => {
    const code = scan.serial;
    const { serial, product } = findSold(scan) ?? {};
    if (product && product.id !== productId) {
      return { text: t('buyBack.otherProduct', { code, name: product.name }) };
    }
    // Its second IMEI is on record, and is not a second unit.
    if (serial?.codes.some(each => holdsCode(units, each))) {
      return { problem: 'repeated', text: t('stock:serials.repeated', { code }) };
    }
    return field.refusalOf(scan, units);
  };

  const doubtOf = code => noteOf(code) ?? field.doubtOf(code);

  // A used phone's cost would otherwise reprice the new ones unnoticed.
  const priceNote = ({ salePrice, priceCurrency }) =>
    salePrice !== shop.get('product', productId).salePrice &&
    t('buyBack.price', { price: format.money(salePrice, priceCurrency) });

  const question = (units, line) =>
    units.flat().some(noteOf)
      ? {
          title: t('buyBack.question'),
          text: [...units.flat().map(doubtOf), t('buyBack.text'), priceNote(line)]
            .filter(Boolean)
            .join('\n\n'),
          confirmLabel: t('buyBack.yes'),
          cancelLabel: t('common:back'),
        }
      : field.question(units);

  return { type: serialsType(refusalOf), refusalOf, doubtOf, question };
};
