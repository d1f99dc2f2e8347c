import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { archivedWithCode } from './archivedRecords.js';

// Each hook gives a field's `question` for the form of `record`, which is absent for a new one.

const comparable = name => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** Asks before a record takes the name of another of its type, whatever its case and spaces. */
export const useSameNameQuestion = (type, record) => {
  const { t } = useTranslation('shelves');
  const { shop } = useServices();

  return name => {
    const key = comparable(name);
    if (record && comparable(record.name) === key) return null;
    const namesakes = shop.all(type).filter(other => comparable(other.name) === key);
    const namesake = namesakes.find(({ active }) => active) ?? namesakes[0];
    if (!namesake) return null;
    return {
      title: t(namesake.active ? 'sameName.exists' : 'sameName.archived', { name: namesake.name }),
      text: t(namesake.active ? 'sameName.confusing' : 'sameName.restorable'),
      confirmLabel: t('saveAnyway'),
      cancelLabel: t('common:back'),
    };
  };
};

/** Asks before a product takes the barcode of an archived one, which could then not be restored. */
export const useArchivedBarcodeQuestion = product => {
  const { t } = useTranslation('shelves');
  const { shop } = useServices();

  return barcode => {
    const [holder] = barcode && barcode !== product?.barcode ? archivedWithCode(shop, barcode) : [];
    if (!holder) return null;
    return {
      title: t('archive.hasCode', { name: holder.name }),
      text: t('archive.blocksRestore'),
      confirmLabel: t('saveAnyway'),
      cancelLabel: t('common:back'),
    };
  };
};
