import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { useShop } from '../../hooks/useShop.js';
import { CustomerSheet } from '../../parts/customers/CustomerSheet.js';
import { useAllRecords } from '../../parts/records/useRecords.js';
import { useWorkplace } from '../../parts/warehouses/useWorkplace.js';
import { ChoiceChip, ChoiceChips } from '../../widgets/ChoiceChips.js';
import { DateField } from '../../widgets/fields/DateField.js';
import { PickerSheet } from '../../widgets/fields/PickerSheet.js';
import { PERIODS } from './salesFilter.js';

const allOrOne = (label, records) => [
  { value: null, label },
  ...records.map(({ id, name }) => ({ value: id, label: name })),
];

/** Narrows the history by dates, branch, seller and customer. Dates are put away during a search. */
export const HistoryFilters = ({ filter, isSearching, onChange }) => {
  const { t } = useTranslation('history');
  const [sheet, setSheet] = useState(null);
  const { period, from, to, warehouseId, sellerId, customerId } = filter;
  // All of them, as anyone may have sold under an earlier role.
  const employees = useAllRecords('employee');
  const customer = useShop(shop => shop.get('customer', customerId), [customerId]);
  const warehouses = useAllRecords('warehouse');
  const warehouse = warehouses.find(({ id }) => id === warehouseId);
  const { isBound } = useWorkplace();
  const seller = employees.find(employee => employee.id === sellerId);

  const change = fields => {
    setSheet(null);
    onChange({ ...filter, ...fields });
  };

  return (
    <View>
      {!isSearching && (
        <View style={styles.periods}>
          <ChoiceChips
            scroll
            label={t('period.title')}
            options={PERIODS.map(value => ({ value, label: t(`period.${value}`) }))}
            value={period}
            onChange={value => change({ period: value })}
          />
        </View>
      )}
      {!isSearching && period === 'range' && (
        <View style={styles.row}>
          <DateField
            label={t('from')}
            value={from}
            onChange={day => change({ from: day, to: day > to ? day : to })}
            style={styles.date}
          />
          <DateField
            label={t('to')}
            value={to}
            onChange={day => change({ to: day, from: day < from ? day : from })}
            style={styles.date}
          />
        </View>
      )}
      <View style={styles.row}>
        {!isBound && warehouses.length > 1 && (
          <ChoiceChip
            label={warehouse?.name ?? t('branch')}

            chosen={Boolean(warehouse)}
            onPress={() => setSheet('branch')}
          />
        )}
        <ChoiceChip
          label={seller?.name ?? t('sale:receipt.seller')}
          chosen={Boolean(seller)}
          onPress={() => setSheet('seller')}
        />
        <ChoiceChip
          label={customer?.name ?? t('common:customer')}
          chosen={Boolean(customer)}
          onPress={() => setSheet('customer')}
        />
      </View>
      {sheet === 'branch' && (
        <PickerSheet
          title={t('branch')}
          options={allOrOne(t('allBranches'), warehouses)}
          value={warehouseId}
          onPick={({ value }) => change({ warehouseId: value })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'seller' && (
        <PickerSheet
          title={t('sale:receipt.seller')}
          options={allOrOne(t('allSellers'), employees)}
          value={sellerId}
          onPick={({ value }) => change({ sellerId: value })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'customer' && (
        <CustomerSheet
          clearLabel={customerId && t('allCustomers')}
          onPick={picked => change({ customerId: picked?.id ?? null })}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Out to the screen's edge, so that a chip which is cut off shows there are more.
  periods: { marginRight: -SPACE.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  date: { flexGrow: 1 },
});
