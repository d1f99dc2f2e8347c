/** Where the caret stands after the edit that a text input's change event reports. */
export const caretAfter = event => event.target.selectionEnd;

export const moveCaret = (input, position) => input.setSelectionRange(position, position);

/** The props by which typing replaces an input's text. */
export const selectingOnFocus = () => ({ selectTextOnFocus: true });
