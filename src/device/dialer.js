import { Linking } from 'react-native';

import { copyText } from './clipboard.js';

/** Opens the dialer on an E.164 number, or copies it where there is none: 'dialed' or 'copied'. */
export const callNumber = async phone => {
  try {
    await Linking.openURL(`tel:${phone}`);
    return 'dialed';
  } catch {
    copyText(phone);
    return 'copied';
  }
};
