import { useRef } from 'react';

// A scanner's next key comes sooner than this, and a person's next paste later.
const NEXT_SCAN_MS = 500;

const isOneKeyMore = (text, before) =>
  before !== '' && text.length === before.length + 1 && text.startsWith(before);

/**
 * `{ onChange, onSubmit }` for an input that its owner empties after each code. A phone ignores that
 * when a scanner's next key came first, so the code that was already submitted is left out here.
 */
export const useCodeEntry = ({ onChange, onSubmit }) => {
  const input = useRef({ text: '', isKeyed: false, leftIn: '', scanEndedAt: 0 });

  const newPartOf = text => {
    const last = input.current;
    if (text === last.text) return text.slice(last.leftIn.length);
    const isKeyed = isOneKeyMore(text, last.text);
    const followsScan = isKeyed && Date.now() - last.scanEndedAt < NEXT_SCAN_MS;
    const stillLeftIn = text.startsWith(last.leftIn) ? last.leftIn : '';
    const leftIn = followsScan ? last.text : stillLeftIn;
    input.current = { text, isKeyed, leftIn, scanEndedAt: 0 };
    return text.slice(leftIn.length);
  };

  return {
    onChange: text => onChange(newPartOf(text)),
    onSubmit: text => {
      const code = newPartOf(text);
      input.current.scanEndedAt = input.current.isKeyed ? Date.now() : 0;
      onSubmit(code);
    },
  };
};
