import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';
import { DetailLine } from './DetailLine.js';
import { Tappable } from './Tappable.js';

const PLOT_HEIGHT = 64;
const MOST_TICKS = 7;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Small bars, each a `{ value, tick, label, text, note? }`, under the words of the one last touched.
 * A month's bars are too thin to be buttons, so the whole plot is one.
 */
export const BarChart = ({ label, bars }) => {
  const plot = useRef(null);
  const [touched, setTouched] = useState(Infinity);
  const index = Math.max(0, Math.min(touched, bars.length - 1));
  const chosen = bars[index];
  const highest = Math.max(1, ...bars.map(bar => bar.value));
  const hasEveryTick = bars.length <= MOST_TICKS;

  const touch = ({ nativeEvent: { pageX } }) =>
    // A key on a keyboard has no position, so it steps to the next bar.
    pageX
      ? plot.current.measureInWindow((left, top, width) =>
          setTouched(Math.floor(((pageX - left) / width) * bars.length))
        )
      : setTouched((index + 1) % bars.length);

  return (
    <View style={styles.chart}>
      <Tappable
        ref={plot}
        role="slider"
        label={label}
        aria-valuetext={`${chosen.label}: ${chosen.text}`}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          setTouched(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onPress={touch}
        style={styles.plot}
      >
        {bars.map(({ value }, each) => (
          <View key={each} style={[styles.column, each === index && styles.chosenColumn]}>
            <View
              style={[
                styles.bar,
                each === index && styles.chosenBar,
                { height: Math.ceil((value / highest) * PLOT_HEIGHT) },
              ]}
            />
          </View>
        ))}
      </Tappable>
      <View aria-hidden style={styles.ticks}>
        {(hasEveryTick ? bars : [bars[0], bars.at(-1)]).map(({ tick }, each) => (
          <AppText
            key={each}
            size="caption"
            tone="secondary"
            align="center"
            style={hasEveryTick && styles.tick}
          >
            {tick}
          </AppText>
        ))}
      </View>
      <DetailLine label={chosen.label} value={chosen.text} note={chosen.note} />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  plot: { flexDirection: 'row', borderBottomWidth: 1, borderColor: PALETTE.underline },
  column: { flex: 1, height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  chosenColumn: { backgroundColor: PALETTE.panel },
  bar: { width: '70%', maxWidth: 32, backgroundColor: PALETTE.accent },
  chosenBar: { backgroundColor: PALETTE.accentStrong },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { flex: 1 },
});
