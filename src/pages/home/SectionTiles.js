import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useScreens } from '../../hooks/useScreens.js';
import { SECTIONS } from '../../navigation/sections.js';
import { AppText } from '../../widgets/AppText.js';
import { CountMark } from '../../widgets/CountMark.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { Glyph } from '../../widgets/Glyph.js';
import { Tappable } from '../../widgets/Tappable.js';
import { useIncomingTransfers } from '../transfers/useIncomingTransfers.js';

const GROUPS = {
  selling: ['sale', 'salesHistory'],
  money: ['debtBook', 'contracts', 'collection', 'cash'],
  warehouse: ['stock', 'goodsReceipt', 'transfers', 'movements', 'suppliers'],
  managing: ['reviews', 'setup'],
};

const Tile = ({ section, count, params }) => {
  const { t } = useTranslation('common');
  const { openScreen } = useScreens();
  const { route, icon } = SECTIONS[section];
  const title = t(`sections.${section}`);

  return (
    <Tappable
      label={count > 0 ? `${title}, ${count}` : title}
      testID={`tile-${route}`}
      onPress={() => openScreen(route, params)}
      style={styles.tile}
      pressedStyle={styles.pressed}
    >
      <Glyph name={icon} size={28} />
      <AppText size="small" tone="heading" align="center">
        {title}
      </AppText>
      <CountMark count={count} style={styles.count} />
    </Tappable>
  );
};

/** Counts what is on its way, and opens at the warehouse that waits for it. */
const TransfersTile = () => {
  const incoming = useIncomingTransfers();
  const params = incoming[0] && { direction: 'incoming', warehouseId: incoming[0].toWh };
  return <Tile section="transfers" count={incoming.length} params={params} />;
};

/** A tile for each of the role's sections, in groups. `counts` are marks by section. */
export const SectionTiles = ({ counts }) => {
  const { t } = useTranslation('home');
  const { canOpen } = useScreens();

  return Object.entries(GROUPS).map(([group, sections]) => {
    const own = sections.filter(section => canOpen(SECTIONS[section].route));
    return (
      own.length > 0 && (
        <DetailSection key={group} title={t(`groups.${group}`)}>
          <View style={styles.grid}>
            {own.map(section =>
              section === 'transfers' ? (
                <TransfersTile key={section} />
              ) : (
                <Tile key={section} section={section} count={counts[section]} />
              )
            )}
          </View>
        </DetailSection>
      )
    );
  });
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingTop: SPACE.xs },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: PALETTE.underline,
  },
  pressed: { borderColor: PALETTE.accent, backgroundColor: PALETTE.accentWash },
  count: { position: 'absolute', top: 6, right: 6 },
});
