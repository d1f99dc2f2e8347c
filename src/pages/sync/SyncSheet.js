import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { syncNow } from '../../actions/sync.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectSyncBusy, selectLastSyncAt, selectObstacle } from '../../selectors/sync.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { Glyph } from '../../widgets/Glyph.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { ServerLink } from '../access/ServerLink.js';
import { useSyncSummary } from './useSyncSummary.js';

const Figure = ({ label, value }) => (
  <View style={styles.figure}>
    <AppText tone="dim">{label}</AppText>
    <AppText tone="white" bold>
      {value}
    </AppText>
  </View>
);

/** What waits to be sent, when sync last succeeded, and "Sync now". */
export const SyncSheet = ({ onClose }) => {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const format = useFormat();
  const errorText = useErrorText();
  const { openScreen } = useScreens();
  const { status, icon, pendingCount, problem } = useSyncSummary();
  const isSyncing = useSelector(selectSyncBusy);
  const lastSyncAt = useSelector(selectLastSyncAt);
  const obstacle = useSelector(selectObstacle);

  const showPending = () => {
    onClose();
    openScreen('Pending');
  };

  return (
    <FullSheet dark title={t('title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <View style={styles.state}>
          <Glyph name={icon} size={72} color={PALETTE.accentOnCharcoal} />
          <AppText size="title" tone="white" bold align="center">
            {t(`headline.${status}`)}
          </AppText>
          <AppText tone="dim" align="center">
            {status === 'troubled' && problem
              ? errorText({ code: problem })
              : t(`advice.${status}`)}
          </AppText>
        </View>
        {obstacle && <NoticeBanner tone="accent" text={t(`obstacles.${obstacle}`)} />}
        <View>
          <Figure label={t('waiting')} value={format.qty(pendingCount)} />
          <Figure
            label={t('lastSuccess')}
            value={lastSyncAt ? format.dateTime(lastSyncAt) : t('never')}
          />
        </View>
        {pendingCount > 0 && (
          <ActionButton variant="light" label={t('showPending')} onPress={showPending} />
        )}
        {status === 'offline' && <ServerLink variant="light" label={t('access:serverMoved')} />}
        <ActionButton
          icon="sync"
          label={t('syncNow')}
          busy={isSyncing}
          onPress={() => dispatch(syncNow())}
        />
      </ScrollView>
    </FullSheet>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: PALETTE.secondary,
  },
});
