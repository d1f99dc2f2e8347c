import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { readScan } from '../../../domain/codes.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useServices } from '../../hooks/useServices.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { ProductChoiceSheet } from '../../parts/products/ProductChoiceSheet.js';
import { serialEntry } from '../../parts/serials/newSerials.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { missDismissed } from '../../reducers/cart.js';
import { unknownCodeMiss } from '../../till/misses.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useTill } from '../sale/useTill.js';
import { AdjustmentSheet } from './AdjustmentSheet.js';
import { ShelvedProductForm } from './ShelvedProductForm.js';
import { barcodeFor, labelOn, withBarcode } from './unknownCode.js';

/**
 * The owner says whose `code` the till did not know: a new product's, or one's that the shop has.
 * Goods with no stock on record are counted, and then the till scans the code again.
 */
export const UnknownCodePage = ({ navigation, route }) => {
  const { t } = useTranslation('catalogue');
  const { code } = route.params;
  const { warehouseId } = useTill().cart;
  const { shop } = useServices();
  const { openScreen } = useScreens();
  const dispatch = useDispatch();
  const format = useFormat();
  const confirm = useConfirm();
  const write = useWrite();
  const attempt = useAttempt();
  const [isChoosing, setIsChoosing] = useState(false);
  const [counting, setCounting] = useState(null);
  const [scanned, sell] = useState(null);
  const scan = readScan(code);

  useEffect(() => navigation.setOptions({ title: code }), [navigation, code]);

  // The form goes first, or it would ask about text that was typed before a product was chosen.
  useEffect(() => {
    if (!scanned) return;
    dispatch(missDismissed(unknownCodeMiss(code).key));
    openScreen('Sale', { scanned });
  }, [scanned, code, dispatch, openScreen]);

  const count = (product, isUnit) => {
    const serials = serialEntry(isUnit ? [[scan.serial]] : []);
    setCounting({ product, known: { serials, reason: t('unknown.countReason') } });
  };

  // The owner may have corrected the barcode in the form.
  const sellNew = product => {
    if (product.serialTracked)
      return count(product, !shop.findCode(scan) && !barcodeFor(scan, product));
    return sell(shop.findCode(scan) ? code : product.barcode || code);
  };

  const giveTo = async product => {
    const [barcode, label] = [barcodeFor(scan, product), labelOn(scan, product)];
    if (barcode) {
      const isSure = await confirm({
        title: t('unknown.giveQuestion', { code: barcode, name: product.name }),
        text: label && t('unknown.isLabel', { qty: format.qty(label.qty, 'kg') }),
        confirmLabel: t('unknown.give'),
      });
      if (!isSure) return;
      await write('PATCH', `/products/${product.id}`, withBarcode(product, barcode));
    }
    setIsChoosing(false);
    if (barcode && (product.service || shop.stock(product.id, warehouseId) > 0)) sell(code);
    else count(product, !barcode);
  };

  if (scanned) return null;
  return (
    <>
      <ShelvedProductForm
        scan={scan}
        warehouseId={warehouseId}
        above={
          <ActionButton
            variant="outlined"
            icon="magnify"
            label={t('unknown.choose')}
            onPress={() => setIsChoosing(true)}
          />
        }
        onSaved={sellNew}
      />
      {isChoosing && (
        <ProductChoiceSheet
          warehouseId={warehouseId}
          onPick={product => attempt(() => giveTo(product))}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {counting && (
        <AdjustmentSheet {...counting} warehouseId={warehouseId} onClose={() => sell(code)} />
      )}
    </>
  );
};
