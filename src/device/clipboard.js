import Clipboard from '@react-native-clipboard/clipboard';

/** Puts text on the clipboard. */
export const copyText = text => Clipboard.setString(text);
