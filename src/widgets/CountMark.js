import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';

const LARGEST_SHOWN = 999;

/** An orange count of things that wait. Nothing is drawn for 0. */
export const CountMark = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.mark, style]}>
      <AppText size="small" tone="white" bold>
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: 11,
    backgroundColor: PALETTE.accentStrong,
  },
});
