import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../../domain/money.js';
import { batchSchema } from '../../../domain/schemas/stock.js';
import { useShop } from '../../hooks/useShop.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useFormat } from '../parts/useFormat.js';
import { useWrite } from '../parts/useWrite.js';
import { WarehousePicker } from '../parts/WarehousePicker.js';
import { useRefusalText } from '../stock/useRefusalText.js';
import { useWorkplace } from '../stock/useWorkplace.js';
import { costOfLines, receiptBody } from './receiptLines.js';
import { ReceiptLinesField } from './ReceiptLinesField.js';
import { SupplierField } from './SupplierField.js';

/** One delivery from a supplier. `onSaved` gets the batch. */
export const ReceiptForm = ({ onSaved }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const write = useWrite();
  const refusalText = useRefusalText();
  const workplace = useWorkplace();
  const rate = useShop(shop => shop.company()?.usdRate ?? null, []);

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
      validate: lines => lines.length === 0 && t('noLines'),
    },
  ];

  const renderTotal = ({ lines, currency }) => {
    const total = lines.length > 0 ? costOfLines(lines) : null;
    if (total === null) return null;
    return <DetailLine strong label={t('common:total')} value={format.money(total, currency)} />;
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={{
        warehouseId: workplace.isGuess ? null : workplace.warehouseId,
        currency: 'UZS',
        lines: [],
      }}
      schema={batchSchema}
      toBody={values => receiptBody(values, rate)}
      below={renderTotal}
      submitLabel={t('receipt.save')}
      onSubmit={async body => onSaved(await write('POST', '/batches', body))}
      describeError={refusalText}
    />
  );
};
