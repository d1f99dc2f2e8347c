import { useTranslation } from 'react-i18next';

import { transferSchema } from '../../../domain/schemas/stock.js';
import { useScreens } from '../../hooks/useScreens.js';
import { DraftForm } from '../../parts/drafts/DraftForm.js';
import { useWorkplace } from '../../parts/warehouses/useWorkplace.js';
import { WarehousePicker } from '../../parts/warehouses/WarehousePicker.js';
import { useLineRefusalText } from '../../parts/wording/useRefusalText.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { TransferLinesField } from './TransferLinesField.js';

const toBody = ({ lines, ...values }) => ({
  ...values,
  lines: lines.map(({ productId, qty, serialIds }) => ({ productId, qty, serialIds })),
});

/** Sends goods from one warehouse to another. */
export const NewTransferPage = ({ route }) => {
  const { t } = useTranslation('stock');
  const toast = useToast();
  const refusalText = useLineRefusalText();
  const { isBound } = useWorkplace();
  const { openScreen } = useScreens();

  const fields = ({ fromWh, lines }) => [
    {
      name: 'fromWh',
      label: t('transfers.from'),
      component: WarehousePicker,
      required: true,
      // The lines were taken from this warehouse's shelves.
      disabled: isBound || lines.length > 0,
    },
    {
      name: 'toWh',
      label: t('transfers.to'),
      component: WarehousePicker,
      required: true,
      filter: warehouse => warehouse.id !== fromWh,
    },
    {
      name: 'lines',
      component: TransferLinesField,
      warehouseId: fromWh,
      validate: () => lines.length === 0 && t('noLines'),
    },
    { name: 'note', label: t('common:note') },
  ];

  const showSent = ({ fromWh }) => {
    toast(t('transfers.sent'));
    openScreen('Transfers', { direction: 'outgoing', warehouseId: fromWh });
  };

  return (
    <DraftForm
      name="transfer"
      path="/transfers"
      fields={fields}
      initialValues={{ fromWh: route.params.fromWh, lines: [] }}
      derive={({ fromWh, toWh }) => fromWh === toWh && { toWh: null }}
      schema={transferSchema}
      toBody={toBody}
      submitLabel={t('transfers.send')}
      onSaved={showSent}
      describeSaved={({ toName }) => ({
        text: t('transfers.sent'),
        hint: t('transfers.toNamed', { name: toName }),
        another: t('transfers.new'),
      })}
      describeError={refusalText}
    />
  );
};
