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
 */
export const NumberField = ({ value = null, onChange, read, show, ...rest }) => {
  const numberText = useNumberText({ value, onChange, show });
  const type = text => numberText.enter(text, read(text), true);
  return <NumberInput {...rest} numberText={numberText} onChange={type} />;
};
