import { StyleSheet, View } from 'react-native';

import { SPACE } from '../globalStyles/metrics.js';
import { AppText } from './AppText.js';
import { Glyph } from './Glyph.js';
import { Tappable } from './Tappable.js';

/** A label with its `value` on the right, and optionally a `note` below and children beside it. */
export const DetailLine = ({ label, value, note, tone = 'heading', strong, onPress, children }) => {
  const content = (
    <>
      <View style={styles.words}>
        <View style={styles.pair}>
          <AppText tone={strong ? 'heading' : 'plain'} bold={strong} style={styles.label}>
            {label}
          </AppText>
          <View style={styles.value}>
            <AppText tone={tone} bold={strong} align="right" style={styles.label}>
              {value}
            </AppText>
            {children ? <View>{children}</View> : null}
          </View>
        </View>
        {note ? (
          <AppText size="small" tone="secondary">
            {note}
          </AppText>
        ) : null}
      </View>
      {onPress && <Glyph name="chevron-right" size={20} />}
    </>
  );

  return onPress ? (
    <Tappable
      label={[label, value, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.line}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flex: 1 },
  // A value too long to share the line drops below its label rather than being squeezed.
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  label: { flexShrink: 1 },
  value: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
});
