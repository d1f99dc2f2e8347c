import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { overdraftProblem } from '../../../domain/payments.js';
import { submitCommand } from '../../actions/commands.js';
import { useClientId } from '../../hooks/useClientId.js';
import { selectEmployee } from '../../selectors/session.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useErrorText } from './useErrorText.js';

/**
 * `save(fields, payingAccount?)` sends a form's one `payment` or `cashOp`, or queues it, and says
 * which. It resolves false if the owner declines an overdraft, and throws any other refusal.
 */
export const useMoneyCommand = kind => {
  const { t } = useTranslation('money');
  const dispatch = useDispatch();
  const employee = useSelector(selectEmployee);
  const [clientId] = useClientId();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();

  const send = async fields => {
    const body = { ...fields, clientId, id: clientId };
    const { status } = await dispatch(submitCommand({ kind, body }));
    toast(status === 'queued' ? t('savedPending') : t('common:saved'));
    return true;
  };

  return async (fields, payingAccount) => {
    try {
      const problem = payingAccount && overdraftProblem(payingAccount, fields.amount);
      if (problem) throw problem;
      return await send(fields);
    } catch (error) {
      // The shortfall may be found here or, when this phone's balance is behind, by the server.
      if (error.code !== 'insufficient_balance' || employee.role !== 'owner') throw error;
      const isAllowed = await confirm({
        title: t('overdraft.question'),
        text: errorText(error),
        confirmLabel: t('overdraft.allow'),
      });
      return isAllowed && send({ ...fields, allowOverdraft: true });
    }
  };
};
