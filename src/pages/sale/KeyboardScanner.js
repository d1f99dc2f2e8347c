import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { OwnForm } from '../../device/OwnForm.js';
import { isTextFocused } from '../../device/textFocus.js';
import { createListeners } from '../../utilities/listeners.js';
import { BareInput } from '../../widgets/fields/BareInput.js';

const REFOCUS_MS = 250;

const focusReturned = createListeners();

/** Takes the focus from any field, and leaves no moment in which a scanner's keys reach none. */
export const returnFocusToScanner = () => {
  Keyboard.dismiss();
  focusReturned.notify();
};

const UnseenField = ({ onScan }) => {
  const input = useRef(null);
  // Controlled, as a phone ignores `clear()` when the last key and Enter arrive together.
  const [typed, setTyped] = useState('');
  const isPageInView = useIsFocused();

  useEffect(() => {
    if (!isPageInView) return undefined;
    const field = input.current;
    const takeFocus = () => isTextFocused() || field.focus();
    takeFocus();
    // No event tells that the focus has gone to nothing.
    const timer = setInterval(takeFocus, REFOCUS_MS);
    const unsubscribe = focusReturned.subscribe(takeFocus);
    return () => {
      unsubscribe();
      clearInterval(timer);
      field.blur();
    };
  }, [isPageInView]);

  const submit = text => {
    setTyped('');
    onScan(text);
  };

  return (
    <OwnForm>
      <BareInput
        ref={input}
        testID="keyboard-scanner"
        aria-hidden
        tabIndex={-1}
        inputMode="none"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="submit"
        caretHidden
        value={typed}
        onChangeText={setTyped}
        onSubmit={submit}
        style={styles.unseen}
      />
    </OwnForm>
  );
};

/**
 * An unseen field that holds the focus while no other wants it, with no on-screen keyboard, so that a
 * scanner which types and presses Enter works without a tap on search.
 */
export const KeyboardScanner = memo(UnseenField);

const styles = StyleSheet.create({
  // Wide enough for a code, or each key would scroll it.
  unseen: { position: 'absolute', width: '70%', height: 1, opacity: 0, pointerEvents: 'none' },
});
