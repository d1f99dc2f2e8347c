import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { productChangesSchema } from '../../../domain/schemas/catalogue.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useFormat } from '../parts/useFormat.js';
import { useWrite } from '../parts/useWrite.js';
import {
  describingFields,
  keepPricesApart,
  priceFields,
  productBody,
  productValues,
} from './productFields.js';
import { useRefusalText } from './useRefusalText.js';

/** Adds a product, or edits `product`. Only the owner changes the prices of a stored one. */
export const ProductForm = ({ product, barcode, onSaved }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const write = useWrite();
  const refusalText = useRefusalText();
  const isOwner = useSelector(selectIsOwner);
  const initialValues = productValues(product ?? { barcode });
  const withPrices = isOwner || !product;

  const fields = values => [
    ...describingFields({ t, format, unit: initialValues.unit }),
    ...(withPrices ? priceFields({ t, currency: values.priceCurrency }) : []),
  ];

  const save = async body => {
    onSaved(
      await (product
        ? write('PATCH', `/products/${product.id}`, body)
        : write('POST', '/products', body))
    );
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={initialValues}
      derive={keepPricesApart}
      schema={productChangesSchema}
      toBody={values => productBody(values, withPrices)}
      onSubmit={save}
      describeError={refusalText}
    />
  );
};
