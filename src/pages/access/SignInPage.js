import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signInSchema } from '../../../domain/schemas/access.js';
import { signIn } from '../../actions/session.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { selectLastLogin, selectSessionExpired } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useWaitingWork } from '../sync/useWaitingWork.js';
import { EntryCard } from './EntryCard.js';
import { EntryForm } from './EntryForm.js';
import { ServerLink } from './ServerLink.js';
import { useBiometricUnlock } from './useBiometricUnlock.js';

const ERROR_FIELDS = { wrong_password: 'password' };

const fieldsOf = t =>
  [
    { name: 'login', type: 'code', label: t('login'), autoComplete: 'username' },
    { name: 'password', type: 'password', label: t('password'), autoComplete: 'current-password' },
  ].map(field => ({ ...field, required: true }));

/** Sign-in. With biometric unlock on, the password is asked for only once that has failed. */
export const SignInPage = () => {
  const { t } = useTranslation('access');
  const dispatch = useDispatch();
  const errorText = useErrorText();
  const lastLogin = useSelector(selectLastLogin);
  const hasExpired = useSelector(selectSessionExpired);
  const { isLocked, failure, unlock } = useBiometricUnlock();
  const { pending, names } = useWaitingWork();

  if (isLocked && !failure) {
    return (
      <EntryCard title={t('unlock')} text={t('unlockPrompt')}>
        <BusyIndicator fill />
      </EntryCard>
    );
  }

  const notice = hasExpired ? { code: 'signed_out' } : failure;

  return (
    <EntryCard title={t('signInTitle')} below={!isLocked && <ServerLink />}>
      {notice && <NoticeBanner tone="accent" text={errorText(notice)} />}
      {pending > 0 && (
        <NoticeBanner
          icon="cloud-upload-outline"
          text={t('workWaits', { pending, names: names.join(', ') })}
        />
      )}
      <EntryForm
        fields={fieldsOf(t)}
        initialValues={{ login: lastLogin }}
        schema={signInSchema}
        errorFields={ERROR_FIELDS}
        submitLabel={t('signIn')}
        onSubmit={body => dispatch(signIn(body))}
      />
      {isLocked && (
        <ActionButton
          variant="outlined"
          icon="face-recognition"
          label={t('useBiometrics')}
          onPress={unlock}
        />
      )}
    </EntryCard>
  );
};
