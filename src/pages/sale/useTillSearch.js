import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { backButton } from '../../device/backButton.js';

// One word with a digit in it, and longer than a model's name or an IMEI's last digits.
const LOOKS_SCANNED = /^(?=.*\d)\S{8,}$/;

/** The till's search field. While it `isOpen`, results stand in place of the cart. */
export const useTillSearch = (shop, { add, lookUp, takeText, dismissMiss }) => {
  const [query, setQuery] = useState('');
  const [isOpen, setIsOpen] = useState(false);

  const close = useCallback(() => {
    setQuery('');
    setIsOpen(false);
    Keyboard.dismiss();
  }, []);

  useFocusEffect(useCallback(() => (isOpen ? backButton.take(close) : undefined), [isOpen, close]));

  const pick = useCallback(
    offer => {
      close();
      add(offer);
    },
    [close, add]
  );

  const open = () => {
    setIsOpen(true);
    dismissMiss();
  };

  const submit = text => {
    const hasResults = () =>
      shop.searchProducts(text, 1).length + shop.searchSerials(text, 1).length > 0;
    const isScan = lookUp(text).found || (LOOKS_SCANNED.test(text.trim()) && !hasResults());
    if (!isScan) return;
    close();
    takeText(text);
  };

  const onChange = text => {
    setQuery(text);
    open();
  };

  return {
    query,
    isOpen,
    close,
    pick,
    fieldProps: { value: query, onChange, onFocus: open, onSubmit: submit },
  };
};
