import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../../widgets/AppText.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

/** The entered units, the latest first, each with its codes, any doubt of them and a way to remove it. */
export const NewUnitRows = ({ units, doubtOf, onRemove }) => {
  const { t } = useTranslation('stock');
  const rows = [...units].reverse().map(unit => (
    <View key={unit[0]} style={styles.unit}>
      <View style={styles.codes}>
        <AppText tone="heading">{unit.join('\n')}</AppText>
        {unit
          .map(doubtOf)
          .filter(Boolean)
          .map(doubt => (
            <NoticeBanner key={doubt} tone="accent" text={doubt} />
          ))}
      </View>
      <GlyphButton
        icon="close"
        label={t('remove', { name: unit[0] })}
        onPress={() => onRemove(unit)}
      />
    </View>
  ));
  return <DoubleTapGuard changedBy={units.length}>{rows}</DoubleTapGuard>;
};

const styles = StyleSheet.create({
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: PALETTE.hairline,
  },
  codes: { flex: 1, paddingVertical: SPACE.xs },
});
