import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery.js';
import { useScreens } from '../../hooks/useScreens.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

/** Stays on the owner's Home from a restore until they have seen what came back. */
export const RestoreNotice = () => {
  const { t } = useTranslation('restore');
  const { openScreen } = useScreens();
  const { data } = useQuery('/restore');
  if (!data?.restore) return null;

  return (
    <NoticeBanner
      tone="bad"
      icon="backup-restore"
      text={t('notice')}
      onPress={() => openScreen('Restore')}
    />
  );
};
