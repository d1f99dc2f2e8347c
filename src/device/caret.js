/** Where the caret stands after the edit that a text input's change event reports. */
export const caretAfter = event => event.nativeEvent.selection?.end;

export const moveCaret = (input, position) => input.setSelection(position, position);
