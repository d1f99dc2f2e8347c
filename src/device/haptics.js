import HapticFeedback from 'react-native-haptic-feedback';

const OPTIONS = { enableVibrateFallback: true };

/** What the hand feels when a scan finds its goods, and when it does not. */
export const haptics = {
  hit: () => HapticFeedback.trigger('impactMedium', OPTIONS),
  miss: () => HapticFeedback.trigger('notificationError', OPTIONS),
};
