/** Whether any text field has the keyboard's focus. */
export const isTextFocused = () => document.activeElement instanceof HTMLInputElement;
