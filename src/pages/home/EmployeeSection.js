import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { disableBiometrics, enableBiometrics, signOut } from '../../actions/session.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { LanguageToggle } from '../../parts/wording/LanguageToggle.js';
import {
  selectBiometricsEnrolled,
  selectBiometricsOn,
  selectEmployee,
} from '../../selectors/session.js';
import { selectIsOnline, selectPendingCount } from '../../selectors/sync.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { SwitchField } from '../../widgets/fields/SwitchField.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { StatusTag } from '../../widgets/StatusTag.js';

/** Who is signed in, with their language, biometric unlock and sign-out. */
export const EmployeeSection = () => {
  const { t } = useTranslation('access');
  const attempt = useAttempt();
  const confirm = useConfirm();
  const employee = useSelector(selectEmployee);
  const isEnrolled = useSelector(selectBiometricsEnrolled);
  const isUnlockOn = useSelector(selectBiometricsOn);
  const pending = useSelector(selectPendingCount);
  const isOnline = useSelector(selectIsOnline);

  const leave = async () => {
    const warnings = [
      pending > 0 && t('signOutPending', { pending }),
      !isOnline && t('signOutOffline'),
    ];
    const question = {
      title: t(pending > 0 ? 'signOutQuestion' : 'signOutOfflineQuestion'),
      text: warnings.filter(Boolean).join('\n'),
      confirmLabel: t('signOut'),
    };
    if (!question.text || (await confirm(question))) await attempt(signOut());
  };

  return (
    <DetailSection
      title={employee.name}
      aside={<StatusTag label={t(`common:roles.${employee.role}`)} />}
    >
      {(isEnrolled || isUnlockOn) && (
        <SwitchField
          label={t('biometricUnlock')}
          value={isUnlockOn}
          onChange={isOn => attempt(isOn ? enableBiometrics() : disableBiometrics())}
        />
      )}
      <LanguageToggle />
      <ActionButton variant="text" icon="power" label={t('signOut')} onPress={leave} />
    </DetailSection>
  );
};
