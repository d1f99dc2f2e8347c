import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { formatAmount } from '../../../domain/format.js';
import { lineTotal } from '../../../domain/money.js';
import { standardUnit } from '../../../domain/quantity.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { StoryLink } from '../../parts/serials/StoryLink.js';
import { AppText } from '../../widgets/AppText.js';
import { Glyph } from '../../widgets/Glyph.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { QuantityStepper } from '../../widgets/QuantityStepper.js';
import { Tappable } from '../../widgets/Tappable.js';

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
  serialCodes,
  price,
  total,
  currency,
  struckPrice,
  problemText,
  isOverride,
  isStriped,
  handlers,
  words: { t, format },
}) => {
  const name = line.serialCode ? `${line.name} ${line.serialCode}` : line.name;
  const remove = useLatestCallback(() => handlers.remove(line));
  const figure = amount =>
    currency === 'USD' ? format.money(amount, currency) : formatAmount(amount, currency);

  const perUnit = standardUnit(line.unit) === 'pcs' ? '' : `/${format.unit(line.unit)}`;
  const mark = lineTotal(line.qty, price) === total ? '×\u00a0' : '≈\u00a0';
  // The total of one piece is its price.
  const unitPrice = line.qty === 1 && !perUnit ? '' : `${mark}${figure(price)}${perUnit}`;
  const bin = (
    <GlyphButton
      icon="trash-can-outline"
      label={t('cart.remove', { name })}
      color={PALETTE.secondary}
      onPress={remove}
    />
  );

  return (
    <View
      role="listitem"
      style={[styles.row, isStriped && styles.striped, problemText && styles.refused]}
    >
      {line.serialId ? (
        <>
          {bin}
          <StoryLink
            serialId={line.serialId}
            label={t('story:of', { code: line.serialCode })}
            style={styles.serial}
          >
            <AppText size="tab" tone="secondary">
              {serialCodes}
            </AppText>
          </StoryLink>
        </>
      ) : (
        <QuantityStepper
          label={t('cart.quantityOf', { name })}
          value={line.qty}
          unit={line.unit}
          refusedText={line.refusedQty?.text}
          lastStep={bin}
          onChange={qty => handlers.setQty(line, qty)}
          onRefused={refused => handlers.refuseQty(line, refused)}
          onTyping={handlers.noteTyping}
          onTyped={handlers.takeTyped}
        />
      )}
      <Tappable
        label={t('cart.priceOf', { name, price: format.money(price, currency) })}
        onPress={() => handlers.editPrice(line)}
        style={styles.goods}
      >
        <AppText size="small" tone="heading" style={styles.name}>
          {line.name}
        </AppText>
        {unitPrice ? (
          <AppText size="tab" tone="secondary">
            {unitPrice}
          </AppText>
        ) : null}
        {struckPrice ? (
          <AppText size="tab" tone="secondary" style={styles.struck}>
            {figure(struckPrice)}
          </AppText>
        ) : null}
        <AppText tone="heading" bold style={styles.total}>
          {figure(total)}
        </AppText>
      </Tappable>
      {isOverride && (
        <Remark icon="shield-account-outline" tone="accent" text={t('cart.override')} />
      )}
      {problemText ? (
        <Remark icon="alert-circle-outline" tone="bad" color={PALETTE.bad} text={problemText} />
      ) : null}
    </View>
  );
};

/**
 * One line of the cart: its quantity and bin on the left, and the rest is one button to its price.
 * Its props are plain values, so a tap on one line renders no other.
 */
export const CartRow = memo(CartLine);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: PALETTE.panel,
    backgroundColor: PALETTE.white,
  },
  striped: { backgroundColor: PALETTE.ground },
  refused: { backgroundColor: PALETTE.badWash },
  serial: { minWidth: 96, maxWidth: '45%', marginRight: SPACE.xs, justifyContent: 'center' },
  goods: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingVertical: 3,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.lg,
  },
  name: { width: '100%', lineHeight: 17 },
  struck: { textDecorationLine: 'line-through' },
  total: { marginLeft: 'auto', lineHeight: 18, borderBottomWidth: 1, borderColor: PALETTE.accent },
  grow: { flex: 1 },
  remark: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
});
