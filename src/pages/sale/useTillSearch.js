import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { readScan } from '../../../domain/codes.js';
import { backButton } from '../../device/backButton.js';
import { usePacedText } from '../../hooks/usePacedText.js';
import { splitOffScan } from '../../till/scannedAmount.js';
import { returnFocusToScanner } from './KeyboardScanner.js';

// Quicker than a thumb, so only a scanner's burst of keys is thinned out.
const SEARCH_INTERVAL_MS = 40;
// The next scan may have begun before this one is heard of, and moving the focus would cut it.
const QUIET_AFTER_SCAN_MS = 200;
// One word with a digit in it.
const LOOKS_SCANNED = /^(?=.*\d)\S+$/;

/** The till's search field. While it `isOpen`, results stand in place of the cart. */
export const useTillSearch = (shop, { add, takeText }, isOpen, setIsOpen) => {
  const { text: typed, query, type } = usePacedText(SEARCH_INTERVAL_MS);
  // Text that an Enter left in the field, as it found goods by name. It may have been a scan.
  const entered = useRef('');

  const quietTimer = useRef(null);
  const keepFocus = useCallback(() => clearTimeout(quietTimer.current), []);
  useEffect(() => keepFocus, [keepFocus]);

  const empty = useCallback(() => {
    type('');
    entered.current = '';
    setIsOpen(false);
  }, [type, setIsOpen]);

  const close = useCallback(() => {
    empty();
    returnFocusToScanner();
  }, [empty]);

  useFocusEffect(useCallback(() => (isOpen ? backButton.take(close) : undefined), [isOpen, close]));

  const pick = useLatestCallback(offer => {
    close();
    add(offer);
  });

  const open = useCallback(() => setIsOpen(true), [setIsOpen]);

  const scansIn = text => {
    if (shop.findCode(readScan(text))) return [text];
    const earlier = text.startsWith(entered.current) ? entered.current : '';
    const later = text.slice(earlier.length);
    const code =
      earlier && shop.findCode(readScan(later)) ? later : splitOffScan(shop, later)?.code;
    const hasResults = () =>
      shop.searchProducts(text, 1).length + shop.searchSerials(text, 1).length > 0;
    if (hasResults() || !(code || LOOKS_SCANNED.test(later))) return [];
    return [LOOKS_SCANNED.test(earlier) && earlier, code ?? later].filter(Boolean);
  };

  const submit = useLatestCallback(text => {
    const scans = scansIn(text.trim());
    entered.current = text.trim();
    if (scans.length === 0) return;
    empty();
    keepFocus();
    quietTimer.current = setTimeout(returnFocusToScanner, QUIET_AFTER_SCAN_MS);
    scans.forEach(takeText);
  });

  const onChange = useLatestCallback(text => {
    keepFocus();
    type(text);
    open();
  });

  return {
    query,
    isOpen,
    close,
    pick,
    fieldProps: { value: typed, onChange, onFocus: open, onBlur: keepFocus, onSubmit: submit },
  };
};
