import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { productSchema } from '../../../domain/schemas/catalogue.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import {
  currencyField,
  describingFields,
  priceFields,
  productBody,
  productValues,
} from '../../parts/products/productFields.js';
import { useArchivedBarcodeQuestion } from '../../parts/records/useDuplicateQuestions.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { barcodeFor, knownFromScan, labelOn } from './unknownCode.js';

/** Adds the product of a `scan` with what a warehouse has of it. What the sale needs comes first. */
export const ShelvedProductForm = ({ scan, warehouseId, above, onSaved }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const write = useWrite();
  const [id] = useState(useServices().newId);
  const barcodeQuestion = useArchivedBarcodeQuestion();
  const rate = useShop(shop => shop.company()?.usdRate, []);

  const fields = ({ priceCurrency: currency, unit, serialTracked }) => {
    const [name, barcode, unitField, tracking] = describingFields({
      t,
      format,
      unit,
      barcodeQuestion,
    });
    const [price, ...otherPrices] = priceFields({ t, currency, rate });
    const qty = {
      name: 'qty',
      label: t('catalogue:unknown.onShelf'),
      type: 'quantity',
      unit,
      suffix: format.unit(unit),
      required: true,
    };
    const cost = {
      name: 'cost',
      label: t('catalogue:unknown.cost'),
      type: 'amount',
      currency,
      rate,
    };
    const [counted, costed] = serialTracked ? [] : [qty, cost];
    return [
      name,
      unitField,
      price,
      counted,
      currencyField(t),
      costed,
      ...otherPrices,
      tracking,
      barcode,
    ];
  };

  const followUnit = (values, changedName, before) =>
    changedName === 'unit' &&
    before.barcode === barcodeFor(scan, before) && { barcode: barcodeFor(scan, values) };

  const labelNotice = values => {
    const label = labelOn(scan, values);
    return (
      label &&
      label.barcode === values.barcode &&
      t('catalogue:unknown.isLabel', { qty: format.qty(label.qty, 'kg') })
    );
  };

  const save = async product => {
    await write('POST', '/product-imports', { warehouseId, products: [{ ...product, id }] });
    return onSaved({ ...product, id });
  };

  return (
    <ShopForm
      above={above}
      fields={fields}
      initialValues={productValues(knownFromScan(scan))}
      derive={followUnit}
      notice={labelNotice}
      schema={productSchema}
      toBody={({ qty, cost, ...values }) => ({
        ...productBody(values, true),
        ...(!values.serialTracked && { qty, cost }),
      })}
      onSubmit={save}
    />
  );
};
