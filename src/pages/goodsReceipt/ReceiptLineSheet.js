import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { priceProblem, quantityProblem } from '../../../domain/saleRules.js';
import { batchLineSchema, MAX_MARKUP_PCT } from '../../../domain/schemas/stock.js';
import { useShop } from '../../hooks/useShop.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useLineDraft } from '../../parts/products/useLineDraft.js';
import { serialEntry } from '../../parts/serials/newSerials.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { PriceWarnings } from './PriceWarnings.js';
import { costOfLines, followsMarkup, lineBody, repriced, suggestionFor } from './receiptLines.js';
import { useNewProductFields } from './useNewProductFields.js';
import { useReceivedSerialsField } from './useReceivedSerialsField.js';

/** One product's quantity, cost, markup, sale price and serials, and for a new one what it is. */
export const ReceiptLineSheet = ({ line, otherLines, currency, rate, onDone, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const errorText = useErrorText();
  const { kept, formProps } = useLineDraft();
  const newSerialsField = useReceivedSerialsField(line.productId, otherLines);
  const newProductFields = useNewProductFields(otherLines, rate);
  const product = useShop(shop => shop.get('product', line.productId), [line.productId]);
  const [opened] = useState(kept ?? line);
  const asOfNow = values => repriced(values, { product, currency, rate });
  const suggest = values => suggestionFor({ ...values, rate }, currency);

  const priceHint = values => {
    const money = amount => format.money(amount, values.priceCurrency);
    const suggestion = suggest(values);
    if (suggestion !== null) return t('receipt.suggested', { price: money(suggestion) });
    if (!rate && currency !== values.priceCurrency) return t('errors:reasons.noRate');
    return product ? t('receipt.priceNow', { price: money(product.salePrice) }) : undefined;
  };

  const inWords = problem => problem && errorText(problem);

  const serialsField = ({ serials, qty }) => ({
    ...newSerialsField,
    name: 'serials',
    label: t('serials.title'),
    required: true,
    hint: qty ? t('serials.some', { some: serials.units.length, all: qty }) : undefined,
    validate: ({ length }) =>
      qty && length !== qty && t('serials.oneEach', { some: length, all: qty }),
  });

  const costFields = values => [
    {
      name: 'qty',
      label: t('quantity'),
      type: 'quantity',
      unit: values.serialTracked ? 'pcs' : values.unit,
      suffix: format.unit(values.unit),
      required: true,
      validate: qty => inWords(quantityProblem(values, qty)),
    },
    {
      name: 'cost',
      label: t('receipt.cost'),
      type: 'amount',
      currency,
      required: true,
      validate: () =>
        values.qty && costOfLines([values]) === null && t('common:numberProblem.tooLarge'),
    },
    {
      name: 'markupPct',
      label: t('receipt.markup'),
      type: 'percent',
      max: MAX_MARKUP_PCT,
      required: true,
    },
    {
      name: 'salePrice',
      label: t('prices.salePrice'),
      type: 'amount',
      currency: values.priceCurrency,
      rate,
      required: true,
      hint: priceHint(values),
      validate: price =>
        product && inWords(priceProblem(product, price, { currency: product.priceCurrency })),
    },
  ];

  const fields = values => {
    const { before = [], after = [] } = values.isNew ? newProductFields(values) : {};
    const serials = values.serialTracked && serialsField(values);
    return [...before, ...costFields(values), ...after, serials];
  };

  const followCost = (values, changedName, before) => {
    const isSwitch = changedName === 'priceCurrency' && followsMarkup(before, currency);
    const needsPrice = isSwitch || ['cost', 'markupPct'].includes(changedName);
    return needsPrice && { salePrice: suggest(values), rate };
  };

  const renderWarnings = values =>
    product && <PriceWarnings product={product} line={values} currency={currency} rate={rate} />;

  const hasOtherCurrency = product && product.priceCurrency !== opened.priceCurrency;

  return (
    <FullSheet title={opened.isNew ? t('newProduct') : opened.name} onClose={onClose}>
      <ShopForm
        // A price is never carried into a currency that someone else chose.
        key={product?.priceCurrency}
        fields={fields}
        initialValues={asOfNow(kept ?? { ...line, serials: serialEntry(line.serials) })}
        {...formProps}
        derive={followCost}
        schema={batchLineSchema}
        toBody={lineBody}
        below={renderWarnings}
        notice={() =>
          hasOtherCurrency && t('forms:receipt.currencyChanged', { names: product.name })
        }
        submitLabel={t('done')}
        onSubmit={({ serials }, values) => onDone({ ...values, serials })}
      />
    </FullSheet>
  );
};
