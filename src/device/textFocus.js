// eslint-disable-next-line no-restricted-syntax
import { TextInput } from 'react-native';

/** Whether any text field has the keyboard's focus. */
export const isTextFocused = () => Boolean(TextInput.State.currentlyFocusedInput());
