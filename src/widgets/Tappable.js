import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_SIZE } from '../globalStyles/metrics.js';

// In a browser, pressing a button would take the focus from an input or a keyboard scanner.
const keepFocus = event => event.preventDefault();

/** The base of every control: thumb-sized, labelled, and visibly pressed or disabled. */
export const Tappable = ({
  label,
  role = 'button',
  disabled,
  keepsFocus,
  style,
  pressedStyle,
  ...rest
}) => (
  <Pressable
    {...rest}
    onMouseDown={keepsFocus ? keepFocus : undefined}
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && (pressedStyle ?? styles.pressed),
      disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
