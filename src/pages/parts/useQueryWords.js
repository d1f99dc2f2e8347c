import { useTranslation } from 'react-i18next';

import { useErrorText } from './useErrorText.js';
import { useFormat } from './useFormat.js';

/** What to tell the user about a query: why it failed, and how old its copy is. */
export const useQueryWords = ({ error, cachedAt }) => {
  const { t } = useTranslation('common');
  const errorText = useErrorText();
  const format = useFormat();
  return {
    errorText: error ? errorText(error) : null,
    staleText: cachedAt ? t('asOf', { time: format.dateTime(cachedAt) }) : null,
  };
};
