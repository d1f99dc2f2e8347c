import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FullSheet } from '../../widgets/FullSheet.js';
import { SearchField } from '../../widgets/SearchField.js';
import { ProductList } from './ProductList.js';

/** A sheet in which one product is found and picked. */
export const ProductChoiceSheet = ({ warehouseId, footer, onPick, onClose }) => {
  const { t } = useTranslation('stock');
  const [query, setQuery] = useState('');

  return (
    <FullSheet
      title={t('product')}
      onClose={onClose}
      header={<SearchField label={t('findProduct')} value={query} onChange={setQuery} />}
      footer={footer}
    >
      <ProductList query={query} warehouseId={warehouseId} onPressItem={onPick} />
    </FullSheet>
  );
};
