import { useTranslation } from 'react-i18next';

import { useWrite } from '../../parts/forms/useWrite.js';
import { VoidForm } from '../../parts/sales/VoidForm.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';

/** Voids a sale, after saying what is handed back and from where. */
export const VoidSheet = ({ saleId, onClose }) => {
  const { t } = useTranslation('history');
  const write = useWrite();
  const toast = useToast();

  const save = async body => {
    await write('POST', `/sales/${saleId}/void`, body);
    onClose();
    toast(t('void.done'));
  };

  return (
    <FullSheet title={t('void.title')} onClose={onClose}>
      <VoidForm saleId={saleId} submitLabel={t('void.title')} onSubmit={save} />
    </FullSheet>
  );
};
