import { useTranslation } from 'react-i18next';

import { priceProblem } from '../../../domain/saleRules.js';
import { batchLineSchema, MAX_MARKUP_PCT } from '../../../domain/schemas/stock.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useErrorText } from '../parts/useErrorText.js';
import { useFormat } from '../parts/useFormat.js';
import { NewSerialsField } from '../stock/NewSerialsField.js';
import { costOfLines, suggestionFor } from './receiptLines.js';

const BLANK_LINE = { qty: null, cost: null, markupPct: null, salePrice: null, serials: [] };

/** One product's quantity, cost, markup, sale price and serials. `line` is given to edit it. */
export const ReceiptLineSheet = ({ product, line, currency, rate, onDone, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const errorText = useErrorText();
  const { priceCurrency, serialTracked } = product;
  const suggest = values => suggestionFor(values, { product, currency, rate });

  const priceHint = values => {
    const suggestion = suggest(values);
    if (suggestion !== null) {
      return t('receipt.suggested', { price: format.money(suggestion, priceCurrency) });
    }
    if (!rate && currency !== priceCurrency) return t('errors:reasons.noRate');
    return t('receipt.priceNow', { price: format.money(product.salePrice, priceCurrency) });
  };

  const belowMinimum = price => {
    const problem = priceProblem(product, price, { currency: priceCurrency });
    return problem && errorText(problem);
  };

  const serialsField = ({ serials, qty }) => ({
    name: 'serials',
    label: t('serials.title'),
    component: NewSerialsField,
    required: true,
    hint: qty ? t('serials.some', { some: serials.length, all: qty }) : undefined,
    validate: () =>
      qty && serials.length !== qty && t('serials.oneEach', { some: serials.length, all: qty }),
  });

  const fields = values => [
    {
      name: 'qty',
      label: t('quantity'),
      type: 'quantity',
      unit: serialTracked ? 'pcs' : product.unit,
      suffix: format.unit(product.unit),
      required: true,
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
      currency: priceCurrency,
      required: true,
      hint: priceHint(values),
      validate: belowMinimum,
    },
    serialTracked && serialsField(values),
  ];

  // A receipt sets only the sale price, so installments could go on selling below the new cost.
  const warnOfInstallmentPrice = ({ salePrice }) =>
    salePrice > product.installmentPrice && (
      <NoticeBanner
        tone="accent"
        text={t('receipt.installmentLower', {
          price: format.money(product.installmentPrice, priceCurrency),
        })}
      />
    );

  const followCost = (values, changedName) =>
    ['cost', 'markupPct'].includes(changedName) && { salePrice: suggest(values) };

  return (
    <FullSheet title={product.name} onClose={onClose}>
      <ShopForm
        fields={fields}
        initialValues={line ?? { ...BLANK_LINE, product }}
        derive={followCost}
        schema={batchLineSchema}
        below={warnOfInstallmentPrice}
        submitLabel={t('done')}
        onSubmit={onDone}
      />
    </FullSheet>
  );
};
