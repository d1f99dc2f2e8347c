import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';

/** `useErrorText`, with the refusals that only the till makes. */
export const useTillErrorText = () => {
  const { t } = useTranslation('sale');
  const errorText = useErrorText();
  const { shop } = useServices();

  return useCallback(
    error => {
      const { code, details } = error;
      if (code === 'invalid' && details?.field === 'accountId') return t('common:noAccounts');
      if (details?.numberProblem) return t(`common:numberProblem.${details.numberProblem}`);
      const holder = details?.reservedBy && shop.get('employee', details.reservedBy);
      if (holder) return t('catalogue:heldBy', { code: details.code, name: holder.name });
      const cause = details?.reason ?? code;
      return t(`refusal.${cause}`, { replace: details, defaultValue: '' }) || errorText(error);
    },
    [t, errorText, shop]
  );
};

/** `missText(miss)` says what was scanned, and why it is not in the cart. */
export const useMissText = () => {
  const { t } = useTranslation('sale');
  const errorText = useTillErrorText();

  return miss =>
    miss.code === 'serial_needed'
      ? t('serial.scanIt', { name: miss.name })
      : [!miss.details.code && miss.name, errorText(miss)].filter(Boolean).join(': ');
};
