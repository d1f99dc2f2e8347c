import { useTranslation } from 'react-i18next';

import { statementOf } from '../../../domain/customerDebt.js';
import { useToday } from '../../hooks/useToday.js';
import { ReceiptSheet } from '../../parts/receipts/ReceiptSheet.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { useDebtRows } from './useDebtRows.js';
import { useEntryWords } from './useEntryWords.js';

// So that it fits one message of a messenger.
const MOST_LINES = 30;

/** For the customer: the latest `entries` that changed their debt, and what they owe today. */
export const StatementSheet = ({ customer, entries, onClose }) => {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const today = useToday();
  const wordsOf = useEntryWords();
  const { owed, overdue, rows } = useDebtRows(customer);
  const { earlier, lines } = statementOf(entries, owed, MOST_LINES);

  const toRow = line => {
    const { title, note, isVoid } = wordsOf(line);
    // Only goods are named: the other notes are the shop's own.
    const notes = [format.date(line.at), isVoid ? t('handedBack') : line.record.lines && note];
    return {
      label: title,
      notes: [notes.filter(Boolean).join(' · ')],
      value: format.signedMoney(line.change),
    };
  };

  const receipt = {
    title: t('statement'),
    sections: [
      [{ label: customer.name, value: format.day(today) }],
      [earlier !== 0 && { label: t('earlier'), value: format.money(earlier) }, ...lines.map(toRow)],
      [
        { label: t('owed'), value: format.money(owed), isTotal: true },
        overdue > 0 && { label: t('overdue'), value: format.money(overdue) },
      ],
      rows.map(({ label, value, note }) => ({ label, value, notes: [note] })),
    ],
  };

  return <ReceiptSheet title={t('statement')} receipt={receipt} onClose={onClose} />;
};
