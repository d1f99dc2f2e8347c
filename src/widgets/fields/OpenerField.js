import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText.js';
import { Glyph } from '../Glyph.js';
import { Tappable } from '../Tappable.js';
import { FieldFrame } from './FieldFrame.js';
import { underlineStyle } from './underlineStyle.js';

/** A field that is tapped to choose its value elsewhere. It is spoken as "label: text". */
export const OpenerField = ({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  disabled,
  ...frameProps
}) => {
  const { t } = useTranslation('common');
  const shown = text ?? placeholder ?? t('choose');

  return (
    <FieldFrame label={label} {...frameProps}>
      <Tappable
        label={`${label}: ${shown}`}
        aria-disabled={disabled}
        onPress={disabled ? undefined : onPress}
        style={underlineStyle({ error: frameProps.error })}
      >
        <AppText
          size="heading"
          tone={text && !disabled ? 'heading' : 'secondary'}
          numberOfLines={2}
          style={styles.text}
        >
          {shown}
        </AppText>
        {!disabled && <Glyph name={icon} />}
      </Tappable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});
