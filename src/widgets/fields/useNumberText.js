import { useState } from 'react';
import { useTranslation } from 'react-i18next';

// `1,250` on the way to `1,250,000` is not yet wrong, so these wait until typing stops.
const HALF_TYPED_REASONS = ['ambiguous', 'wholeOnly', 'zero', 'notANumber'];

/**
 * The text of a number field whose page holds only the number. `enter(text, reading, isTyping)` tells
 * the page what a reader made of some text. A reading may bring a `problem` in words of its own.
 */
export const useNumberText = ({ value, onChange, show }) => {
  const { t } = useTranslation('common');
  const [draft, setDraft] = useState(null);
  const [lastValue, setLastValue] = useState(value);

  // What was typed gives way when the page sets another value.
  const typed = draft?.value === value ? draft : null;
  if (value !== lastValue) {
    setLastValue(value);
    setDraft(typed);
  }

  const enter = (text, reading, isTyping) => {
    const { value: number = null, reason = 'empty' } = reading;
    const problem =
      reading.problem ?? (reason === 'empty' ? undefined : t(`numberProblem.${reason}`));
    setDraft(isTyping || problem ? { ...reading, text, value: number, problem, isTyping } : null);
    onChange(number, problem);
  };

  const isHalfTyped = typed?.isTyping && HALF_TYPED_REASONS.includes(typed.reason);
  return {
    typed,
    text: typed?.text ?? (value === null ? '' : show(value)),
    problem: isHalfTyped ? undefined : typed?.problem,
    enter,
    finishTyping: () => setDraft(typed?.problem ? { ...typed, isTyping: false } : null),
  };
};
