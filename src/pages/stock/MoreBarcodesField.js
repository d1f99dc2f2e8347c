import { useTranslation } from 'react-i18next';

import { MAX_MORE_BARCODES } from '../../../domain/schemas/catalogue.js';
import { BarcodeField } from '../../parts/scanning/BarcodeField.js';
import { ActionButton } from '../../widgets/ActionButton.js';

const MoreBarcodesField = ({ value: codes, error, onChange }) => {
  const { t } = useTranslation('catalogue');
  const setCode = (at, text) =>
    onChange(latest => latest.map((code, place) => (place === at ? text : code)));

  return (
    <>
      {codes.map((code, at) => (
        <BarcodeField
          key={at}
          label={t('barcodes.numbered', { number: at + 2 })}
          value={code}
          error={at === codes.length - 1 ? error : undefined}
          autoFocus={!code}
          onChange={text => setCode(at, text)}
        />
      ))}
      {codes.length < MAX_MORE_BARCODES && codes.every(Boolean) && (
        <ActionButton
          variant="text"
          icon="plus"
          label={t('barcodes.add')}
          onPress={() => onChange([...codes, ''])}
        />
      )}
    </>
  );
};

/** A field of a list of barcodes. It saves them as lines of one text, which a form can compare. */
export const MORE_BARCODES_TYPE = {
  Field: MoreBarcodesField,
  clean: codes =>
    codes
      .map(code => code.trim())
      .filter(Boolean)
      .join('\n'),
};

/** A form's body as the server takes it, with those lines as a list. */
export const withBarcodeList = ({ moreBarcodes: lines, ...body }) =>
  lines === undefined ? body : { ...body, moreBarcodes: lines.split('\n').filter(Boolean) };
