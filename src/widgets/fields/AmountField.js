import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAmount, formatMoney } from '../../../domain/format.js';
import { readAmount, rereadAmount } from '../../../domain/typedNumbers.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { ChoiceChip } from '../ChoiceChips.js';
import { withDecimalMark } from '../decimalMark.js';
import { NumberInput } from './NumberField.js';
import { useGroupedTyping } from './useGroupedTyping.js';
import { useNumberText } from './useNumberText.js';

/** Calls `onSwitch` with the field's last state when the page changes its currency and not its value. */
const useCurrencySwitch = (state, onSwitch) => {
  const last = useRef(state);
  useLayoutEffect(() => {
    const before = last.current;
    last.current = state;
    const isSwitch = before.currency !== state.currency && before.value === state.value;
    if (isSwitch && before.text) onSwitch(before);
  });
};

/**
 * Money in `currency`, as whole so'm or cents, with the `onChange` of a `NumberField`. When the
 * currency changes, the number stays as it was typed: 20 becomes $20.00. If it may have meant the
 * old currency, the field has a problem and no value until the user picks the same number, or its
 * worth at `rate`. `offers` are `{ amount, label }` to fill it with one tap. A `compact` field shows
 * no label.
 */
export const AmountField = ({
  value = null,
  currency = 'UZS',
  onChange,
  rate,
  offers = [],
  label,
  compact,
  style,
  ref,
  ...rest
}) => {
  const { t } = useTranslation('common');
  const show = amount => withDecimalMark(formatAmount(amount, currency), t);
  const money = (amount, unit = currency) =>
    withDecimalMark(formatMoney(amount, unit, t('som')), t);
  const numberText = useNumberText({ value, onChange, show });
  const { text, typed, enter } = numberText;
  const typing = useGroupedTyping(next => enter(next, readAmount(next, currency), true), ref);
  const setAmount = amount => enter(show(amount), readAmount(show(amount), currency), false);

  useCurrencySwitch({ value, currency, text, typedIn: typed?.was?.currency }, before => {
    const from = before.typedIn ?? before.currency;
    const reading = rereadAmount(before.text, from, currency, rate);
    const { was } = reading;
    const problem = was && t('amountInOtherCurrency', { amount: money(was.amount, from) });
    enter(before.text, { ...reading, problem }, false);
  });

  const thousandsKey = currency === 'UZS' && !rest.disabled && (
    <ChoiceChip
      label="000"
      tabIndex={-1}
      disabled={!value}
      keepsFocus
      onPress={() => setAmount(value * 1000)}
    />
  );

  const chips = typed?.choices?.map(amount => ({ amount, label: money(amount) })) ?? offers;

  return (
    <View style={style}>
      <NumberInput
        label={compact ? undefined : label}
        aria-label={label}
        suffix={currency === 'USD' ? '$' : t('som')}
        extra={thousandsKey}
        {...rest}
        {...typing}
        numberText={numberText}
      />
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map(chip => (
            <ChoiceChip
              key={chip.label}
              label={chip.label}
              onPress={() => setAmount(chip.amount)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
