import { useIsFocused } from '@react-navigation/native';
import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE, TOUCH_SIZE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../AppText.js';
import { Glyph } from '../Glyph.js';
import { Tappable } from '../Tappable.js';
import { LayerContext } from './OverlayLayer.js';
import { OverlayActionsContext, OverlayStateContext } from './OverlayProvider.js';

const ToastInView = () => {
  const { toast, topLayer } = useContext(OverlayStateContext);
  const { hideToast } = useContext(OverlayActionsContext);
  const layer = useContext(LayerContext);
  const isFocused = useIsFocused();
  if (!toast || !isFocused || layer !== topLayer) return null;

  const { text, tone, action } = toast;
  const act = () => {
    hideToast();
    action.onPress();
  };

  return (
    <View aria-live="polite" style={[styles.toast, tone === 'bad' && styles.bad]}>
      <View style={styles.message}>
        {tone === 'bad' && <Glyph name="alert-circle-outline" size={20} color={PALETTE.white} />}
        <AppText role="alert" size="small" tone="white" style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && (
        <Tappable label={action.label} onPress={act} style={styles.action}>
          <AppText size="small" tone="white" bold style={tone !== 'bad' && styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

/** Draws the toast if its page is the one in view. Only the toast's action takes taps. */
export const ToastOutlet = memo(ToastInView);

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    flexDirection: 'row',
    minHeight: TOUCH_SIZE,
    borderRadius: CORNER_RADIUS,
    backgroundColor: PALETTE.charcoal,
    pointerEvents: 'box-none',
  },
  bad: { backgroundColor: PALETTE.bad },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', maxWidth: '45%', paddingHorizontal: SPACE.md },
  actionLabel: { color: PALETTE.accentOnCharcoal },
});
