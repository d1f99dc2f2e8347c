import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

import { groupTyped } from '../../../domain/typedNumbers.js';
import { caretAfter, moveCaret } from '../../device/caret.js';

/**
 * The props of a text field that groups digits as they are typed, and hands `onType` the result.
 * `pageRef` still gets the input.
 */
export const useGroupedTyping = (onType, pageRef) => {
  const input = useRef(null);
  const typedCaret = useRef(undefined);
  const wantedCaret = useRef(null);
  useImperativeHandle(pageRef, () => input.current);

  // Replacing an input's text moves its caret, which belongs beside the digit that was typed.
  useLayoutEffect(() => {
    if (wantedCaret.current !== null) moveCaret(input.current, wantedCaret.current);
    wantedCaret.current = null;
  });

  return {
    ref: input,
    onEdit: event => {
      typedCaret.current = caretAfter(event);
    },
    onChange: typed => {
      const { text, caret } = groupTyped(typed, typedCaret.current);
      if (text !== typed && caret < text.length) wantedCaret.current = caret;
      onType(text);
    },
  };
};
