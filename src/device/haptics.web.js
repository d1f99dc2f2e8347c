import { Vibration } from 'react-native';

/** What the hand feels when a scan finds its goods, and when it does not. */
export const haptics = {
  hit: () => Vibration.vibrate(30),
  miss: () => Vibration.vibrate([80, 60, 80]),
};
