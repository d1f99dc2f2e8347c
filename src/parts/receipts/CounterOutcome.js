import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../../widgets/AppText.js';
import { Glyph } from '../../widgets/Glyph.js';

/** Above a new receipt: that it is saved, and in large type the `amount` to count out. */
export const CounterOutcome = ({ title, caption, amount }) => (
  <View style={styles.outcome}>
    <Glyph name="check-circle" size={40} color={PALETTE.good} />
    <AppText role="heading" size="heading" tone="good" bold align="center">
      {title}
    </AppText>
    {caption ? <AppText align="center">{caption}</AppText> : null}
    {amount ? (
      <AppText size="total" tone="heading" bold align="center">
        {amount}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: SPACE.xs },
});
