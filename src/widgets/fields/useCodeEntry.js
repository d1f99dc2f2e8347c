import { useRef } from 'react';

// A scanner's next key comes sooner than this, and a person's next paste later.
const NEXT_SCAN_MS = 500;

/**
 * `{ onChange, onSubmit }` for an input that its owner empties after each code. A phone ignores that
 * when a scanner's next key came first, so the code that was already submitted is left out here.
 */
export const useCodeEntry = ({ onChange, onSubmit }) => {
  const submitted = useRef({ text: '' });

  const newPartOf = text => {
    const { text: old, at, isStuck } = submitted.current;
    const isNextKey = text.length === old.length + 1 && Date.now() - at < NEXT_SCAN_MS;
    const isLeftIn = text.startsWith(old) && (isStuck || isNextKey);
    submitted.current = isLeftIn ? { text: old, isStuck: true } : { text: '' };
    return isLeftIn ? text.slice(old.length) : text;
  };

  return {
    onChange: text => onChange(newPartOf(text)),
    onSubmit: text => {
      const code = newPartOf(text);
      submitted.current = { text, at: Date.now() };
      onSubmit(code);
    },
  };
};
