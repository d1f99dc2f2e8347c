import { useTranslation } from 'react-i18next';

import { resolutionSchema } from '../../../domain/schemas/reviews.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { VoidForm } from '../../parts/sales/VoidForm.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';

const asRejection = ({ reason, accountId, ...voiding }) => ({
  ...voiding,
  action: 'reject',
  note: reason,
  correction: accountId ? { accountId } : null,
});

/** Rejects a flagged sale, saying what is handed back, or dismisses what was held. Both need a note. */
export const RejectionSheet = ({ review, onResolve, onClose }) => {
  const { t } = useTranslation('reviews');
  const title = t(`reject.${review.state}`);

  return (
    <FullSheet title={title} onClose={onClose}>
      {review.state === 'flagged' ? (
        <VoidForm
          saleId={review.refId}
          submitLabel={title}
          onSubmit={body => onResolve(asRejection(body))}
        />
      ) : (
        <ShopForm
          above={<AppText>{t('dismissMeaning')}</AppText>}
          fields={[{ name: 'note', label: t('reason'), required: true }]}
          toBody={({ note }) => ({ action: 'reject', note })}
          schema={resolutionSchema}
          submitLabel={title}
          onSubmit={onResolve}
        />
      )}
    </FullSheet>
  );
};
