import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelExchange } from '../../actions/exchange.js';
import { ApprovalSheet } from '../../parts/approvals/ApprovalSheet.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { askedOfOwner } from '../../till/exchange.js';
import { viewPayment } from '../../till/tillView.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useCartActions } from './useCartActions.js';
import { useTillErrorText } from './useTillErrorText.js';

/** Over a cart with an exchange: what comes back and what that pays, and anything in its way. */
export const ExchangeNotice = ({ till, style }) => {
  const { t } = useTranslation('returns');
  const format = useFormat();
  const errorText = useTillErrorText();
  const confirm = useConfirm();
  const { run } = useCartActions();
  const [isAsking, setIsAsking] = useState(false);
  const { exchange } = till.cart;
  const { refund, offDebt, refusal } = viewPayment(till, till.context).plan.exchange;
  const [first, ...more] = exchange.lines.map(({ line }) => exchange.sale.lines[line].name);
  const goods = more.length > 0 ? t('common:andMore', { first, more: more.length }) : first;
  const text = [
    t('exchange.of', { goods }),
    refund > 0 && t('exchange.pays', { amount: format.money(refund, till.review.currency) }),
    offDebt > 0 && `${t('offDebt')}: ${format.money(offDebt)}`,
  ];
  const mayAsk = refusal?.details.reason === 'needsApproval';
  const stopAsking = () => setIsAsking(false);

  const cancel = async () => {
    const question = {
      title: t('exchange.cancelQuestion'),
      confirmLabel: t('exchange.cancel'),
      cancelLabel: t('common:back'),
    };
    if (await confirm(question)) run(cancelExchange());
  };

  return (
    <>
      <NoticeBanner
        tone="accent"
        icon="swap-horizontal"
        text={text.filter(Boolean).join('\n')}
        action={{ label: t('common:cancel'), spokenLabel: t('exchange.cancel'), onPress: cancel }}
        style={style}
      />
      {refusal && refusal.code !== 'insufficient_balance' && (
        <NoticeBanner
          tone="bad"
          text={errorText(refusal)}
          action={mayAsk && { label: t('approvals:ask'), onPress: () => setIsAsking(true) }}
          style={style}
        />
      )}
      {isAsking && (
        <ApprovalSheet
          command="return"
          body={askedOfOwner(exchange)}
          onAllowed={stopAsking}
          onClose={stopAsking}
        />
      )}
    </>
  );
};
