import { useTranslation } from 'react-i18next';

import { readScan } from '../../../domain/codes.js';
import { isGtin } from '../../../domain/gtin.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { ScannableField } from './ScannableField.js';

/** A product's barcode, typed or read by the camera. */
export const BarcodeField = ({ onChange, ...fieldProps }) => {
  const { t } = useTranslation('stock');

  const takeFrame = (codes, closeCamera) => {
    const scans = codes
      .map(({ value, format }) => readScan(value, format))
      .filter(scan => !scan.misread && scan.barcode);
    // A box also carries serials, so a retail barcode wins over its other labels.
    const scan = scans.find(({ barcode }) => isGtin(barcode)) ?? scans[0];
    if (!scan) return;
    onChange(scan.barcode);
    closeCamera();
  };

  return (
    <ScannableField {...fieldProps} onChange={onChange} onCodes={takeFrame}>
      <NoticeBanner text={t('aimAtCode')} />
    </ScannableField>
  );
};
