import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { SearchField } from '../../widgets/SearchField.js';
import { ProductList } from './ProductList.js';

/** A sheet in which one product is found and picked. `onCreate(searched)` offers a new one. */
export const ProductChoiceSheet = ({
  warehouseId,
  withArchived,
  footer,
  onPick,
  onCreate,
  onClose,
}) => {
  const { t } = useTranslation('stock');
  const [query, setQuery] = useState('');

  const createButton = (
    <ActionButton
      variant="outlined"
      icon="plus"
      label={t('newProduct')}
      onPress={() => onCreate(query)}
    />
  );

  return (
    <FullSheet
      title={t('product')}
      onClose={onClose}
      header={<SearchField label={t('findProduct')} value={query} onChange={setQuery} />}
      footer={onCreate ? createButton : footer}
    >
      <ProductList
        query={query}
        warehouseId={warehouseId}
        withArchived={withArchived}
        onPressItem={onPick}
      />
    </FullSheet>
  );
};
