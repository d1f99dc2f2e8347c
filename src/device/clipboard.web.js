import { Clipboard } from 'react-native';

/** Puts text on the clipboard. Unlike `navigator.clipboard`, this works over plain HTTP too. */
export const copyText = text => Clipboard.setString(text);
