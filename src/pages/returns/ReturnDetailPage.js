import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { CounterOutcome } from '../../parts/receipts/CounterOutcome.js';
import { ReceiptPaper } from '../../parts/receipts/ReceiptPaper.js';
import { ShareReceiptButton } from '../../parts/receipts/ShareReceiptButton.js';
import { useReceiptWords } from '../../parts/receipts/useReceiptWords.js';
import { returnReceipt } from '../../parts/returns/returnReceipt.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';

/** What the shop keeps of a return, and the buyer's receipt leaves out. */
const ShopFacts = ({ record }) => {
  const { t } = useTranslation('returns');
  const { openScreen } = useScreens();
  const { lines, warehouseId, paidOut, approvedByName, saleId, exchange } = record;
  const warehouse = useShop(shop => shop.get('warehouse', warehouseId), [warehouseId]);
  const faulty = lines.filter(line => !line.restock).map(line => line.name);
  const facts = [
    [t('handedInAt'), warehouse?.name],
    [t('writtenOff'), faulty.join(', ')],
    [t('common:account'), paidOut?.accountName],
    [t('approvedBy'), approvedByName],
  ];

  return (
    <DetailSection>
      {facts.map(([label, value]) =>
        value ? <DetailLine key={label} label={label} value={value} /> : null
      )}
      <DetailLine label={t('openSale')} onPress={() => openScreen('SaleDetail', { saleId })} />
      {exchange && (
        <DetailLine
          label={t('exchange.openSale')}
          onPress={() => openScreen('SaleDetail', { saleId: exchange.saleId })}
        />
      )}
    </DetailSection>
  );
};

const ReturnDetail = ({ record, isNew, onDone }) => {
  const { t } = useTranslation('returns');
  const words = useReceiptWords();
  const receipt = returnReceipt(record, words);
  const { paidOut } = record;
  const amount = paidOut && words.format.money(paidOut.amount, paidOut.currency);

  const footer = (
    <DoubleTapGuard>
      <ButtonRow>
        <ShareReceiptButton receipt={receipt} variant={isNew ? 'outlined' : 'filled'} />
        {isNew && <ActionButton label={t('saved.done')} onPress={onDone} />}
      </ButtonRow>
    </DoubleTapGuard>
  );

  return (
    <PageFrame scroll footer={footer}>
      {isNew && (
        <CounterOutcome
          title={t('saved.title')}
          caption={
            paidOut ? t('saved.handBack', { name: paidOut.accountName }) : t('saved.noMoney')
          }
          amount={amount}
        />
      )}
      {!record.number && (
        <NoticeBanner tone="accent" icon="clock-outline" text={t('sale:receipt.pending')} />
      )}
      <ReceiptPaper receipt={receipt} />
      <ShopFacts record={record} />
    </PageFrame>
  );
};

/** One return, with its receipt. Whoever has the `record` passes it, so the page opens at once. */
export const ReturnDetailPage = ({ navigation, route }) => {
  const { returnId: id, record: given, isNew } = route.params;
  const recent = useShop(shop => shop.get('return', id), [id]);
  const query = useQuery(recent || given ? null : `/returns/${id}`);

  return (
    <QueryView query={{ ...query, data: recent ?? given ?? query.data }}>
      {record => (
        <ReturnDetail record={record} isNew={isNew} onDone={() => navigation.popToTop()} />
      )}
    </QueryView>
  );
};
