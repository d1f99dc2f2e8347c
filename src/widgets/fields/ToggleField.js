import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { SegmentedToggle } from '../SegmentedToggle.js';
import { FieldFrame } from './FieldFrame.js';

/** A segmented toggle under a field's label. */
export const ToggleField = ({ options, value, onChange, disabled, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <SegmentedToggle
      label={frameProps.label}
      options={disabled ? options.map(option => ({ ...option, disabled })) : options}
      value={value}
      onChange={onChange}
      style={styles.toggle}
    />
  </FieldFrame>
);

const styles = StyleSheet.create({
  toggle: { marginTop: SPACE.xs },
});
