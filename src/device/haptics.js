import HapticFeedback from 'react-native-haptic-feedback';

// A till's phone is often on silent, and a miss that nobody feels is goods that nobody pays for.
const OPTIONS = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };

/** What the hand feels when a scan finds its goods, and when it does not. */
export const haptics = {
  hit: () => HapticFeedback.trigger('impactMedium', OPTIONS),
  miss: () => HapticFeedback.trigger('notificationError', OPTIONS),
};
