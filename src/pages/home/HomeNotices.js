import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useScreens } from '../../hooks/useScreens.js';
import { selectIsOwner } from '../../selectors/session.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { RestoreNotice } from '../restore/RestoreNotice.js';
import { useNeedsSetup } from '../setup/useNeedsSetup.js';
import { useSyncSummary } from '../sync/useSyncSummary.js';
import { CostWarnings } from './CostWarnings.js';
import { HandOvers } from './HandOvers.js';
import { ServerNotice } from './ServerNotice.js';

/** Banners for the server's problems, a restore, unsent work, reviews, low prices, and a shop that cannot sell yet. */
export const HomeNotices = ({ reviewCount }) => {
  const { t } = useTranslation('home');
  const { canOpen, openScreen } = useScreens();
  const isOwner = useSelector(selectIsOwner);
  const sync = useSyncSummary();
  const needsSetup = useNeedsSetup();

  const notices = [
    sync.status !== 'synced' && { route: 'Pending', icon: sync.icon, text: sync.text },
    reviewCount > 0 && { route: 'Reviews', text: t('toReview', { waiting: reviewCount }) },
    needsSetup &&
      canOpen('Setup') && {
        route: 'Setup',
        icon: 'cog-outline',
        text: t('setup:firstSteps', { context: needsSetup }),
      },
  ];

  return (
    <>
      <ServerNotice />
      {isOwner && <RestoreNotice />}
      {notices.filter(Boolean).map(({ route, ...notice }) => (
        <NoticeBanner key={route} tone="accent" {...notice} onPress={() => openScreen(route)} />
      ))}
      {isOwner && <HandOvers />}
      {isOwner && <CostWarnings />}
    </>
  );
};
