import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { backButton } from '../../device/backButton.js';
import { usePacedText } from '../../hooks/usePacedText.js';

// Quicker than a thumb, so only a scanner's burst of keys is thinned out.
const SEARCH_INTERVAL_MS = 40;
// One word with a digit in it, and longer than a model's name or an IMEI's last digits.
const LOOKS_SCANNED = /^(?=.*\d)\S{8,}$/;

/** The till's search field. While it `isOpen`, results stand in place of the cart. */
export const useTillSearch = (shop, { add, lookUp, takeText, dismissMiss }) => {
  const { text: typed, query, type } = usePacedText(SEARCH_INTERVAL_MS);
  const [isOpen, setIsOpen] = useState(false);

  const close = useCallback(() => {
    type('');
    setIsOpen(false);
    Keyboard.dismiss();
  }, [type]);

  useFocusEffect(useCallback(() => (isOpen ? backButton.take(close) : undefined), [isOpen, close]));

  const pick = useLatestCallback(offer => {
    close();
    add(offer);
  });

  const open = useLatestCallback(() => {
    setIsOpen(true);
    dismissMiss();
  });

  const submit = useLatestCallback(text => {
    const hasResults = () =>
      shop.searchProducts(text, 1).length + shop.searchSerials(text, 1).length > 0;
    const isScan = lookUp(text).found || (LOOKS_SCANNED.test(text.trim()) && !hasResults());
    if (!isScan) return;
    close();
    takeText(text);
  });

  const onChange = useLatestCallback(text => {
    type(text);
    open();
  });

  return {
    query,
    isOpen,
    close,
    pick,
    fieldProps: { value: typed, onChange, onFocus: open, onSubmit: submit },
  };
};
