import { useTranslation } from 'react-i18next';

import { acceptanceSchema } from '../../../domain/schemas/stock.js';
import { useShop } from '../../hooks/useShop.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useFormat } from '../parts/useFormat.js';
import { SerialChoiceField } from '../stock/SerialChoiceField.js';
import { useRefusalText } from '../stock/useRefusalText.js';

const isTracked = line => line.serialIds.length > 0;
const nameOfLine = index => `line${index}`;

const allArrived = lines =>
  Object.fromEntries(
    lines.map((line, index) => [nameOfLine(index), isTracked(line) ? line.serialIds : line.qty])
  );

const arrivals = (lines, values) =>
  lines.map((line, index) => {
    const arrived = values[nameOfLine(index)];
    const counted = isTracked(line)
      ? { qty: arrived.length, serialIds: arrived }
      : { qty: arrived };
    return { productId: line.productId, ...counted };
  });

/** Counts what arrived of each line, by serial where tracked, with a note on what did not. */
export const ShortageSheet = ({ transfer, onAccept, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const refusalText = useRefusalText();
  const serialOf = useShop(shop => id => shop.get('serial', id), []);
  const { lines } = transfer;

  const lineField = (line, index) => {
    const field = { name: nameOfLine(index), label: line.productName, required: true };
    if (isTracked(line)) {
      const serials = line.serialIds.map(serialOf).filter(Boolean);
      return { ...field, component: SerialChoiceField, serials };
    }
    const qty = format.qty(line.qty, line.unit);
    return {
      ...field,
      type: 'quantity',
      unit: line.unit,
      suffix: format.unit(line.unit),
      allowZero: true,
      hint: t('transfers.wasSent', { qty }),
      validate: arrived => arrived > line.qty && t('transfers.moreThanSent', { qty }),
    };
  };

  const fields = values => [
    ...lines.map(lineField),
    {
      name: 'note',
      label: t('transfers.shortageNote'),
      required: arrivals(lines, values).some(({ qty }, index) => qty < lines[index].qty),
    },
  ];

  const accept = async body => {
    await onAccept(body);
    onClose();
  };

  return (
    <FullSheet title={t('transfers.shortage')} onClose={onClose}>
      <ShopForm
        above={<NoticeBanner text={t('transfers.countArrived', { name: transfer.fromName })} />}
        fields={fields}
        initialValues={allArrived(lines)}
        schema={acceptanceSchema}
        toBody={values => ({ lines: arrivals(lines, values), note: values.note })}
        submitLabel={t('transfers.accept')}
        onSubmit={accept}
        describeError={refusalText}
      />
    </FullSheet>
  );
};
