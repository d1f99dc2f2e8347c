import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';

/** A spinner. With `fill` it is large and takes the middle of the space that is left. */
export const BusyIndicator = ({ fill, color = PALETTE.accent }) => {
  const { t } = useTranslation('common');
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={color}
      size={fill ? 'large' : 'small'}
      style={fill && styles.fill}
    />
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1, padding: SPACE.xl },
});
