import { useEffect, useLayoutEffect, useState } from 'react';
import { Animated, Keyboard, Modal, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const SLIDE_MS = 220;

// On iOS a Modal that closes as another opens or closes is left on screen, empty, and blocks every
// touch. Sheets nest, replace each other and vanish on a sign-out, so there they are plain views.
const IosWindow = ({ label, slides, onRequestClose, children }) => {
  const { height } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(slides ? height : 0));

  // The keyboard of the page below would stay up, over this window.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: SLIDE_MS, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <FullWindowOverlay>
      <Animated.View
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={[styles.fill, { transform: [{ translateY }] }]}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
};

const ModalWindow = ({ label, slides, onRequestClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType={slides ? 'slide' : 'none'}
    aria-label={label}
    onRequestClose={onRequestClose}
  >
    {children}
  </Modal>
);

/** A transparent window above everything that is open, while it is mounted. */
export const TopWindow = Platform.OS === 'ios' ? IosWindow : ModalWindow;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
