import { useTranslation } from 'react-i18next';

import { FullSheet } from '../../widgets/FullSheet.js';
import { useCountedQuestion } from '../counts/useCountedQuestion.js';
import { ShopForm } from '../parts/ShopForm.js';

/** Cancels a transfer whose goods were `counted` at their source since, after asking where they were. */
export const CancellationSheet = ({ counted, onCancel, onClose }) => {
  const { t } = useTranslation('stock');
  const countedQuestion = useCountedQuestion();

  return (
    <FullSheet title={t('transfers.cancel')} onClose={onClose}>
      <ShopForm
        fields={[countedQuestion(counted)]}
        submitLabel={t('transfers.cancel')}
        onSubmit={onCancel}
      />
    </FullSheet>
  );
};
