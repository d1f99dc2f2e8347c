import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_MAX_WIDTH, SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { ActionButton } from '../ActionButton.js';
import { AppText } from '../AppText.js';
import { ButtonRow } from '../ButtonRow.js';
import { DoubleTapGuard } from '../DoubleTapGuard.js';

/** The charcoal question at the bottom of the screen. Raise it with `useConfirm`. */
export const ConfirmBar = ({ title, text, confirmLabel, cancelLabel, isNews, answer }) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      answer(false);
      return true;
    });
    return () => subscription.remove();
  }, [answer]);

  return (
    <View style={styles.overlay}>
      <DoubleTapGuard changedBy={title} style={styles.fill}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => answer(false)} style={styles.fill} />
        <View
          role="alertdialog"
          aria-modal
          aria-live="assertive"
          aria-label={title}
          style={[styles.bar, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <ScrollView contentContainerStyle={styles.words}>
            <AppText role="heading" size="heading" tone="white" bold>
              {title}
            </AppText>
            {text ? <AppText tone="dim">{text}</AppText> : null}
          </ScrollView>
          <ButtonRow>
            {!isNews && (
              <ActionButton
                variant="light"
                label={cancelLabel ?? t('cancel')}
                onPress={() => answer(false)}
              />
            )}
            <ActionButton label={confirmLabel ?? t('confirm')} onPress={() => answer(true)} />
          </ButtonRow>
        </View>
      </DoubleTapGuard>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: PALETTE.scrim },
  fill: { flex: 1 },
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SHEET_MAX_WIDTH,
    maxHeight: '80%',
    gap: SPACE.lg,
    padding: SPACE.lg,
    backgroundColor: PALETTE.charcoal,
  },
  words: { gap: SPACE.sm },
});
