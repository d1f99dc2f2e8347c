import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { ActionButton } from '../widgets/ActionButton.js';
import { AppText } from '../widgets/AppText.js';
import { ButtonRow } from '../widgets/ButtonRow.js';
import { TopWindow } from '../widgets/overlay/TopWindow.js';

/** The frame for a calendar on the platforms whose own has no dialog: iOS and the browser. */
export const DateDialog = ({ label, canConfirm = true, onConfirm, onDismiss, children }) => {
  const { t } = useTranslation('common');
  return (
    <TopWindow label={label} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <View style={styles.card}>
          <AppText size="heading" tone="heading" bold role="heading">
            {label}
          </AppText>
          {children}
          <ButtonRow>
            <ActionButton variant="outlined" label={t('cancel')} onPress={onDismiss} />
            <ActionButton label={t('choose')} disabled={!canConfirm} onPress={onConfirm} />
          </ButtonRow>
        </View>
      </View>
    </TopWindow>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: SPACE.md, backgroundColor: PALETTE.scrim },
  card: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: PALETTE.white,
  },
});
