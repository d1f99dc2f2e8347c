import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// iOS also announces a keyboard of little or no height, for a scanner or a field that wants none.
const LOWEST_KEYBOARD = 120;

/** Whether an on-screen keyboard is taking up the screen. */
export const useKeyboardShown = () => {
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setIsShown(event.endCoordinates.height >= LOWEST_KEYBOARD)
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isShown;
};
