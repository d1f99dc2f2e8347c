import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveRecords } from '../../parts/records/useRecords.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { CashOpForm } from './CashOpForm.js';

/** Income, expense and transfer, each opening its form, on `accountId` if one is given. */
export const CashOpButtons = ({ accountId }) => {
  const { t } = useTranslation('money');
  const canTransfer = useActiveRecords('account').length > 1;
  const [type, setType] = useState(null);
  const close = () => setType(null);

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
      {canTransfer && (
        <ActionButton
          variant="outlined"
          icon="swap-horizontal"
          label={t('cash.types.transfer')}
          onPress={() => setType('transfer')}
        />
      )}
      {type && (
        <FullSheet title={t(`cash.types.${type}`)} onClose={close}>
          <CashOpForm type={type} accountId={accountId} onDone={close} />
        </FullSheet>
      )}
    </>
  );
};
