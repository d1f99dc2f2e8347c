import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingCommands } from '../../hooks/usePendingCommands.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { CounterOutcome } from '../../parts/receipts/CounterOutcome.js';
import { ReceiptPaper } from '../../parts/receipts/ReceiptPaper.js';
import { saleReceipt } from '../../parts/receipts/saleReceipt.js';
import { ShareReceiptButton } from '../../parts/receipts/ShareReceiptButton.js';
import { useReceiptWords } from '../../parts/receipts/useReceiptWords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { KeyboardScanner } from '../sale/KeyboardScanner.js';

/** The money that crosses the counter last. */
const outcomeOf = ({ total, currency, change, exchange }, t) => {
  if (change) return { ...change, caption: t('pay.changeFrom', { name: change.accountName }) };
  if (!exchange) return { amount: total, currency };
  const { paidOut } = exchange;
  return paidOut
    ? { ...paidOut, caption: t('returns:saved.handBack', { name: paidOut.accountName }) }
    : { amount: total - exchange.amount, currency, caption: t('returns:exchange.difference') };
};

/** The finished sale: the change to give, and the receipt to share. A scan starts the next one. */
export const SaleReceipt = ({ sale: completed }) => {
  const { t } = useTranslation('sale');
  // A sale that was queued gains its number here once the server has it.
  const numbered = useShop(
    shop => {
      const known = !completed.number && shop.get('sale', completed.id);
      return known?.number ? known : null;
    },
    [completed]
  );
  const sale = numbered ?? completed;
  const navigation = useNavigation();
  const format = useFormat();
  const { openScreen } = useScreens();
  const receipt = saleReceipt(sale, useReceiptWords());
  const waiting = usePendingCommands();
  const state = waiting.find(command => command.clientId === sale.clientId)?.state;
  const stuck = waiting.filter(command => ['otherEmployee', 'setAside'].includes(command.state));
  const names = [...new Set(stuck.map(command => command.makerName))].join(', ');
  const outcome = outcomeOf(sale, t);

  // A new title renders the whole navigator, which the change to give should not wait for.
  useEffect(() => {
    const frame = requestAnimationFrame(() => navigation.setOptions({ title: t('receipt.title') }));
    return () => cancelAnimationFrame(frame);
  }, [navigation, t]);

  const footer = (
    <DoubleTapGuard>
      <ButtonRow>
        <ShareReceiptButton variant="outlined" receipt={receipt} />
        <ActionButton label={t('receipt.newSale')} onPress={navigation.goBack} />
      </ButtonRow>
    </DoubleTapGuard>
  );

  return (
    <PageFrame scroll footer={footer}>
      <KeyboardScanner onScan={scanned => openScreen('Sale', { scanned })} />
      <CounterOutcome
        title={t('receipt.done')}
        caption={outcome.caption}
        amount={format.money(outcome.amount, outcome.currency)}
      />
      {state && (
        <NoticeBanner
          tone="accent"
          icon="clock-outline"
          text={state === 'blocked' ? t('receipt.blocked', { names }) : t('receipt.pending')}
        />
      )}
      <ReceiptPaper receipt={receipt} />
    </PageFrame>
  );
};
