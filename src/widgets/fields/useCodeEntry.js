import { useLayoutEffect, useReducer, useRef } from 'react';

// A scanner's next key comes sooner than this, and a person's next paste later.
const NEXT_KEY_MS = 2000;

/** The spent part of `text`, which is the last text less whatever was since emptied from its start. */
const spentIn = (last, text) => last.spent.slice(last.text.length - text.length);

const spentAfter = (last, { text, eventCount, at }) => {
  // Android reports several keys as one change, but counts each.
  const keyCount = eventCount - last.eventCount;
  const before = text.slice(0, -keyCount);
  if (keyCount > 0 && at - last.at < NEXT_KEY_MS && last.text.endsWith(before)) {
    return spentIn(last, before);
  }
  return !last.mayBeEmptied && text.startsWith(last.text) ? last.spent : '';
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
      const spent = spentAfter(last, change);
      native.current = { ...last, ...change, spent };
      onChangeText?.(text.slice(spent.length));
    },
    onSubmitEditing: event => {
      const last = native.current;
      const text = event?.nativeEvent?.text ?? value;
      const isAsTyped = last.text.endsWith(text);
      if (isAsTyped) {
        native.current = { ...last, text, spent: text, at: Date.now(), mayBeEmptied: false };
        countEnter();
      }
      onSubmit?.(isAsTyped ? text.slice(spentIn(last, text).length) : text);
    },
  };
};
