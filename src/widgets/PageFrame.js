import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { ToastOutlet } from './overlay/ToastOutlet.js';

/** True below a frame, so that a frame inside it adds no second inset or toast. */
export const InsideFrameContext = createContext(false);

/**
 * The body of a page or sheet: a fixed `header`, content that may `scroll`, and a fixed `footer`
 * that stays above the keyboard and the home bar. Toasts appear just above the footer.
 */
export const PageFrame = ({ header, footer, scroll, white, children }) => {
  const isNested = useContext(InsideFrameContext);
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const bottomInset = isNested || isAboveTabs ? 0 : insets.bottom;

  return (
    <InsideFrameContext value>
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
          {!isNested && <ToastOutlet />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        <View style={[{ height: bottomInset }, footer ? styles.white : null]} />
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
