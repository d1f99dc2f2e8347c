import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { SearchField } from '../../widgets/SearchField.js';
import { ProductList } from './ProductList.js';

/** A sheet in which one product is found and picked. `onCreate` gets what was searched for. */
export const ProductChoiceSheet = ({ warehouseId, onPick, onCreate, onClose }) => {
  const { t } = useTranslation('stock');
  const [query, setQuery] = useState('');

  return (
    <FullSheet
      title={t('product')}
      onClose={onClose}
      header={<SearchField label={t('findProduct')} value={query} onChange={setQuery} />}
      footer={
        onCreate && (
          <ActionButton
            variant="outlined"
            icon="plus"
            label={t('newProduct')}
            onPress={() => onCreate(query)}
          />
        )
      }
    >
      <ProductList query={query} warehouseId={warehouseId} onPressItem={onPick} />
    </FullSheet>
  );
};
