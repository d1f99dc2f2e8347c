import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { unlockWithBiometrics } from '../../actions/session.js';
import { selectSessionPhase } from '../../selectors/session.js';

/** Asks for the face or fingerprint as soon as the app is locked, and again on `unlock()`. */
export const useBiometricUnlock = () => {
  const { t } = useTranslation('access');
  const dispatch = useDispatch();
  const isLocked = useSelector(selectSessionPhase) === 'locked';
  const [failure, setFailure] = useState(null);

  const unlock = () =>
    dispatch(unlockWithBiometrics(t('unlockPrompt'), t('usePassword'))).catch(setFailure);
  const unlockAtOnce = useEffectEvent(unlock);

  useEffect(() => {
    if (isLocked) unlockAtOnce();
  }, [isLocked]);

  return { isLocked, failure, unlock };
};
