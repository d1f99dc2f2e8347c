import { useTranslation } from 'react-i18next';

import { useErrorText } from '../wording/useErrorText.js';

/** `useErrorText` for asking and answering, with the words for a PIN and for having no server. */
export const useApprovalErrorText = () => {
  const { t } = useTranslation('approvals');
  const errorText = useErrorText();
  return error =>
    t(`errors.${error.code}`, { left: error.details?.triesLeft, defaultValue: '' }) ||
    errorText(error);
};
