import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductList } from '../../parts/products/ProductList.js';
import { useWorkplace } from '../../parts/warehouses/useWorkplace.js';
import { WarehousePicker } from '../../parts/warehouses/WarehousePicker.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';

/** Every product with its balance in one warehouse, from the phone's own copy. */
export const StockListPage = ({ navigation }) => {
  const { t } = useTranslation('stock');
  const workplace = useWorkplace();
  const [chosenId, setChosenId] = useState(null);
  const [query, setQuery] = useState('');
  const warehouseId = (workplace.hasChoice && chosenId) || workplace.warehouseId;

  const openProduct = useCallback(
    product => navigation.navigate('Product', { productId: product.id, warehouseId }),
    [navigation, warehouseId]
  );

  return (
    <PageFrame
      header={
        <>
          {workplace.hasChoice && <WarehousePicker value={warehouseId} onChange={setChosenId} />}
          <SearchField label={t('findProduct')} value={query} onChange={setQuery} />
        </>
      }
      footer={
        <ActionButton
          icon="plus"
          label={t('newProduct')}
          onPress={() => navigation.navigate('ProductForm', { searched: query })}
        />
      }
    >
      <ProductList withArchived query={query} warehouseId={warehouseId} onPressItem={openProduct} />
    </PageFrame>
  );
};
