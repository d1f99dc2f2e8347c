import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { AppText } from '../../widgets/AppText.js';
import { useFormat } from '../wording/useFormat.js';
import { CallButton } from './CallButton.js';

/** A customer's address and phone, beside the button that calls them. */
export const CustomerContacts = ({ customer: { name, phone, address } }) => {
  const format = useFormat();
  if (!phone && !address) return null;

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {address ? <AppText>{address}</AppText> : null}
        {phone ? <AppText tone="secondary">{format.phone(phone)}</AppText> : null}
      </View>
      {phone ? <CallButton name={name} phone={phone} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
