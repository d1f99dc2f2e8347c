import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { MissingRecord } from '../parts/MissingRecord.js';
import { ProductForm } from './ProductForm.js';

/** Edits the product `productId`, or adds one, which may start from a scanned `barcode`. */
export const ProductFormPage = ({ navigation, route }) => {
  const { t } = useTranslation('stock');
  const toast = useToast();
  const { productId, barcode } = route.params ?? {};
  const product = useShop(shop => productId && shop.get('product', productId), [productId]);

  useEffect(() => {
    if (productId) navigation.setOptions({ title: t('editProduct') });
  }, [navigation, productId, t]);

  const finish = () => {
    toast(t('common:saved'));
    navigation.goBack();
  };

  if (productId && !product) return <MissingRecord />;
  return <ProductForm product={product} barcode={barcode} onSaved={finish} />;
};
