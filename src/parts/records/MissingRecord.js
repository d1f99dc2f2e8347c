import { useTranslation } from 'react-i18next';

import { PageFrame } from '../../widgets/PageFrame.js';
import { StateMessage } from '../../widgets/StateMessage.js';

/** Fills a page whose record was deleted while it was open. */
export const MissingRecord = () => {
  const { t } = useTranslation('errors');
  return (
    <PageFrame>
      <StateMessage icon="delete-outline" text={t('codes.not_found')} />
    </PageFrame>
  );
};
