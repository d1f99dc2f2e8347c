import { useLayoutEffect, useReducer, useRef } from 'react';

// A scanner's next key comes sooner than this, and a person's next paste later.
const NEXT_KEY_MS = 2000;

/** Whether a change adds to the text before it, and is no new text that begins the same way. */
const continues = (last, { text, eventCount, at }) => {
  if (!text.startsWith(last.text)) return false;
  if (!last.mayBeEmptied) return true;
  // Android reports several keys as one change, but counts each.
  const isOneForEachKey = text.length - last.text.length === eventCount - last.eventCount;
  return isOneForEachKey && at - last.at < NEXT_KEY_MS;
};

/**
 * An input's handlers, which keep quick scans apart. A phone ignores the emptying of an input when
 * the next key came first, so the `spent` text, which was already submitted, is left out here.
 */
export const useCodeEntry = ({ value, onChange, onChangeText, onSubmit }) => {
  const native = useRef({ text: '', spent: '' });
  const eventCount = useRef(undefined);
  const [enters, countEnter] = useReducer(count => count + 1, 0);

  useLayoutEffect(() => {
    const last = native.current;
    const isKept = value !== '' && last.text === last.spent;
    native.current = { ...last, mayBeEmptied: true, spent: isKept ? '' : last.spent };
  }, [enters, value]);

  return {
    onChange: event => {
      eventCount.current = event.nativeEvent.eventCount;
      onChange?.(event);
    },
    onChangeText: text => {
      const last = native.current;
      const change = { text, eventCount: eventCount.current, at: Date.now() };
      const spent = continues(last, change) ? last.spent : '';
      native.current = { ...last, ...change, spent };
      onChangeText?.(text.slice(spent.length));
    },
    onSubmitEditing: event => {
      const last = native.current;
      const text = event?.nativeEvent?.text ?? value;
      const isAsTyped = text === last.text;
      if (isAsTyped || last.spent) {
        native.current = { ...last, text, spent: text, at: Date.now(), mayBeEmptied: false };
        countEnter();
      }
      onSubmit?.(isAsTyped ? text.slice(last.spent.length) : text);
    },
  };
};
