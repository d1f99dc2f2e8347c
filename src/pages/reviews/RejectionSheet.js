import { useTranslation } from 'react-i18next';

import { resolutionSchema } from '../../../domain/schemas/reviews.js';
import { useQuery } from '../../hooks/useQuery.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { AccountPicker } from '../parts/AccountPicker.js';
import { QueryView } from '../parts/QueryView.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useFormat } from '../parts/useFormat.js';

const toResolution = ({ note, accountId }) => ({
  action: 'reject',
  note,
  correction: accountId ? { accountId } : null,
});

const HandBack = ({ preview }) => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const sums = [
    ...preview.handBack.map(each => [each.accountName, format.money(each.amount, each.currency)]),
    preview.refund > 0 && [t('refund'), format.money(preview.refund)],
  ].filter(Boolean);

  return (
    sums.length > 0 && (
      <DetailSection title={t('handBack')}>
        {sums.map(([label, value]) => (
          <DetailLine key={label} label={label} value={value} />
        ))}
      </DetailSection>
    )
  );
};

/** Rejects a flagged sale, saying what is handed back, or dismisses what was held. Both need a note. */
export const RejectionSheet = ({ review, onResolve, onClose }) => {
  const { t } = useTranslation('reviews');
  const isPosted = review.state === 'flagged';
  const previewQuery = useQuery(isPosted ? `/sales/${review.refId}/void-preview` : null);
  const title = t(`reject.${review.state}`);

  const renderForm = preview => (
    <ShopForm
      above={
        <>
          <AppText>{t(`rejectMeaning.${review.state}`)}</AppText>
          {preview && <HandBack preview={preview} />}
        </>
      }
      fields={[
        preview?.refund > 0 && { name: 'accountId', component: AccountPicker, required: true },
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
