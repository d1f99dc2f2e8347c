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
import { MORE_BARCODES_TYPE, withBarcodeList } from './MoreBarcodesField.js';

const NO_CODES = [];
const FORM_SCHEMA = productChangesSchema.omit({ moreBarcodes: true });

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
  const initialValues = {
    ...productValues(product ?? known),
    service: product?.service ?? false,
    moreBarcodes: product?.moreBarcodes ?? NO_CODES,
  };
  const withPrices = isOwner || !product;

  const fields = ({ priceCurrency: currency, service, serialTracked }) => {
    const [name, barcode, unit, tracking] = describingFields({
      t,
      format,
      unit: initialValues.unit,
      barcodeQuestion,
    });
    return [
      name,
      barcode,
      { name: 'moreBarcodes', label: t('catalogue:barcodes.add'), type: MORE_BARCODES_TYPE },
      unit,
      !service && tracking,
      !serialTracked && { name: 'service', label: t('catalogue:service.field'), type: 'switch' },
      ...(withPrices ? [currencyField(t), ...priceFields({ t, currency, rate })] : []),
    ];
  };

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

  const save = async entered => {
    const body = withBarcodeList(entered);
    const saved = await (product ? saveChanges(body) : write('POST', '/products', body));
    return saved && onSaved(saved);
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={initialValues}
      isEdit={Boolean(product)}
      completeChanges={(changes, body) => withTheirCurrency(changes, body, product)}
      schema={FORM_SCHEMA}
      toBody={values => ({
        ...productBody(values, withPrices),
        service: values.service,
        moreBarcodes: values.moreBarcodes,
      })}
      onSubmit={save}
      describeError={refusalText}
    />
  );
};
