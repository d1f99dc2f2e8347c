import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { productChangesSchema } from '../../../domain/schemas/catalogue.js';
import { useShop } from '../../hooks/useShop.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import {
  currencyField,
  describingFields,
  priceFields,
  productBody,
  productValues,
  withTheirCurrency,
} from '../../parts/products/productFields.js';
import { useArchivedBarcodeQuestion } from '../../parts/records/useDuplicateQuestions.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { useRefusalText } from '../../parts/wording/useRefusalText.js';
import { selectIsOwner } from '../../selectors/session.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';

/**
 * Adds a product, from what is `known` of it, or edits `product`. Only the owner changes the prices
 * of a stored one.
 */
export const ProductForm = ({ product, known, onSaved }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const refusalText = useRefusalText();
  const barcodeQuestion = useArchivedBarcodeQuestion(product);
  const isOwner = useSelector(selectIsOwner);
  const rate = useShop(shop => shop.company()?.usdRate, []);
  const initialValues = { ...productValues(product ?? known), service: product?.service ?? false };
  const withPrices = isOwner || !product;

  const serviceField = { name: 'service', label: t('catalogue:service.field'), type: 'switch' };
  const fields = ({ priceCurrency: currency, service, serialTracked }) => [
    ...describingFields({ t, format, unit: initialValues.unit, barcodeQuestion }).filter(
      ({ name }) => !service || name !== 'serialTracked'
    ),
    ...(serialTracked ? [] : [serviceField]),
    ...(withPrices ? [currencyField(t), ...priceFields({ t, currency, rate })] : []),
  ];

  const mayRelabel = unit =>
    confirm({
      title: t('forms:unit.question'),
      text: t('forms:unit.consequence', {
        from: format.unit(product.unit),
        to: format.unit(unit),
      }),
      confirmLabel: t('forms:unit.change'),
    });

  const saveChanges = async changes => {
    const path = `/products/${product.id}`;
    try {
      return await write('PATCH', path, changes);
    } catch (error) {
      if (error.details?.reason !== 'unitHasHistory' || !isOwner) throw error;
      const isAllowed = await mayRelabel(changes.unit);
      return isAllowed && write('PATCH', path, { ...changes, allowUnitChange: true });
    }
  };

  const save = async body => {
    const saved = await (product ? saveChanges(body) : write('POST', '/products', body));
    return saved && onSaved(saved);
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={initialValues}
      isEdit={Boolean(product)}
      completeChanges={(changes, body) => withTheirCurrency(changes, body, product)}
      schema={productChangesSchema}
      toBody={values => ({ ...productBody(values, withPrices), service: values.service })}
      onSubmit={save}
      describeError={refusalText}
    />
  );
};
