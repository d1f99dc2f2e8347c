import { useTranslation } from 'react-i18next';

import { amountDue, contractRemaining, daysOverdue } from '../../../domain/contracts.js';
import { debtOf } from '../../../domain/customerDebt.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { useContractWords } from '../contracts/useContractWords.js';

/** A customer's `debtOf`, and its parts as `rows`: the credit, and each open contract with what is due. */
export const useDebtRows = customer => {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const today = useToday();
  const { title } = useContractWords();
  const contracts = useShop(shop => shop.contractsOf(customer.id), [customer.id]);

  const contractRow = contract => {
    const count = daysOverdue(contract, today);
    const amount = format.money(amountDue(contract, today));
    return {
      contractId: contract.id,
      label: title(contract),
      value: format.money(contractRemaining(contract)),
      note:
        count > 0
          ? `${amount} · ${t('money:collection.daysOverdue', { count })}`
          : t('nextDue', { amount, day: format.day(contract.nextDueDate) }),
    };
  };

  const { creditBalance } = customer;
  const rows = [
    ...(creditBalance > 0 ? [{ label: t('credit'), value: format.money(creditBalance) }] : []),
    ...contracts.filter(contract => contractRemaining(contract) > 0).map(contractRow),
  ];
  return { ...debtOf(customer, contracts, today), rows };
};
