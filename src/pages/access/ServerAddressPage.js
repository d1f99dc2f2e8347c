import { useTranslation } from 'react-i18next';

import { EntryCard } from './EntryCard.js';
import { ServerAddressForm } from './ServerAddressForm.js';

/** First use: which server the shop is on. */
export const ServerAddressPage = () => {
  const { t } = useTranslation('access');

  return (
    <EntryCard title={t('welcome')} text={t('serverIntro')}>
      <ServerAddressForm />
    </EntryCard>
  );
};
