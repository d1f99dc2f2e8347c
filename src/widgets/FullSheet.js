import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useCallback, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_BAR_HEIGHT, SHEET_MAX_WIDTH, SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';
import { GlyphButton } from './GlyphButton.js';
import { OverlayLayer } from './overlay/OverlayLayer.js';
import { OverlayStateContext } from './overlay/OverlayProvider.js';
import { TopWindow } from './overlay/TopWindow.js';
import { SheetGuardContext } from './overlay/useLeaveGuard.js';
import { InsideFrameContext, PageFrame } from './PageFrame.js';

// A sheet measures its own safe area as it opens, when it is still below the screen and far from
// the status bar. So the top inset is that of the page, handed down to sheets within sheets.
const TopInsetContext = createContext(null);

/**
 * A full-screen charcoal sheet that slides up when it is mounted. Its body is a `PageFrame` and takes
 * that frame's props; with `dark`, the children stand on the charcoal itself.
 */
export const FullSheet = ({ title, onClose, dark, children, ...frameProps }) => {
  const { t } = useTranslation('common');
  const { question } = useContext(OverlayStateContext);
  const guard = useRef(null);
  const insets = useSafeAreaInsets();
  const topInset = useContext(TopInsetContext) ?? insets.top;

  const setGuard = useCallback(mayLeave => {
    guard.current = mayLeave;
    return () => {
      guard.current = null;
    };
  }, []);

  const close = () => {
    if (question) question.answer(false);
    else if (guard.current) guard.current().then(mayLeave => mayLeave && onClose());
    else onClose();
  };

  return (
    <TopWindow slides label={title} onRequestClose={close}>
      <StatusBar barStyle="light-content" />
      <OverlayLayer>
        <SafeAreaView
          edges={dark ? ['bottom'] : []}
          style={[styles.sheet, { paddingTop: topInset }]}
        >
          <View style={styles.titleBar}>
            <AppText role="heading" size="heading" tone="white" bold style={styles.title}>
              {title}
            </AppText>
            <GlyphButton icon="close" label={t('close')} color={PALETTE.white} onPress={close} />
          </View>
          <TopInsetContext value={topInset}>
            <SheetGuardContext value={setGuard}>
              <InsideFrameContext value={null}>
                <BottomTabBarHeightContext value={undefined}>
                  {dark ? (
                    children
                  ) : (
                    <View style={styles.body}>
                      <PageFrame {...frameProps}>{children}</PageFrame>
                    </View>
                  )}
                </BottomTabBarHeightContext>
              </InsideFrameContext>
            </SheetGuardContext>
          </TopInsetContext>
        </SafeAreaView>
      </OverlayLayer>
    </TopWindow>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SHEET_MAX_WIDTH,
    backgroundColor: PALETTE.charcoal,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_BAR_HEIGHT,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1, paddingVertical: SPACE.xs },
  body: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: SPACE.sm,
    borderTopRightRadius: SPACE.sm,
  },
});
