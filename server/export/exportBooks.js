import { businessDay, dayStart, shiftDay } from '../../domain/businessDay.js';
import { RuleError } from '../../domain/errors.js';
import { readCompany } from '../companies/companies.js';
import { findByLogin } from '../employees/employees.js';
import { DEBTS_SHEET } from './debtsSheet.js';
import { CASH_SHEET, STOCK_SHEET } from './ledgerSheets.js';
import { inWholeUnits } from './reading.js';
import { RETURNS_SHEET, SALES_SHEET, VOIDS_SHEET } from './tradeSheets.js';
import { wordsIn } from './words.js';
import { writeWorkbook } from './workbookWriter.js';

// prettier-ignore
const LOOKS = [
  [{ format: 'amount', width: 15 }, [
    'value', 'price', 'discount', 'total', 'rate', 'totalUzs', 'costUzs', 'in', 'out', 'balance',
    'owedToUs', 'overdue', 'owedByUs',
  ]],
  [{ format: 'time', width: 17 }, ['time']],
  [{ format: 'day', width: 12 }, ['nextDue']],
  [{ width: 44 }, ['figure', 'product', 'name', 'reason', 'note']],
  [{ width: 9 }, ['number', 'sale', 'contract', 'qty', 'unit', 'currency']],
];

const lookOf = key => LOOKS.find(([, keys]) => keys.includes(key))?.[0] ?? { width: 20 };

const SUMS_UZS = ['sold', 'returned', 'stockCost', 'credit', 'installments', 'suppliers'];

/** It is written last, as its figures are the sums of what the other sheets were given. */
const SUMMARY_SHEET = {
  name: 'summary',
  isFirstTab: true,
  columns: ['figure', 'account', 'value', 'currency'],
  async *rows({ tables, period, today, totals, words }) {
    const row = (key, value, more) => ({ figure: words.figure(key), value, ...more });
    yield row('shop', (await readCompany(tables)).name);
    if (period.from) yield row('from', period.from);
    yield row('to', period.to ?? today);
    yield row('madeOn', today);
    yield row('saleCount', totals.saleCount);
    yield* SUMS_UZS.map(key => row(key, totals[key], { currency: 'UZS' }));
    for (const { account, flow } of totals.accounts) {
      const { name, currency } = account;
      yield* Object.entries(flow).map(([key, amount]) =>
        row(key, inWholeUnits(amount, currency), { account: name, currency })
      );
    }
  },
};

// prettier-ignore
const SHEETS = [
  SALES_SHEET, RETURNS_SHEET, CASH_SHEET, STOCK_SHEET, DEBTS_SHEET, VOIDS_SHEET, SUMMARY_SHEET,
];

const periodOf = (from, to) => {
  if (from > to) throw new RuleError('invalid', `--from ${from} is after --to ${to}.`);
  const end = to ? dayStart(shiftDay(to, 1)) : Number.MAX_SAFE_INTEGER;
  return { from, to, start: from ? dayStart(from) : 0, end };
};

/**
 * Writes the books of an owner's company to a stream, as a workbook, from one snapshot. `from` and
 * `to` are business days, and either may be left out. Gives the totals of its first sheet.
 */
export const exportBooks = async ({ database, clock }, { login, from, to, language }, output) => {
  const period = periodOf(from, to);
  const owner = await findByLogin(database.committed, login);
  if (owner?.role !== 'owner' || owner.archived) {
    throw new RuleError('forbidden', "Only an owner exports the books. Give an owner's --login.");
  }
  const words = wordsIn(language);
  const totals = {
    saleCount: 0,
    ...Object.fromEntries(SUMS_UZS.map(key => [key, 0])),
    accounts: [],
  };

  await database.read(owner.tenant, async tables => {
    const places = await tables.from('warehouses').select(['id', 'name']).execute();
    const warehouses = new Map(places.map(place => [place.id, place]));
    const books = { tables, period, today: businessDay(clock.now()), warehouses, words, totals };
    const sheets = SHEETS.map(({ name, isFirstTab, columns, rows }) => ({
      name: words.sheet(name),
      isFirstTab,
      columns: columns.map(key => {
        const [title, { format, width }] = [words.column(key), lookOf(key)];
        return { key, title, format, width: Math.max(width, title.length + 3) };
      }),
      rows: rows(books),
    }));
    await writeWorkbook(output, sheets);
  });
  return totals;
};
