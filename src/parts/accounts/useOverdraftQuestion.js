import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectEmployee } from '../../selectors/session.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useErrorText } from '../wording/useErrorText.js';

/**
 * `mayOverdraw(error)` asks an owner whose payment met an insufficient balance whether to allow it.
 * Any other refusal, and anyone else's, is thrown on.
 */
export const useOverdraftQuestion = () => {
  const { t } = useTranslation('money');
  const employee = useSelector(selectEmployee);
  const confirm = useConfirm();
  const errorText = useErrorText();

  return error => {
    if (error.code !== 'insufficient_balance' || employee.role !== 'owner') throw error;
    return confirm({
      title: t('overdraft.question'),
      text: errorText(error),
      confirmLabel: t('overdraft.allow'),
    });
  };
};
