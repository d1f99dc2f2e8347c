import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { readsWarehouse } from '../../../domain/history.js';
import { MOVEMENT_TYPES } from '../../../domain/schemas/stock.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { useShop } from '../../hooks/useShop.js';
import { ProductChoiceSheet } from '../../parts/products/ProductChoiceSheet.js';
import { useAllRecords } from '../../parts/records/useRecords.js';
import { selectEmployee } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ChoiceChip } from '../../widgets/ChoiceChips.js';
import { PickerSheet } from '../../widgets/fields/PickerSheet.js';

/** Three chips that narrow the log to a product, a warehouse and a type. Archived ones count. */
export const MovementFilters = ({ filters, onChange }) => {
  const { t } = useTranslation('stock');
  const [openName, setOpenName] = useState(null);
  const employee = useSelector(selectEmployee);
  const warehouses = useAllRecords('warehouse').filter(
    ({ id }) => employee && readsWarehouse(employee, id)
  );
  const { productId } = filters;
  const product = useShop(shop => productId && shop.get('product', productId), [productId]);

  const choices = {
    productId: {
      title: t('product'),
      options: product ? [{ value: productId, label: product.name }] : [],
    },
    warehouseId: {
      title: t('common:warehouse'),
      options: warehouses.map(({ id, name }) => ({ value: id, label: name })),
    },
    type: {
      title: t('movements.type'),
      options: MOVEMENT_TYPES.map(value => ({ value, label: t(`movements.types.${value}`) })),
    },
  };

  const close = () => setOpenName(null);
  const pick = value => {
    onChange({ ...filters, [openName]: value });
    close();
  };

  return (
    <View style={styles.chips}>
      {Object.entries(choices).map(([name, { title, options }]) => {
        const chosen = options.find(option => option.value === filters[name]);
        return (
          <ChoiceChip
            key={name}
            icon="chevron-down"
            label={chosen?.label ?? title}
            chosen={Boolean(chosen)}
            onPress={() => setOpenName(name)}
          />
        );
      })}
      {openName === 'productId' && (
        <ProductChoiceSheet
          withArchived
          onPick={({ id }) => pick(id)}
          onClose={close}
          footer={
            <ActionButton variant="outlined" label={t('movements.any')} onPress={() => pick()} />
          }
        />
      )}
      {openName && openName !== 'productId' && (
        <PickerSheet
          title={choices[openName].title}
          options={[{ label: t('movements.any') }, ...choices[openName].options]}
          value={filters[openName]}
          onPick={option => pick(option.value)}
          onClose={close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
