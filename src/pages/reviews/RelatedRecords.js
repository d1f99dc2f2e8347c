import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';

const PAGES = {
  sale: saleId => ['SaleDetail', { saleId }],
  return: id => ['ReturnDetail', { returnId: id }],
  contract: contractId => ['ContractDetail', { contractId }],
  customer: customerId => ['Debtor', { customerId }],
  supplier: supplierId => ['Supplier', { supplierId }],
  transfer: transferId => ['Transfer', { transferId }],
};

const pageOf = ({ type, id, kind, refId }) =>
  type === 'payment' ? PAGES[kind === 'debt' ? 'customer' : kind](refId) : PAGES[type](id);

/** Links to some of the `records` that the server names for a review, under a `title`. */
export const RelatedRecords = ({ title, records }) => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const { openScreen } = useScreens();
  if (records.length === 0) return null;

  const noteOf = ({ type, at, byName, accountName, phone, owed, state, status, voided }) =>
    [
      at && format.dateTime(at),
      byName,
      accountName,
      format.phone(phone),
      (owed > 0 || state === 'closed') &&
        t('related.owed', { amount: format.money(owed), context: type }),
      (voided || status === 'voided' || state === 'cancelled') && t('money:voided'),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <DetailSection title={title}>
      {records.map(record => (
        <DetailLine
          key={record.id}
          label={record.name ?? t(`related.types.${record.type}`, { number: record.number })}
          value={record.amount && format.money(record.amount, record.currency)}
          note={noteOf(record)}
          onPress={() => openScreen(...pageOf(record))}
        />
      ))}
    </DetailSection>
  );
};
