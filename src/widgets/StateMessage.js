import { StyleSheet, View } from 'react-native';

import { SPACE } from '../globalStyles/metrics.js';
import { ActionButton } from './ActionButton.js';
import { AppText } from './AppText.js';
import { Glyph } from './Glyph.js';
import { PALETTE } from '../globalStyles/palette.js';

/** What fills a page that is empty or failed to load, with the next step as its `action`. */
export const StateMessage = ({ icon = 'tray', text, hint, action }) => (
  <View style={styles.message}>
    <View style={styles.disc}>
      <Glyph name={icon} size={36} />
    </View>
    <AppText tone="heading" align="center">
      {text}
    </AppText>
    {hint ? (
      <AppText size="small" tone="secondary" align="center">
        {hint}
      </AppText>
    ) : null}
    {action && <ActionButton variant="outlined" {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
  disc: { padding: SPACE.lg, borderRadius: 40, backgroundColor: PALETTE.panel },
  action: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xl },
});
