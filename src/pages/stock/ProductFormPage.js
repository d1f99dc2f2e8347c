import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { knownFromSearch } from '../../parts/products/productFields.js';
import { MissingRecord } from '../../parts/records/MissingRecord.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { ProductForm } from './ProductForm.js';

/** Edits the product `productId`, or adds one from `searched` text. */
export const ProductFormPage = ({ navigation, route }) => {
  const { t } = useTranslation('stock');
  const toast = useToast();
  const { productId, searched = '' } = route.params ?? {};
  const product = useShop(shop => productId && shop.get('product', productId), [productId]);

  useEffect(() => {
    if (productId) navigation.setOptions({ title: t('editProduct') });
  }, [navigation, productId, t]);

  const finish = () => {
    toast(t('common:saved'));
    navigation.goBack();
  };

  if (productId && !product) return <MissingRecord />;
  return <ProductForm product={product} known={knownFromSearch(searched)} onSaved={finish} />;
};
