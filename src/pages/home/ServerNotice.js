import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { selectObstacle } from '../../selectors/sync.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

const ASK_EVERY_MS = 60_000;

// Not `useQuery`: a damaged server fails the sync, and that would show the last "all is well".
const useBackupStatus = () => {
  const { client } = useServices();
  const isOwner = useSelector(selectIsOwner);
  const [backup, setBackup] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (!isOwner) return undefined;
      const ask = async () => {
        try {
          setBackup((await client.request('GET', '/status')).backup);
        } catch (error) {
          if (error.details?.serverError?.code === 'internal') setBackup({ problem: 'unreadable' });
        }
      };
      ask();
      const timer = setInterval(ask, ASK_EVERY_MS);
      return () => clearInterval(timer);
    }, [client, isOwner])
  );

  return backup;
};

/**
 * Says what keeps this phone from the server. It tells the owner of damage, a nearly full disk or
 * missing backups, since nobody reads the log.
 */
export const ServerNotice = () => {
  const { t } = useTranslation('server');
  const format = useFormat();
  const { problem, lastGoodAt } = useBackupStatus() ?? {};
  const obstacle = useSelector(selectObstacle);
  if (obstacle) return <NoticeBanner tone="accent" text={t(`sync:obstacles.${obstacle}`)} />;
  if (!problem) return null;

  const sentences = [
    // A newer server may know of problems that this app does not.
    t(`problems.${problem}`, { defaultValue: t('problems.failed') }),
    lastGoodAt && t('lastGood', { time: format.dateTime(lastGoodAt) }),
    lastGoodAt === null && t('noneYet'),
  ];
  return <NoticeBanner tone="bad" text={sentences.filter(Boolean).join(' ')} />;
};
