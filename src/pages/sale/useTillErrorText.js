import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../parts/useErrorText.js';

/** `useErrorText`, with the refusals that only the till makes. */
export const useTillErrorText = () => {
  const { t } = useTranslation('sale');
  const errorText = useErrorText();

  return useCallback(
    error => {
      const { code, details } = error;
      if (code === 'invalid' && details?.field === 'accountId') return t('common:noAccounts');
      const cause = (code === 'invalid' && details?.reason) || code;
      return t(`refusal.${cause}`, { replace: details, defaultValue: '' }) || errorText(error);
    },
    [t, errorText]
  );
};
