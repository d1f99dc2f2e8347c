import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { addQty } from '../../../domain/quantity.js';
import { useShop } from '../../hooks/useShop.js';
import { DeleteButton } from '../../parts/records/DeleteButton.js';
import { MissingRecord } from '../../parts/records/MissingRecord.js';
import { RestoreButton } from '../../parts/records/RestoreButton.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { AdjustmentSheet } from './AdjustmentSheet.js';
import { ProductSummary } from './ProductSummary.js';
import { SerialList } from './SerialList.js';

const stockEverywhere = (shop, productId) =>
  shop.all('warehouse').reduce((sum, { id }) => addQty(sum, shop.stock(productId, id)), 0);

/** One product: its balances, prices and serials, and the ways to change it. */
export const ProductPage = ({ navigation, route }) => {
  const { t } = useTranslation('stock');
  const { productId, warehouseId } = route.params;
  const format = useFormat();
  const isOwner = useSelector(selectIsOwner);
  const product = useShop(shop => shop.get('product', productId), [productId]);
  const stock = useShop(shop => stockEverywhere(shop, productId), [productId]);
  const [isAdjusting, setIsAdjusting] = useState(false);

  if (!product) return <MissingRecord />;

  const summary = (
    <>
      <ProductSummary product={product} />
      {isOwner && !product.service && (
        <ActionButton
          variant="outlined"
          icon="scale-balance"
          label={t('adjust.title')}
          onPress={() => setIsAdjusting(true)}
        />
      )}
    </>
  );

  const path = `/products/${productId}`;
  const restoring = isOwner ? (
    <RestoreButton path={path} record={product} />
  ) : (
    <NoticeBanner text={t('shelves:archive.ownerRestores')} />
  );
  const actions = product.deleted ? (
    restoring
  ) : (
    <ButtonRow>
      {isOwner && (
        <DeleteButton
          path={path}
          warning={stock > 0 && t('removal.stockLeft', { qty: format.qty(stock, product.unit) })}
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
      {product.serialTracked ? (
        <SerialList
          productId={productId}
          header={summary}
          onPressItem={({ id: serialId }) => navigation.navigate('SerialStory', { serialId })}
        />
      ) : (
        summary
      )}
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
