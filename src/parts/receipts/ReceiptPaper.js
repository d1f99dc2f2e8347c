import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../../widgets/AppText.js';
import { asLines } from './receiptText.js';
import { usePrintedReceipt } from './usePrintedReceipt.js';

const ReceiptRow = ({ label, value, notes, sum, isTotal }) => {
  const noteText = asLines(notes);
  const note = noteText ? (
    <AppText size="small" tone="secondary" selectable>
      {noteText}
    </AppText>
  ) : null;
  const words = (
    <AppText size={isTotal ? 'heading' : 'small'} bold={isTotal} style={styles.label}>
      {sum || label}
    </AppText>
  );
  const figures = value ? (
    <View style={styles.pair}>
      {words}
      <AppText
        size={isTotal ? 'title' : 'small'}
        tone="heading"
        bold={isTotal}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  ) : (
    words
  );

  return sum ? (
    <>
      <AppText tone="heading" style={styles.goods}>
        {label}
      </AppText>
      {note}
      {figures}
    </>
  ) : (
    <>
      {figures}
      {note}
    </>
  );
};

/** A receipt (see `receiptText.js`), laid out as on paper. */
export const ReceiptPaper = ({ receipt }) => {
  const { shopName, header, title, stamp, sections, footer } = usePrintedReceipt(receipt);

  return (
    <View style={styles.paper}>
      <AppText size="heading" tone="heading" bold align="center">
        {shopName}
      </AppText>
      {header ? (
        <AppText size="small" tone="secondary" align="center">
          {header}
        </AppText>
      ) : null}
      <AppText tone="heading" align="center">
        {title}
      </AppText>
      {stamp ? (
        <AppText tone="bad" bold align="center">
          {stamp}
        </AppText>
      ) : null}
      {sections.map((rows, place) => (
        <View key={place} style={styles.section}>
          {rows.map((row, index) => (
            <ReceiptRow key={index} {...row} />
          ))}
        </View>
      ))}
      {footer ? (
        <View style={styles.section}>
          <AppText size="small" tone="secondary" align="center">
            {footer}
          </AppText>
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  paper: {
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: PALETTE.hairline,
    backgroundColor: PALETTE.white,
  },
  section: {
    marginTop: SPACE.sm,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: PALETTE.hairline,
  },
  goods: { marginTop: SPACE.xs },
  // A value too long to share the line drops below its label.
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
