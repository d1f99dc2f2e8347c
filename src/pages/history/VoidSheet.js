import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { voidSchema } from '../../../domain/schemas/sales.js';
import { sendWrite } from '../../actions/commands.js';
import { useClientId } from '../../hooks/useClientId.js';
import { useQuery } from '../../hooks/useQuery.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { AccountPicker } from '../parts/AccountPicker.js';
import { QueryView } from '../parts/QueryView.js';
import { ReversalSummary } from '../parts/ReversalSummary.js';
import { ShopForm } from '../parts/ShopForm.js';

/** Voids a sale, after saying what is handed back and from where. */
export const VoidSheet = ({ saleId, onClose }) => {
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  const toast = useToast();
  const [clientId] = useClientId();
  const previewQuery = useQuery(`/sales/${saleId}/void-preview`);

  const save = async ({ reason, accountId }) => {
    await dispatch(sendWrite('POST', `/sales/${saleId}/void`, { clientId, reason, accountId }));
    onClose();
    toast(t('void.done'));
  };

  return (
    <FullSheet title={t('void.title')} onClose={onClose}>
      <QueryView query={previewQuery}>
        {preview => (
          <ShopForm
            above={<ReversalSummary preview={preview} />}
            fields={[
              preview.refund > 0 && {
                name: 'accountId',
                label: t('void.refundFrom'),
                component: AccountPicker,
                required: true,
              },
              { name: 'reason', label: t('void.reason'), required: true },
            ]}
            initialValues={{ accountId: preview.refundAccountId }}
            schema={voidSchema}
            submitLabel={t('void.title')}
            onSubmit={save}
          />
        )}
      </QueryView>
    </FullSheet>
  );
};
