import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { ToastOutlet } from './overlay/ToastOutlet.js';

/** Below a frame: how an inner frame says that it is there. It draws the toast, and adds no inset. */
export const InsideFrameContext = createContext(null);

/**
 * The body of a page or sheet: a fixed `header`, content that may `scroll`, and a fixed `footer`
 * that stays above the keyboard and the home bar. Toasts appear just above the footer. A footer that
 * comes and goes is quicker hidden than left out.
 */
export const PageFrame = ({ header, footer, isFooterHidden, scroll, white, children }) => {
  const tellOuterFrame = useContext(InsideFrameContext);
  const [hasInnerFrame, setHasInnerFrame] = useState(false);
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const bottomInset = tellOuterFrame || isAboveTabs ? 0 : insets.bottom;

  useLayoutEffect(() => {
    tellOuterFrame?.(true);
    return () => tellOuterFrame?.(false);
  }, [tellOuterFrame]);

  return (
    <InsideFrameContext value={setHasInnerFrame}>
      <View style={[styles.frame, white && styles.white]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        <View style={styles.body}>
          {scroll ? (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!hasInnerFrame && <ToastOutlet />}
        </View>
        {footer ? <View style={isFooterHidden ? styles.gone : styles.footer}>{footer}</View> : null}
        {bottomInset > 0 && <View style={[{ height: bottomInset }, footer && styles.white]} />}
      </View>
    </InsideFrameContext>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: PALETTE.ground },
  white: { backgroundColor: PALETTE.white },
  header: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: PALETTE.white,
  },
  body: { flex: 1 },
  gone: { display: 'none' },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: PALETTE.white,
    borderTopWidth: 1,
    borderColor: PALETTE.hairline,
  },
});
