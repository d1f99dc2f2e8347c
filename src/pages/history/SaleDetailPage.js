import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isReturnable } from '../../../domain/returns.js';
import { canVoidOn } from '../../../domain/saleRules.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useToday } from '../../hooks/useToday.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { saleReceipt } from '../../parts/receipts/saleReceipt.js';
import { ShareReceiptButton } from '../../parts/receipts/ShareReceiptButton.js';
import { useReceiptWords } from '../../parts/receipts/useReceiptWords.js';
import { useSale } from '../../parts/sales/useSale.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SaleReturns } from './SaleReturns.js';
import { SaleSections } from './SaleSections.js';
import { VoidSheet } from './VoidSheet.js';

const SaleDetail = ({ sale, isPending }) => {
  const { t } = useTranslation('history');
  const format = useFormat();
  const receipt = saleReceipt(sale, useReceiptWords());
  const today = useToday();
  const isOwner = useSelector(selectIsOwner);
  const [isVoiding, setIsVoiding] = useState(false);
  const { openScreen } = useScreens();
  const isWhole = sale.status === 'done' && !sale.returned && !sale.exchange;
  const canVoid = isOwner && !isPending && isWhole && canVoidOn(sale, today);

  const footer = (
    <>
      {isReturnable(sale) && (
        <ActionButton
          variant="outlined"
          icon="keyboard-return"
          label={t('returns:open')}
          onPress={() => openScreen('Return', { saleId: sale.id, sale })}
        />
      )}
      <ButtonRow>
        {canVoid && (
          <ActionButton
            variant="danger"
            label={t('void.open')}
            onPress={() => setIsVoiding(true)}
          />
        )}
        <ShareReceiptButton receipt={receipt} />
      </ButtonRow>
    </>
  );

  return (
    <PageFrame scroll footer={footer}>
      {isPending && (
        <NoticeBanner tone="accent" icon="clock-outline" text={t('sale:receipt.pending')} />
      )}
      {sale.void ? (
        <NoticeBanner
          tone="bad"
          icon="cancel"
          text={t('void.by', { ...sale.void, time: format.dateTime(sale.void.at) })}
        />
      ) : null}
      {sale.flags.length > 0 && (
        <NoticeBanner tone="accent" icon="flag-outline" text={t('waitsForOwner')} />
      )}
      {sale.arrivedAt ? (
        <NoticeBanner
          tone="accent"
          icon="clock-outline"
          text={t('counts:arrivedLate', { time: format.dateTime(sale.arrivedAt) })}
        />
      ) : null}
      {sale.returned && <SaleReturns sale={sale} />}
      <SaleSections sale={sale} />
      {isVoiding && <VoidSheet saleId={sale.id} onClose={() => setIsVoiding(false)} />}
    </PageFrame>
  );
};

/** One sale. A list passes the `sale` that it has, so the page opens at once and offline. */
export const SaleDetailPage = ({ navigation, route }) => {
  const { t } = useTranslation('sale');
  const { saleId, sale: listed } = route.params;
  const query = useSale(saleId, listed);
  const number = query.data?.number;

  useEffect(() => {
    if (number) navigation.setOptions({ title: t('receipt.number', { number }) });
  }, [navigation, t, number]);

  return (
    <QueryView query={query}>{shown => <SaleDetail sale={shown} isPending={!number} />}</QueryView>
  );
};
