import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../../actions/session.js';
import { syncNow } from '../../actions/sync.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectFirstLoad, selectSyncProblem } from '../../selectors/sync.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { ProgressTrack } from '../../widgets/ProgressTrack.js';
import { ServerNotice } from '../home/ServerNotice.js';
import { EntryCard } from './EntryCard.js';

const Progress = () => {
  const { t } = useTranslation('access');
  const format = useFormat();
  const { done = 0, total = 0 } = useSelector(selectFirstLoad) ?? {};
  return (
    <>
      <ProgressTrack label={t('loadingShop')} done={done} total={total} />
      {total > 0 && (
        <AppText size="small" tone="secondary" align="center">
          {t('loadedRecords', { done: format.qty(done), total: format.qty(total) })}
        </AppText>
      )}
    </>
  );
};

/** The progress of the phone's first copy of the shop. */
export const FirstLoadPage = () => {
  const { t } = useTranslation('access');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const problem = useSelector(selectSyncProblem);

  return (
    <EntryCard
      title={t('loadingShop')}
      text={t('loadingShopIntro')}
      below={
        <ActionButton variant="text" label={t('signOut')} onPress={() => attempt(signOut())} />
      }
    >
      <Progress />
      {problem && (
        <>
          <ServerNotice />
          <NoticeBanner tone="bad" text={errorText({ code: problem })} />
          <ActionButton label={t('common:retry')} onPress={() => dispatch(syncNow())} />
        </>
      )}
    </EntryCard>
  );
};
