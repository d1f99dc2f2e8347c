import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { lineTotal } from '../../../domain/money.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';
import { Glyph } from '../../widgets/Glyph.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { QuantityStepper } from '../../widgets/QuantityStepper.js';
import { LinePrice } from './LinePrice.js';

const Remark = ({ icon, tone, color, text }) => (
  <View style={styles.remark}>
    <Glyph name={icon} size={18} color={color} />
    <AppText
      role={tone === 'bad' ? 'alert' : undefined}
      size="small"
      tone={tone}
      style={styles.grow}
    >
      {text}
    </AppText>
  </View>
);

const CartLine = ({
  line,
  price,
  total,
  currency,
  struckPrice,
  problemText,
  isOverride,
  isStriped,
  handlers,
}) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const label = line.serialCode ? `${line.name} ${line.serialCode}` : line.name;
  const editPrice = useLatestCallback(() => handlers.editPrice(line));
  const remove = useLatestCallback(() => handlers.remove(line));

  return (
    <View
      role="listitem"
      style={[styles.row, isStriped && styles.striped, problemText && styles.refused]}
    >
      <View style={styles.heading}>
        <AppText tone="heading" style={styles.grow}>
          {line.name}
        </AppText>
        <AppText tone="heading" bold>
          {format.money(total, currency)}
        </AppText>
      </View>
      <View style={styles.controls}>
        {line.serialId ? (
          <AppText size="small" tone="secondary" style={styles.serial}>
            {line.serialCode}
          </AppText>
        ) : (
          <QuantityStepper
            label={t('cart.quantityOf', { name: line.name })}
            value={line.qty}
            unit={line.unit}
            refusedText={line.refusedQty?.text}
            onChange={qty => handlers.setQty(line, qty)}
            onRefused={refused => handlers.refuseQty(line, refused)}
            onTyping={handlers.noteTyping}
            onTyped={handlers.takeTyped}
          />
        )}
        <LinePrice
          name={label}
          unit={line.unit}
          price={price}
          isRounded={lineTotal(line.qty, price) !== total}
          struckPrice={struckPrice}
          currency={currency}
          onPress={editPrice}
        />
        <GlyphButton
          icon="trash-can-outline"
          label={t('cart.remove', { name: label })}
          color={PALETTE.secondary}
          onPress={remove}
        />
      </View>
      {isOverride && (
        <Remark icon="shield-account-outline" tone="accent" text={t('cart.override')} />
      )}
      {problemText ? (
        <Remark icon="alert-circle-outline" tone="bad" color={PALETTE.bad} text={problemText} />
      ) : null}
    </View>
  );
};

/** One line of the cart. Its props are plain values, so a tap on one line renders no other. */
export const CartRow = memo(CartLine);

const styles = StyleSheet.create({
  row: {
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: PALETTE.panel,
    backgroundColor: PALETTE.white,
  },
  striped: { backgroundColor: PALETTE.ground },
  refused: { backgroundColor: PALETTE.badWash },
  heading: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.xs,
  },
  grow: { flex: 1 },
  serial: { flex: 3, paddingLeft: SPACE.sm },
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
});
