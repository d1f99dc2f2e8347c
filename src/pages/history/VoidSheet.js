import { useTranslation } from 'react-i18next';

import { voidSchema } from '../../../domain/schemas/sales.js';
import { useQuery } from '../../hooks/useQuery.js';
import { AccountPicker } from '../../parts/accounts/AccountPicker.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { ReversalSummary } from '../../parts/sales/ReversalSummary.js';
import { useCountedQuestion } from '../../parts/sales/useCountedQuestion.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';

/** Voids a sale, after saying what is handed back and from where. */
export const VoidSheet = ({ saleId, onClose }) => {
  const { t } = useTranslation('history');
  const write = useWrite();
  const toast = useToast();
  const countedQuestion = useCountedQuestion();
  const previewQuery = useQuery(`/sales/${saleId}/void-preview`);

  const save = async ({ reason, accountId, nothingChangedHands }) => {
    await write('POST', `/sales/${saleId}/void`, { reason, accountId, nothingChangedHands });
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
              countedQuestion(preview.countedSince),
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
