import { useTranslation } from 'react-i18next';

import { declineBiometrics, enableBiometrics } from '../../actions/session.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { EntryCard } from './EntryCard.js';

/** Offered once, after an employee's first sign-in on a phone that has a face or fingerprint. */
export const BiometricOfferPage = () => {
  const { t } = useTranslation('access');
  const attempt = useAttempt();

  return (
    <EntryCard title={t('offerTitle')} text={t('offerText')}>
      <ActionButton
        icon="face-recognition"
        label={t('turnOn')}
        onPress={() => attempt(enableBiometrics())}
      />
      <ActionButton
        variant="outlined"
        label={t('notNow')}
        onPress={() => attempt(declineBiometrics())}
      />
    </EntryCard>
  );
};
