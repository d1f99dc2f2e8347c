/** Where the caret stands after the edit that a text input's change event reports. */
export const caretAfter = event => event.target.selectionEnd;

export const moveCaret = (input, position) => input.setSelectionRange(position, position);

/**
 * The props by which typing replaces an input's text. `selectTextOnFocus` selects on a timer, by
 * when a first key may have come, which the second would then replace.
 */
export const selectingOnFocus = ({ onFocus }) => ({
  onFocus: event => {
    const input = event.target;
    input.select();
    // The tap that gave the focus may yet place a caret.
    const again = setTimeout(() => input === document.activeElement && input.select());
    input.oninput = () => clearTimeout(again);
    onFocus?.(event);
  },
});
