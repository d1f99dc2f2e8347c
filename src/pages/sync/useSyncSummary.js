import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  selectIsOnline,
  selectPendingCount,
  selectSetAsideCount,
  selectSyncProblem,
} from '../../selectors/sync.js';

const ICONS = {
  offline: 'cloud-off-outline',
  troubled: 'cloud-alert-outline',
  sending: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
};

const statusOf = ({ isOnline, isTroubled, pendingCount }) => {
  if (!isOnline) return 'offline';
  if (isTroubled) return 'troubled';
  return pendingCount > 0 ? 'sending' : 'synced';
};

/** The state of sync as one `status`, with its icon and its words ("offline, 3 pending"). */
export const useSyncSummary = () => {
  const { t } = useTranslation('sync');
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingCount);
  const setAsideCount = useSelector(selectSetAsideCount);
  const problem = useSelector(selectSyncProblem);
  // Back online, the last round's lack of a network is no trouble any more.
  const isTroubled = setAsideCount > 0 || (problem !== null && problem !== 'offline');
  const status = statusOf({ isOnline, isTroubled, pendingCount });
  // A version that must be updated is named, as nothing is sent until it is.
  const wording =
    status === 'troubled' ? [`status.${problem}`, 'status.troubled'] : `status.${status}`;
  const text = t(wording, { pending: pendingCount });

  return { status, text, icon: ICONS[status], pendingCount, problem };
};
