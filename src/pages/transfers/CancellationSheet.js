import { useTranslation } from 'react-i18next';

import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useCountedQuestion } from '../../parts/sales/useCountedQuestion.js';
import { FullSheet } from '../../widgets/FullSheet.js';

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
