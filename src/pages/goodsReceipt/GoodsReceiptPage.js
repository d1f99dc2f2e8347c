import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../../domain/money.js';
import { batchSchema } from '../../../domain/schemas/stock.js';
import { useShop } from '../../hooks/useShop.js';
import { DraftForm } from '../../parts/drafts/DraftForm.js';
import { useWorkplace } from '../../parts/warehouses/useWorkplace.js';
import { WarehousePicker } from '../../parts/warehouses/WarehousePicker.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { useLineRefusalText } from '../../parts/wording/useRefusalText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { costOfLines, dependsOnRate, lineBody, repriced, valuesOfReceipt } from './receiptLines.js';
import { ReceiptLinesField } from './ReceiptLinesField.js';
import { SupplierField } from './SupplierField.js';

/**
 * One delivery from a supplier, and then what was received until the next one is started. In place
 * of a `replaced` receipt, it starts as a copy of that one.
 */
export const GoodsReceiptPage = ({ replaced, onSaved }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const refusalText = useLineRefusalText();
  const workplace = useWorkplace();
  const rate = useShop(shop => shop.company()?.usdRate ?? null, []);
  const productOf = useShop(shop => line => shop.get('product', line.productId), []);
  const asOfNow = (line, currency) => repriced(line, { product: productOf(line), currency, rate });

  const currencyHint = ({ currency, lines }) => {
    if (!rate) return t('errors:reasons.noRate');
    if (currency === 'USD') return format.rate(rate);
    return lines.length > 0 ? t('receipt.currencyFixed') : undefined;
  };

  const fields = values => [
    { name: 'supplierId', label: t('supplier'), component: SupplierField, required: true },
    {
      name: 'warehouseId',
      component: WarehousePicker,
      required: true,
      disabled: workplace.isBound,
    },
    {
      name: 'currency',
      label: t('currency'),
      type: 'toggle',
      // The lines' costs were typed in the chosen currency.
      options: CURRENCIES.map(value => ({
        value,
        label: value,
        disabled: value !== values.currency && (!rate || values.lines.length > 0),
      })),
      hint: currencyHint(values),
    },
    {
      name: 'lines',
      component: ReceiptLinesField,
      warehouseId: values.warehouseId,
      currency: values.currency,
      rate,
      asOfNow: line => asOfNow(line, values.currency),
      validate: lines => lines.length === 0 && t('noLines'),
    },
  ];

  const toBody = ({ lines, ...values }) => ({
    ...values,
    replaces: replaced?.id,
    rate,
    lines: lines.map(line => lineBody(asOfNow(line, values.currency))),
  });

  const whatWentStale = ({ lines, currency }) => {
    const isRateOld = lines.some(line => line.rate !== rate && dependsOnRate(line, currency));
    const switched = lines.filter(
      line => asOfNow(line, currency).priceCurrency !== line.priceCurrency
    );
    const names = switched.map(line => line.name).join(', ');
    return [
      isRateOld && t('forms:receipt.rateChanged', { rate: format.rate(rate) }),
      names && t('forms:receipt.currencyChanged', { names }),
    ]
      .filter(Boolean)
      .join('\n');
  };

  const renderTotal = ({ lines, currency }) => {
    const total = lines.length > 0 ? costOfLines(lines) : null;
    if (total === null) return null;
    return <DetailLine strong label={t('common:total')} value={format.money(total, currency)} />;
  };

  const { warehouseId } = workplace;

  return (
    <DraftForm
      name={replaced ? `receipt/${replaced.id}` : 'receipt'}
      path="/batches"
      fields={fields}
      initialValues={{
        warehouseId: workplace.isGuess ? null : warehouseId,
        currency: 'UZS',
        lines: [],
        ...(replaced && valuesOfReceipt(replaced, rate)),
      }}
      resume={values => (workplace.isBound ? { ...values, warehouseId } : values)}
      schema={batchSchema}
      toBody={toBody}
      below={renderTotal}
      notice={whatWentStale}
      submitLabel={t('receipt.save')}
      onSaved={onSaved}
      describeError={refusalText}
      describeSaved={batch => ({
        text: t('receipt.saved'),
        hint: t('receipt.debtAdded', { amount: format.money(batch.totalUzs) }),
        another: t('receipt.another'),
      })}
    />
  );
};
