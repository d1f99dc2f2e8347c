import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { INPUT_TEXT } from '../../globalStyles/typography.js';
import { BareInput } from './BareInput.js';
import { FieldFrame } from './FieldFrame.js';
import { underlineStyle } from './underlineStyle.js';

/**
 * An underlined input, with an optional `trailing` node. `onEdit` gets the raw event of a change.
 * Other props go to the `BareInput`.
 */
export const TextField = ({
  label,
  value,
  onChange,
  onEdit,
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
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          {...inputProps}
          value={value ?? ''}
          onChange={onEdit}
          onChangeText={onChange}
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
