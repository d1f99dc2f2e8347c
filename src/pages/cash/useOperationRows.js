import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { cashSubjectOf } from '../../../domain/cashSubject.js';
import { isCountRow } from '../../../domain/cashSummary.js';
import { useServices } from '../../hooks/useServices.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { useFormat } from '../../parts/wording/useFormat.js';

const SUBJECT_PAGES = {
  sale: id => ['SaleDetail', { saleId: id }],
  return: id => ['ReturnDetail', { returnId: id }],
  contract: id => ['ContractDetail', { contractId: id }],
  customer: id => ['Debtor', { customerId: id }],
};

/** The `columns` of an account's operations, and `openSubject`, which opens what one was for. */
export const useOperationRows = () => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const navigation = useNavigation();
  const { shop } = useServices();
  const { accountOf } = useAccounts();

  return useMemo(() => {
    // The server names the subject of all but this phone's waiting work.
    const subjectOf = operation => operation.subject ?? cashSubjectOf(operation, shop.get);

    const titleOf = operation => {
      const { type, category, refId, delta, fromAccountId, toAccountId } = operation;
      if (type === 'transfer') {
        return delta < 0
          ? t('cash.transferTo', { name: accountOf(toAccountId)?.name })
          : t('cash.transferFrom', { name: accountOf(fromAccountId)?.name });
      }
      // A category that was typed stays as it was typed.
      if (!refId) return category;
      if (isCountRow(operation)) return t(`drawer:rows.${category}`);
      const number = subjectOf(operation)?.number;
      return [t(`cash.categories.${category}`), number && `№\u00a0${number}`]
        .filter(Boolean)
        .join(' ');
    };

    const columns = [
      {
        key: 'what',
        text: titleOf,
        subtext: operation => {
          const { at, byName, note } = operation;
          const made = [format.time(at), byName, note].filter(Boolean).join(' · ');
          return [subjectOf(operation)?.name, made].filter(Boolean).join('\n');
        },
        tag: ({ reversal, overdraftBy }) =>
          reversal
            ? { label: t('reversals:reversed'), tone: 'bad' }
            : overdraftBy && { label: t('overdraft.allowed'), tone: 'bad' },
      },
      {
        key: 'amount',
        align: 'right',
        text: ({ delta, currency }) => format.signedMoney(delta, currency),
        tone: ({ delta }) => (delta > 0 ? 'good' : undefined),
      },
    ];

    const openSubject = operation => {
      const subject = subjectOf(operation);
      if (isCountRow(operation)) navigation.navigate('CashCount', { id: operation.refId });
      else if (subject) navigation.navigate(...SUBJECT_PAGES[subject.type](subject.id));
    };

    return { columns, openSubject };
  }, [t, format, navigation, shop, accountOf]);
};
