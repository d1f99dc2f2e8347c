import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendWrite } from '../../actions/commands.js';
import { useShop } from '../../hooks/useShop.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { DeleteButton } from '../parts/DeleteButton.js';
import { useAttempt } from '../parts/useAttempt.js';
import { AdjustmentSheet } from './AdjustmentSheet.js';
import { MissingRecord } from './MissingRecord.js';
import { ProductSummary } from './ProductSummary.js';
import { SerialList } from './SerialList.js';
import { useWorkplace } from './useWorkplace.js';

/** One product: its balances, prices and serials, and the ways to change it. */
export const ProductPage = ({ navigation, route }) => {
  const { t } = useTranslation('stock');
  const { productId, warehouseId } = route.params;
  const attempt = useAttempt();
  const { isOwner } = useWorkplace();
  const product = useShop(shop => shop.get('product', productId), [productId]);
  const [isAdjusting, setIsAdjusting] = useState(false);

  if (!product) return <MissingRecord />;

  const summary = (
    <>
      <ProductSummary product={product} />
      {isOwner && (
        <ActionButton
          variant="outlined"
          icon="scale-balance"
          label={t('adjust.title')}
          onPress={() => setIsAdjusting(true)}
        />
      )}
    </>
  );

  const restore = () => attempt(sendWrite('PATCH', `/products/${productId}`, { deleted: false }));

  const actions = product.deleted ? (
    isOwner && (
      <ActionButton variant="outlined" icon="restore" label={t('restore')} onPress={restore} />
    )
  ) : (
    <ButtonRow>
      {isOwner && (
        <DeleteButton
          path={`/products/${productId}`}
          name={product.name}
          onDeleted={navigation.goBack}
        />
      )}
      <ActionButton
        label={t('edit')}
        onPress={() => navigation.navigate('ProductForm', { productId })}
      />
    </ButtonRow>
  );

  return (
    <PageFrame scroll={!product.serialTracked} footer={actions}>
      {product.serialTracked ? <SerialList productId={productId} header={summary} /> : summary}
      {isAdjusting && (
        <AdjustmentSheet
          product={product}
          warehouseId={warehouseId}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </PageFrame>
  );
};
