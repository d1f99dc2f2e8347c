import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { INPUT_TEXT, TEXT_SIZES } from '../globalStyles/typography.js';
import { BareInput } from './fields/BareInput.js';
import { Glyph } from './Glyph.js';
import { GlyphButton } from './GlyphButton.js';

const UnderlinedSearch = ({ label, value, onChange, onSubmit, style, ...inputProps }) => {
  const { t } = useTranslation('common');
  const clear = useCallback(() => onChange(''), [onChange]);

  return (
    <View style={[styles.field, style]}>
      <Glyph name="magnify" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
        value={value}
        onChangeText={onChange}
        onSubmit={onSubmit}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <GlyphButton
          icon="close-circle"
          label={t('clearSearch')}
          color={PALETTE.secondary}
          onPress={clear}
        />
      )}
    </View>
  );
};

/** An underlined search input. Enter keeps the focus, so a keyboard scanner can go on scanning. */
export const SearchField = memo(UnderlinedSearch);

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: PALETTE.accent,
  },
  input: {
    ...INPUT_TEXT,
    fontSize: TEXT_SIZES.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
  },
});
