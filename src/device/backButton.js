import { BackHandler } from 'react-native';

export const backButton = {
  /** Gives Android's Back to `onPress` in place of navigation. Returns an unsubscribe. */
  take: onPress => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};

/** On a phone, the navigators and sheets hear Back by themselves. */
export const BackButtonBridge = () => null;
