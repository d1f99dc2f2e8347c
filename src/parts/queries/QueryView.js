import { useTranslation } from 'react-i18next';

import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { useQueryWords } from './useQueryWords.js';

/** Calls `children(data)` once a `useQuery` has data, and shows its other states until then. */
export const QueryView = ({ query, children }) => {
  const { t } = useTranslation('common');
  const { errorText, staleText } = useQueryWords(query);

  if (query.data) {
    return (
      <>
        {staleText ? <NoticeBanner icon="history" text={staleText} /> : null}
        {children(query.data)}
      </>
    );
  }
  if (!errorText) return <BusyIndicator fill />;

  const retry = { label: t('retry'), onPress: query.reload };
  return <StateMessage icon="cloud-alert-outline" text={errorText} action={retry} />;
};
