import { useTranslation } from 'react-i18next';

import { resolutionSchema } from '../../../domain/schemas/reviews.js';
import { useQuery } from '../../hooks/useQuery.js';
import { AccountPicker } from '../../parts/accounts/AccountPicker.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { ReversalSummary } from '../../parts/sales/ReversalSummary.js';
import { useCountedQuestion } from '../../parts/sales/useCountedQuestion.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';

const toResolution = ({ note, accountId, nothingChangedHands }) => ({
  action: 'reject',
  note,
  nothingChangedHands,
  correction: accountId ? { accountId } : null,
});

/** Rejects a flagged sale, saying what is handed back, or dismisses what was held. Both need a note. */
export const RejectionSheet = ({ review, onResolve, onClose }) => {
  const { t } = useTranslation('reviews');
  const isPosted = review.state === 'flagged';
  const previewQuery = useQuery(isPosted ? `/sales/${review.refId}/void-preview` : null);
  const countedQuestion = useCountedQuestion();
  const title = t(`reject.${review.state}`);

  const renderForm = preview => (
    <ShopForm
      above={
        preview ? <ReversalSummary preview={preview} /> : <AppText>{t('dismissMeaning')}</AppText>
      }
      fields={[
        preview?.refund > 0 && {
          name: 'accountId',
          label: t('history:void.refundFrom'),
          component: AccountPicker,
          required: true,
        },
        countedQuestion(preview?.countedSince),
        { name: 'note', label: t('reason'), required: true },
      ]}
      initialValues={{ accountId: preview?.refundAccountId }}
      toBody={toResolution}
      schema={resolutionSchema}
      submitLabel={title}
      onSubmit={onResolve}
    />
  );

  return (
    <FullSheet title={title} onClose={onClose}>
      {isPosted ? <QueryView query={previewQuery}>{renderForm}</QueryView> : renderForm()}
    </FullSheet>
  );
};
