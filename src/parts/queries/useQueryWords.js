import { useTranslation } from 'react-i18next';

import { useErrorText } from '../wording/useErrorText.js';
import { useFormat } from '../wording/useFormat.js';

/** What to tell the user about a query: why it failed, how old its copy is, or what it lacks. */
export const useQueryWords = ({ error, cachedAt, onlySince }) => {
  const { t } = useTranslation('common');
  const errorText = useErrorText();
  const format = useFormat();
  const lackText = onlySince ? t('onlySince', { time: format.dateTime(onlySince) }) : null;
  return {
    errorText: error ? errorText(error) : null,
    staleText: cachedAt ? t('asOf', { time: format.dateTime(cachedAt) }) : lackText,
  };
};
