import { Share } from 'react-native';

import { copyText } from './clipboard.js';

/** Opens the share sheet, or copies where there is none: 'shared', 'dismissed' or 'copied'. */
export const shareText = async text => {
  try {
    const outcome = await Share.share({ message: text });
    return outcome?.action === Share.dismissedAction ? 'dismissed' : 'shared';
  } catch (error) {
    // A browser reports a closed sheet as an error.
    if (error.name === 'AbortError') return 'dismissed';
    copyText(text);
    return 'copied';
  }
};
