import { StyleSheet, Switch, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../AppText.js';
import { Tappable } from '../Tappable.js';
import { FieldFrame } from './FieldFrame.js';

const TRACK_COLORS = { true: PALETTE.accent, false: PALETTE.underline };

/** On or off. The whole row is the control; the switch only shows its state. */
export const SwitchField = ({ label, value, onChange, disabled, error, hint, style }) => (
  <FieldFrame error={error} hint={hint} style={style}>
    <Tappable
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText tone="heading" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden style={styles.inert}>
        <Switch
          value={Boolean(value)}
          trackColor={TRACK_COLORS}
          thumbColor={PALETTE.white}
          activeThumbColor={PALETTE.white}
        />
      </View>
    </Tappable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
