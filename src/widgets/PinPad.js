import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';
import { BusyIndicator } from './BusyIndicator.js';
import { Glyph } from './Glyph.js';
import { Tappable } from './Tappable.js';
import { useSingleFlight } from './useSingleFlight.js';

const UPPER_ROWS = ['123', '456', '789'];
const DOT_SIZE = 12;

/**
 * Takes a secret of `length.min` to `length.max` digits, and forgets it once it is submitted. It has
 * its own keys, as it is typed on someone else's phone, whose keyboard or browser could keep it.
 */
export const PinPad = ({ label, length, submitLabel, onSubmit }) => {
  const { t } = useTranslation('approvals');
  const [digits, setDigits] = useState('');
  const [submit, isBusy] = useSingleFlight(() => {
    setDigits('');
    return onSubmit(digits);
  });

  const digitKey = digit => (
    <Tappable
      key={digit}
      label={digit}
      onPress={() => setDigits(typed => (typed + digit).slice(0, length.max))}
      style={styles.key}
    >
      <AppText size="heading" tone="heading" allowFontScaling={false}>
        {digit}
      </AppText>
    </Tappable>
  );

  return (
    <View style={styles.pad}>
      <View style={styles.typed}>
        <AppText size="small" tone="heading" bold aria-live="polite" style={styles.label}>
          {label}
        </AppText>
        <View
          accessible
          role="status"
          aria-label={t('pad.typed', { digits: digits.length })}
          style={styles.row}
        >
          {Array.from(digits, (_, index) => (
            <View key={index} style={styles.dot} />
          ))}
        </View>
      </View>
      {UPPER_ROWS.map(row => (
        <View key={row} style={styles.row}>
          {Array.from(row, digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Tappable
          label={t('pad.erase')}
          onPress={() => setDigits(typed => typed.slice(0, -1))}
          style={styles.key}
        >
          <Glyph name="backspace-outline" size={24} />
        </Tappable>
        {digitKey('0')}
        <Tappable
          label={submitLabel}
          aria-busy={isBusy}
          disabled={digits.length < length.min && !isBusy}
          onPress={submit}
          style={[styles.key, styles.submit]}
        >
          {isBusy ? (
            <BusyIndicator color={PALETTE.white} />
          ) : (
            <Glyph name="check" size={24} color={PALETTE.white} />
          )}
        </Tappable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { gap: SPACE.xs },
  typed: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACE.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: PALETTE.charcoal,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: PALETTE.panel,
  },
  submit: { backgroundColor: PALETTE.accentStrong },
});
