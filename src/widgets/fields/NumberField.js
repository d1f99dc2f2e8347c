import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText.js';
import { TextField } from './TextField.js';

// `1,250` on the way to `1,250,000` is not yet wrong, so these wait until typing stops.
const HALF_TYPED_REASONS = ['ambiguous', 'wholeOnly', 'zero', 'notANumber'];

/**
 * A number input over a reader of domain/typedNumbers.js. It calls `onChange(value)`, with null when
 * it is empty, and `onChange(null, problem)` with the reason in words when the text is refused.
 */
export const NumberField = ({ value = null, onChange, read, show, suffix, error, ...rest }) => {
  const { t } = useTranslation('common');
  const [draft, setDraft] = useState(null);

  const readText = text => {
    const { value: number = null, reason } = read(text);
    const isRefused = reason !== undefined && reason !== 'empty';
    return { number, reason, problem: isRefused ? t(`numberProblem.${reason}`) : undefined };
  };

  // What was typed gives way when the page sets another value.
  const typed = draft && readText(draft.text);
  const isDraftShown = draft !== null && typed.number === value;
  const formatted = value === null ? '' : show(value);
  const isHalfTyped = draft?.isTyping && HALF_TYPED_REASONS.includes(typed.reason);

  const type = text => {
    const { number, problem } = readText(text);
    setDraft({ text, isTyping: true });
    onChange(number, problem);
  };

  const finishTyping = () => {
    setDraft(isDraftShown && typed.problem ? { ...draft, isTyping: false } : null);
    rest.onBlur?.();
  };

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      trailing={suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
      {...rest}
      value={isDraftShown ? draft.text : formatted}
      error={(isDraftShown && !isHalfTyped && typed.problem) || error}
      onChange={type}
      onBlur={finishTyping}
    />
  );
};
