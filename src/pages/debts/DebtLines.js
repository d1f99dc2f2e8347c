import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';

/** What is `owed` under a `label`, how much of it is `overdue`, and any `rows` of `useDebtRows`. */
export const DebtLines = ({ label, owed, overdue, rows = [] }) => {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const { openScreen } = useScreens();

  return (
    <>
      <DetailLine strong label={label ?? t('owed')} value={format.money(owed)} />
      {overdue > 0 && <DetailLine label={t('overdue')} value={format.money(overdue)} tone="bad" />}
      {rows.map(({ contractId, ...row }) => (
        <DetailLine
          key={contractId ?? row.label}
          {...row}
          onPress={contractId && (() => openScreen('ContractDetail', { contractId }))}
        />
      ))}
    </>
  );
};
