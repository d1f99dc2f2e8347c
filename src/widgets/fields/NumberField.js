import { useEffect, useRef } from 'react';

import { AppText } from '../AppText.js';
import { TextField } from './TextField.js';
import { useNumberText } from './useNumberText.js';

/** Draws what `useNumberText` gives, with a `suffix` and then any `extra` control after the text. */
export const NumberInput = ({ numberText, suffix, extra, error, onBlur, ...rest }) => (
  <TextField
    inputMode="decimal"
    selectTextOnFocus
    trailing={
      <>
        {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
        {extra}
      </>
    }
    {...rest}
    value={numberText.text}
    error={numberText.problem || error}
    onBlur={() => {
      numberText.finishTyping();
      onBlur?.();
    }}
  />
);

/**
 * A number input over a reader of domain/typedNumbers.js. It calls `onChange(value)`, with null when
 * it is empty, and `onChange(null, problem)` with the reason in words when the text is refused.
 * The text is read again when `readAs` changes: 7,5 is no number of pieces, but is one of kg.
 */
export const NumberField = ({ value = null, onChange, read, readAs, show, ...rest }) => {
  const numberText = useNumberText({ value, onChange, show });
  const type = text => numberText.enter(text, read(text), true);
  const lastReadAs = useRef(readAs);

  useEffect(() => {
    if (lastReadAs.current === readAs) return;
    lastReadAs.current = readAs;
    if (numberText.text) numberText.enter(numberText.text, read(numberText.text), false);
  });

  return <NumberInput {...rest} numberText={numberText} onChange={type} />;
};
