import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../../widgets/AppText.js';
import { CountMark } from '../../widgets/CountMark.js';
import { Glyph } from '../../widgets/Glyph.js';
import { Tappable } from '../../widgets/Tappable.js';
import { SyncSheet } from './SyncSheet.js';
import { useSyncSummary } from './useSyncSummary.js';

/** The header's sync state. A tap opens the details. */
export const SyncIndicator = () => {
  const { t } = useTranslation('sync');
  const { status, text, icon, pendingCount } = useSyncSummary();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Tappable
        label={t('indicator', { state: text })}
        onPress={() => setIsOpen(true)}
        style={styles.indicator}
      >
        {status === 'offline' && (
          <AppText size="small" tone="accent">
            {t('offline')}
          </AppText>
        )}
        <Glyph name={icon} color={status === 'synced' ? PALETTE.good : PALETTE.accent} />
        <CountMark count={pendingCount} />
      </Tappable>
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
});
