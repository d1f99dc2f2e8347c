import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { transferTag } from './transferTag.js';

const signed = (name, note) => (note ? `${name}: ${note}` : name);

/** Where a transfer goes, how it ended, and what was sent and arrived. */
export const TransferDetails = ({ transfer }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();

  const describe = ({ qty, acceptedQty, unit, serialIds, serialCodes, acceptedSerialIds }) => {
    const isShort = transfer.status === 'partial' && acceptedQty < qty;
    const sent = format.qty(qty, unit);
    const nameUnit = (code, index) =>
      isShort && !acceptedSerialIds.includes(serialIds[index])
        ? t('transfers.didNotArrive', { code })
        : code;
    return {
      value: isShort ? t('serials.some', { some: format.qty(acceptedQty), all: sent }) : sent,
      tone: isShort ? 'bad' : 'heading',
      note: serialCodes.map(nameUnit).join('\n'),
    };
  };

  return (
    <>
      <DetailSection>
        <DetailLine label={t('transfers.status')}>
          <StatusTag {...transferTag(transfer, t)} />
        </DetailLine>
        <DetailLine label={t('transfers.from')} value={transfer.fromName} />
        <DetailLine label={t('transfers.to')} value={transfer.toName} />
        <DetailLine
          label={t('transfers.sentAt')}
          value={format.dateTime(transfer.sentAt)}
          note={signed(transfer.sentByName, transfer.sentNote)}
        />
        {transfer.acceptedAt && (
          <DetailLine
            label={t('transfers.acceptedAt')}
            value={format.dateTime(transfer.acceptedAt)}
            note={signed(
              transfer.closedByName,
              transfer.note !== transfer.sentNote && transfer.note
            )}
          />
        )}
      </DetailSection>
      <DetailSection title={t('goods')}>
        {transfer.lines.map((line, index) => (
          <DetailLine key={index} label={line.productName} {...describe(line)} />
        ))}
      </DetailSection>
    </>
  );
};
