import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AmountField } from '../../widgets/fields/AmountField.js';
import { QuantityField } from '../../widgets/fields/DecimalFields.js';

const DENOMINATIONS = {
  UZS: [200_000, 100_000, 50_000, 20_000, 10_000, 5000, 2000, 1000],
  USD: [10_000, 5000, 2000, 1000, 500, 100],
};
// Coins are typed as their sum: so many of one so'm, or of one cent.
const COINS = 1;

export const sumOfBanknotes = counts =>
  Object.entries(counts).reduce((sum, [worth, count]) => sum + worth * count, 0);

/** How many there are of each banknote, by its worth. It stays folded until it is asked for. */
export const BanknotesField = ({ value, currency, onChange }) => {
  const { t } = useTranslation('drawer');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return <ActionButton variant="text" label={t('byBanknotes')} onPress={() => setIsOpen(true)} />;
  }

  const countOf = worth => ({
    value: value?.[worth] ?? null,
    onChange: count => onChange(counts => ({ ...counts, [worth]: count })),
  });

  return (
    <>
      <View style={styles.grid}>
        {DENOMINATIONS[currency].map(worth => (
          <View key={worth} style={styles.cell}>
            <QuantityField
              label={format.money(worth, currency)}
              allowZero
              suffix={format.unit('pcs')}
              {...countOf(worth)}
            />
          </View>
        ))}
      </View>
      <AmountField label={t('coins')} currency={currency} {...countOf(COINS)} />
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
