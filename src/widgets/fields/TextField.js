import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { TOUCH_SIZE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { INPUT_TEXT } from '../../globalStyles/typography.js';
import { FieldFrame } from './FieldFrame.js';
import { underlineStyle } from './underlineStyle.js';

/**
 * An underlined input, with an optional `trailing` node. `onSubmit` gets the text, which on a phone
 * can be ahead of `value`, and `onEdit` the raw event of a change. Other props go to the `TextInput`.
 */
export const TextField = ({
  label,
  value,
  onChange,
  onEdit,
  onSubmit,
  onBlur,
  required,
  error,
  hint,
  disabled,
  trailing,
  style,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} required={required} error={error} hint={hint} style={style}>
      <View style={underlineStyle({ isFocused, error })}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={PALETTE.secondary}
          selectionColor={PALETTE.selection}
          cursorColor={PALETTE.accent}
          readOnly={disabled}
          {...inputProps}
          value={value ?? ''}
          onChange={onEdit}
          onChangeText={onChange}
          onSubmitEditing={event => onSubmit?.(event?.nativeEvent?.text ?? value ?? '')}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, disabled && styles.disabled]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: { ...INPUT_TEXT, flex: 1, minWidth: 0, minHeight: TOUCH_SIZE },
  disabled: { color: PALETTE.secondary },
});
