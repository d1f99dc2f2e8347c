import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { overdraftProblem } from '../../../domain/payments.js';
import { submitCommand } from '../../actions/commands.js';
import { startExchange } from '../../actions/exchange.js';
import { syncNow } from '../../actions/sync.js';
import { useClientId } from '../../hooks/useClientId.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useServices } from '../../hooks/useServices.js';
import { useOverdraftQuestion } from '../../parts/accounts/useOverdraftQuestion.js';
import { selectIsOwner } from '../../selectors/session.js';
import { askedOfOwner } from '../../till/exchange.js';
import { useLeaveGuard } from '../../widgets/overlay/useLeaveGuard.js';

/**
 * `takeBack()` saves a planned return, and `exchange()` takes it to the till. For a cashier each first
 * becomes a `question`, the props of an `ApprovalSheet`. A `refusal` lasts while the plan is the same.
 */
export const useReturnSaving = (sale, { record, body }, { hasTypedText }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { shop } = useServices();
  const { openScreen } = useScreens();
  const isOwner = useSelector(selectIsOwner);
  const mayOverdraw = useOverdraftQuestion();
  const whileSaving = useLeaveGuard(hasTypedText);
  const [clientId] = useClientId();
  const [question, setQuestion] = useState(null);
  const [refused, setRefused] = useState(null);
  const choices = JSON.stringify([body?.lines, body?.accountId]);

  const attempt = async work => {
    setRefused(null);
    try {
      await whileSaving(work);
    } catch (refusal) {
      setRefused({ refusal, choices });
      // This phone's copy may be behind: another till has taken a payment or a return.
      dispatch(syncNow());
    }
  };

  const onceAllowed = (asked, work) => {
    if (isOwner) return work();
    const onClose = () => setQuestion(null);
    const onAllowed = approvalId => attempt(() => work(approvalId)).then(onClose);
    return setQuestion({ command: 'return', body: asked, onAllowed, onClose });
  };

  const send = async more => {
    const command = { kind: 'return', sale, body: { ...body, ...more, clientId, id: clientId } };
    const answer = await dispatch(submitCommand(command));
    navigation.replace('ReturnDetail', {
      returnId: clientId,
      record: answer.record ?? record,
      isNew: true,
    });
  };

  const takeBack = async () => {
    const shortfall =
      body.amount > 0 && overdraftProblem(shop.get('account', body.accountId), body.amount);
    if (!shortfall) await onceAllowed(body, approvalId => send({ approvalId }));
    else if (await mayOverdraw(shortfall)) await send({ allowOverdraft: true });
  };

  const exchange = () => {
    const { lines, reason, warehouseId, accountId } = body;
    const customer = shop.get('customer', sale.customerId);
    const customerId = customer && !customer.deleted ? customer.id : null;
    const planned = { sale, lines, reason, warehouseId, accountId, customerId };
    return onceAllowed(askedOfOwner(planned), () => {
      dispatch(startExchange(planned));
      openScreen('Sale');
    });
  };

  return {
    question,
    refusal:
      refused?.choices === choices || refused?.refusal.code === 'refund_changed'
        ? refused.refusal
        : null,
    takeBack: () => attempt(takeBack),
    exchange: () => attempt(exchange),
  };
};
