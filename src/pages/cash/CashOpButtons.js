import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mayCountAccount } from '../../../domain/accounts.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { selectEmployee } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { CashCountForm } from './CashCountForm.js';
import { CashOpForm } from './CashOpForm.js';

/** Income, expense, transfer and count, each opening its form, on `accountId` if one is given. */
export const CashOpButtons = ({ accountId }) => {
  const { t } = useTranslation('money');
  const employee = useSelector(selectEmployee);
  const { openScreen } = useScreens();
  const { active, usable } = useAccounts();
  const canTransfer = active.length > 1;
  const canCount = usable.some(
    account => account.id === (accountId ?? account.id) && mayCountAccount(employee, account)
  );
  const [isCounting, setIsCounting] = useState(false);
  const [type, setType] = useState(null);
  const close = () => setType(null);

  const showCount = count => {
    setIsCounting(false);
    openScreen('CashCount', count);
  };

  return (
    <>
      <ButtonRow>
        <ActionButton
          icon="plus"
          label={t('cash.types.income')}
          onPress={() => setType('income')}
        />
        <ActionButton
          icon="minus"
          label={t('cash.types.expense')}
          onPress={() => setType('expense')}
        />
      </ButtonRow>
      <ButtonRow>
        {canTransfer && (
          <ActionButton
            variant="outlined"
            icon="swap-horizontal"
            label={t('cash.types.transfer')}
            onPress={() => setType('transfer')}
          />
        )}
        {canCount && (
          <ActionButton
            variant="outlined"
            label={t('drawer:count')}
            onPress={() => setIsCounting(true)}
          />
        )}
      </ButtonRow>
      {isCounting && (
        <FullSheet title={t('drawer:title')} onClose={() => setIsCounting(false)}>
          <CashCountForm accountId={accountId} onDone={showCount} />
        </FullSheet>
      )}
      {type && (
        <FullSheet title={t(`cash.types.${type}`)} onClose={close}>
          <CashOpForm type={type} accountId={accountId} onDone={close} />
        </FullSheet>
      )}
    </>
  );
};
