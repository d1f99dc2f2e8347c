import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { overdraftProblem } from '../../../domain/payments.js';
import { submitCommand } from '../../actions/commands.js';
import { useClientId } from '../../hooks/useClientId.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useOverdraftQuestion } from '../accounts/useOverdraftQuestion.js';

/**
 * `save(fields, payingAccount?)` sends a form's one `payment` or `cashOp`, or queues it, and says
 * which. It resolves false if the owner declines an overdraft, and throws any other refusal.
 */
export const useMoneyCommand = (kind, { hasReceipt = false } = {}) => {
  const { t } = useTranslation('money');
  const dispatch = useDispatch();
  const [clientId] = useClientId();
  const { openScreen } = useScreens();
  const toast = useToast();
  const mayOverdraw = useOverdraftQuestion();

  const action = hasReceipt
    ? {
        label: t('sale:receipt.title'),
        onPress: () => openScreen('PaymentReceipt', { paymentId: clientId }),
      }
    : undefined;

  const send = async fields => {
    const body = { ...fields, clientId, id: clientId };
    const { status } = await dispatch(submitCommand({ kind, body }));
    toast(status === 'queued' ? t('savedPending') : t('common:saved'), { action });
    return true;
  };

  return async (fields, payingAccount) => {
    try {
      const problem = payingAccount && overdraftProblem(payingAccount, fields.amount);
      if (problem) throw problem;
      return await send(fields);
    } catch (error) {
      // The shortfall may be found here or, when this phone's balance is behind, by the server.
      return (await mayOverdraw(error)) && send({ ...fields, allowOverdraft: true });
    }
  };
};
