import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../../widgets/AppText.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';

/** The units that were entered, the latest first, each with its codes and a way to remove it. */
export const NewUnitRows = ({ units, onRemove }) => {
  const { t } = useTranslation('stock');
  return [...units].reverse().map(unit => (
    <View key={unit[0]} style={styles.unit}>
      <AppText tone="heading" style={styles.codes}>
        {unit.join('\n')}
      </AppText>
      <GlyphButton
        icon="close"
        label={t('remove', { name: unit[0] })}
        onPress={() => onRemove(unit)}
      />
    </View>
  ));
};

const styles = StyleSheet.create({
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: PALETTE.hairline,
  },
  codes: { flex: 1 },
});
