import { Platform } from 'react-native';

/** Where the caret stands after the edit that a text input's change event reports. */
export const caretAfter = event => event.nativeEvent.selection?.end;

export const moveCaret = (input, position) => input.setSelection(position, position);

/**
 * The props by which typing replaces an input's text. iOS obeys `selectTextOnFocus` only in a call
 * of `focus()`, and Android obeys it again when the input changes size, even between two keys.
 */
export const selectingOnFocus = ({ value, onFocus }) => ({
  selectTextOnFocus: Platform.OS === 'ios',
  onFocus: event => {
    event.currentTarget.setSelection(0, value.length);
    onFocus?.(event);
  },
});
