import { amountDue, contractRemaining } from '../../domain/contracts.js';
import { contractRows, toContract } from '../contracts/contracts.js';
import { pagesOf } from './reading.js';

async function* withBalance(tables, table) {
  const owing = tables
    .from(table)
    .select(['id', 'nameKey', 'name', 'phone', 'balance'])
    .where('balance', '<>', 0);
  for await (const page of pagesOf(owing, ['nameKey', 'id'])) yield* page;
}

/** What is owed now. Debts have no ledger from which an earlier day's could be read. */
export const DEBTS_SHEET = {
  name: 'debts',
  columns: ['debt', 'name', 'phone', 'contract', 'owedToUs', 'overdue', 'nextDue', 'owedByUs'],
  async *rows({ tables, today, totals, words }) {
    for await (const { name, phone, balance } of withBalance(tables, 'customers')) {
      totals.credit += balance;
      yield { debt: words.debt('credit'), name, phone, owedToUs: balance };
    }
    const open = contractRows(tables).where('state', '=', 'open');
    for await (const page of pagesOf(open, ['contracts.number'])) {
      for (const contract of page.map(row => toContract(row, today))) {
        const owedToUs = contractRemaining(contract);
        totals.installments += owedToUs;
        yield {
          ...contract.customer,
          debt: words.debt('installment'),
          contract: contract.number,
          owedToUs,
          overdue: contract.status === 'overdue' ? amountDue(contract, today) : null,
          nextDue: contract.nextDueDate,
        };
      }
    }
    for await (const { name, phone, balance } of withBalance(tables, 'suppliers')) {
      totals.suppliers += balance;
      yield { debt: words.debt('supplier'), name, phone, owedByUs: balance };
    }
  },
};
