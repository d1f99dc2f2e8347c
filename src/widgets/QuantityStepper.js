import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { formatDecimal } from '../../domain/format.js';
import { MAX_QTY } from '../../domain/limits.js';
import { addQty } from '../../domain/quantity.js';
import { readQuantity } from '../../domain/typedNumbers.js';
import { TOUCH_SIZE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { INPUT_TEXT } from '../globalStyles/typography.js';
import { withDecimalMark } from './decimalMark.js';
import { BareInput } from './fields/BareInput.js';
import { Glyph } from './Glyph.js';
import { Tappable } from './Tappable.js';

const HOLD_DELAY_MS = 350;
const REPEAT_MS = 110;
const CHARACTER_WIDTH = 11;
const WIDEST_INPUT = 110;

const RepeatingButton = ({ icon, label, disabled, onStep }) => {
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && disabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(onStep, REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld, onStep]);

  return (
    <Tappable
      label={label}
      disabled={disabled}
      keepsFocus
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={styles.target}
    >
      <Glyph name={icon} size={34} />
    </Tappable>
  );
};

const StepButton = memo(RepeatingButton);

/**
 * Minus and plus around an editable quantity; holding repeats. Typed text is committed when typing
 * ends, or by the function that `onTyping` is given. `onTyped(text)` sees it first, and returns true
 * to take it for something else (a scan). Text that is no quantity goes to
 * `onRefused({ text, reason })`, and is shown for as long as it comes back as `refusedText`.
 * `lastStep` stands in for a minus that would leave nothing.
 */
export const QuantityStepper = ({
  label,
  max = MAX_QTY,
  value,
  refusedText,
  unit = 'pcs',
  lastStep,
  ...handlers
}) => {
  const { onChange, onRefused, onTyping, onTyped } = handlers;
  const { t } = useTranslation('common');
  const [draft, setDraft] = useState(null);
  // A scanner's last keys, its Enter and the blur may all arrive before the next render.
  const uncommitted = useRef(null);
  const text = draft ?? refusedText ?? withDecimalMark(formatDecimal(value), t);
  const current = draft === null ? value : (readQuantity(draft, unit).value ?? value);
  const [less, more] = [addQty(current, -1), addQty(current, 1)];

  const keepDraft = typed => {
    uncommitted.current = typed;
    setDraft(typed);
  };

  const change = next => {
    keepDraft(null);
    if (next !== value || refusedText) onChange(next);
  };

  const decrease = useLatestCallback(() => change(less));
  const increase = useLatestCallback(() => change(more));

  const commit = useLatestCallback(() => {
    const typed = uncommitted.current;
    if (typed === null) return;
    keepDraft(null);
    if (onTyped?.(typed)) return;
    const { value: qty = value, reason } = readQuantity(typed, unit);
    if (reason && reason !== 'empty') onRefused({ text: typed, reason });
    else change(qty);
  });

  const type = typed => {
    keepDraft(typed);
    onTyping?.(commit);
  };

  // Android's Back hides the keyboard and leaves the field focused.
  const isDrafting = draft !== null;
  useEffect(() => {
    if (!isDrafting) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', commit);
    return () => subscription.remove();
  }, [isDrafting, commit]);

  const width = Math.min(WIDEST_INPUT, Math.max(TOUCH_SIZE, text.length * CHARACTER_WIDTH + 4));

  return (
    <View style={styles.stepper}>
      {less > 0 ? (
        <StepButton icon="minus-circle" label={t('decrease', { label })} onStep={decrease} />
      ) : (
        lastStep
      )}
      <BareInput
        aria-label={label}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        value={text}
        onChangeText={type}
        onBlur={commit}
        onSubmit={commit}
        style={[styles.input, { width }]}
      />
      <StepButton
        icon="plus-circle"
        label={t('increase', { label })}
        disabled={more > max}
        onStep={increase}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  target: { alignItems: 'center', justifyContent: 'center' },
  input: {
    ...INPUT_TEXT,
    minHeight: TOUCH_SIZE,
    textAlign: 'center',
    borderBottomWidth: 1,
    borderColor: PALETTE.underline,
  },
});
