import { useTranslation } from 'react-i18next';

import { barcodesOf } from '../../../domain/codes.js';
import { PRICE_FIELDS } from '../../../domain/pricing.js';
import { useShop } from '../../hooks/useShop.js';
import { useActiveRecords } from '../../parts/records/useRecords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { StatusTag } from '../../widgets/StatusTag.js';

/** A product's name, barcodes, balance in each warehouse and three prices. */
export const ProductSummary = ({ product }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const warehouses = useActiveRecords('warehouse');
  const qtyIn = useShop(shop => warehouseId => shop.stock(product.id, warehouseId), [product.id]);

  return (
    <>
      <DetailSection>
        <AppText role="heading" size="heading" tone="heading" bold>
          {product.name}
        </AppText>
        {product.deleted && <StatusTag label={t('common:archived')} icon="archive-outline" />}
        {product.service && <StatusTag label={t('catalogue:service.tag')} />}
        {barcodesOf(product).map(code => (
          <DetailLine key={code} label={t('barcode')} value={code} />
        ))}
      </DetailSection>
      {!product.service && (
        <DetailSection title={t('inStock')}>
          {warehouses.map(({ id, name }) => (
            <DetailLine key={id} label={name} value={format.qty(qtyIn(id), product.unit)} />
          ))}
          {warehouses.length === 0 && (
            <AppText tone="secondary">{t('common:noWarehouses')}</AppText>
          )}
        </DetailSection>
      )}
      <DetailSection title={t('pricesTitle')}>
        {PRICE_FIELDS.map(field => (
          <DetailLine
            key={field}
            label={t(`prices.${field}`)}
            value={format.money(product[field], product.priceCurrency)}
          />
        ))}
      </DetailSection>
    </>
  );
};
