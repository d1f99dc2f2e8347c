import { useTranslation } from 'react-i18next';

import { StatusTag } from './StatusTag.js';

/** Marks what is saved on this phone and not yet at the server. */
export const PendingTag = ({ style }) => {
  const { t } = useTranslation('common');
  return <StatusTag label={t('pending')} tone="accent" icon="clock-outline" style={style} />;
};
