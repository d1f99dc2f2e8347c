import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isMeasured } from '../../../domain/quantity.js';
import { qtyLeft, returnedOfLine } from '../../../domain/returns.js';
import { SPACE, TOUCH_SIZE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';
import { Glyph } from '../../widgets/Glyph.js';
import { QuantityStepper } from '../../widgets/QuantityStepper.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { Tappable } from '../../widgets/Tappable.js';
import { firstPick } from './useReturnDraft.js';

/** A sold line to tick. Once it has a `pick`: how much comes back, and whether it can be sold again. */
export const ReturnLine = ({ sale, index, pick, onPick, onTyping }) => {
  const { t } = useTranslation('returns');
  const format = useFormat();
  const { name, unit, qty, total, serialCode, service } = sale.lines[index];
  const left = qtyLeft(sale, index);
  const back = returnedOfLine(sale, index).qty;
  const facts = [
    serialCode ?? format.qty(qty, unit),
    format.money(total, sale.currency),
    back > 0 && t('cameBack', { qty: format.qty(back, unit) }),
  ].filter(Boolean);
  const error = pick?.refused
    ? t(`common:numberProblem.${pick.refused.reason}`)
    : pick?.qty > left && t('onlyLeft', { qty: format.qty(left, unit) });

  return (
    <View style={index > 0 && styles.divided}>
      <Tappable
        role="checkbox"
        aria-checked={Boolean(pick)}
        label={[name, ...facts].join(', ')}
        disabled={left === 0}
        onPress={() => onPick(pick ? null : firstPick(sale, index))}
        style={styles.row}
      >
        <Glyph name={pick ? 'checkbox-marked' : 'checkbox-blank-outline'} />
        <View style={styles.words}>
          <AppText tone="heading">{name}</AppText>
          <AppText size="small" tone="secondary">
            {facts.join(' · ')}
          </AppText>
        </View>
      </Tappable>
      {pick && (
        <View style={styles.controls}>
          {(left > 1 || pick.qty > left || isMeasured(unit)) && (
            <QuantityStepper
              label={t('qtyOf', { name })}
              value={pick.qty}
              unit={unit}
              max={left}
              lastStep={<View style={styles.noStep} />}
              refusedText={pick.refused?.text}
              onChange={typed => onPick({ qty: typed, refused: null })}
              onRefused={refused => onPick({ refused })}
              onTyping={onTyping}
            />
          )}
          {!service && (
            <SegmentedToggle
              label={t('conditionOf', { name })}
              options={[
                { value: false, label: t('restock') },
                { value: true, label: t('writeOff') },
              ]}
              value={pick.isFaulty}
              onChange={isFaulty => onPick({ isFaulty })}
              style={styles.toggle}
            />
          )}
        </View>
      )}
      {error ? (
        <AppText size="small" tone="bad" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  divided: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: PALETTE.hairline },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: SPACE.xs,
  },
  // Keeps plus under the thumb when minus appears.
  noStep: { width: TOUCH_SIZE },
  toggle: { flexGrow: 1, minWidth: 200 },
});
