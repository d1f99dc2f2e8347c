import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';
import { useCancelQuestion, useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useMissText } from '../sale/useTillErrorText.js';

/** For each doubt of `saleDoubts`, the figures that its question names. */
const FIGURES = {
  missedScans: ({ cart, missText }) => ({ misses: cart.misses.map(missText).join('\n') }),
  shortPayment: ({ sale, money }) => ({ name: sale.customerName, amount: money(sale.credit) }),
  absurdTender: ({ sale: { tenders, change, total, currency }, money }) => ({
    given: tenders.map(tender => money(tender.amount, tender.currency)).join(' + '),
    total: money(total, currency),
    change: money(change.amount, change.currency),
  }),
  shortDrawer: ({ sale: { change }, held, money }) => ({
    name: change.accountName,
    held: money(held, change.currency),
    change: money(change.amount, change.currency),
  }),
  shortRefund: ({ sale: { exchange }, held, money }) => ({
    name: exchange.paidOut.accountName,
    held: money(held, exchange.paidOut.currency),
    amount: money(exchange.paidOut.amount, exchange.paidOut.currency),
  }),
  pastStart: ({ sale, dueDate, day }) => ({
    start: day(sale.contract.startDate),
    due: day(dueDate),
  }),
  farStart: ({ sale, dueDate, day }) => ({
    start: day(sale.contract.startDate),
    due: day(dueDate),
  }),
};

/** `askAbout(doubts, sale, cart)` puts each doubt to the cashier, and resolves true if all got a yes. */
export const useSaleQuestions = () => {
  const { t } = useTranslation('sale');
  const { money, day } = useFormat();
  const missText = useMissText();
  const confirm = useConfirm();
  const cancelQuestion = useCancelQuestion();

  // A scan leaves this page and changes the cart, so a yes would complete another sale.
  useFocusEffect(useCallback(() => cancelQuestion, [cancelQuestion]));

  return async (doubts, sale, cart) => {
    for (const { name, ...facts } of doubts) {
      const replace = FIGURES[name]({ ...facts, sale, cart, money, day, missText });
      const isConfirmed = await confirm({
        title: t(`doubt.${name}.title`, { replace }),
        text: t(`doubt.${name}.text`, { replace }),
        confirmLabel: t(`doubt.${name}.yes`),
        cancelLabel: t('common:back'),
      });
      if (!isConfirmed) return false;
    }
    return true;
  };
};
