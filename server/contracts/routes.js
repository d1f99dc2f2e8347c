import { z } from 'zod';

import { amountDue, contractRemaining, daysOverdue, scheduleOn } from '../../domain/contracts.js';
import { notFound } from '../../domain/errors.js';
import { MONEY_TAKERS } from '../../domain/roles.js';
import { pageSchema, searchText, uuid } from '../../domain/schemas/fields.js';
import { showingHistory } from '../cash/accountAccess.js';
import { lookup } from '../commands/defineRoute.js';
import { contractsFound } from '../customers/customerSearch.js';
import { paymentsOf } from '../payments/paymentRecords.js';
import { findSale } from '../sales/saleRows.js';
import { whereGiven } from '../storage/companyTables.js';
import { readPage } from '../storage/paging.js';
import { contractRows, toContract } from './contracts.js';

const NEWEST_FIRST = { order: ['contracts.number'], direction: 'desc' };
const LONGEST_OVERDUE_FIRST = { order: ['nextDueDate', 'contracts.number'] };

const NARROW_BY_STATUS = {
  active: (rows, today) => rows.where('state', '=', 'open').where('nextDueDate', '>=', today),
  overdue: (rows, today) => rows.where('nextDueDate', '<', today),
  closed: rows => rows.where('state', '=', 'closed'),
  cancelled: rows => rows.where('state', '=', 'cancelled'),
};

const toListedContract = (row, today) => {
  const contract = toContract(row, today);
  return Object.assign(contract, {
    remaining: contractRemaining(contract),
    amountDue: amountDue(contract, today),
    daysOverdue: daysOverdue(contract, today),
  });
};

const listContracts = async (context, { status, q, customerId, ...page }) => {
  const { tables, today } = context;
  const rows = contractRows(tables)
    .$call(whereGiven({ customerId }))
    .$if(Boolean(status), all => NARROW_BY_STATUS[status](all, today));
  const listed = q ? rows.where('contracts.number', 'in', await contractsFound(context, q)) : rows;
  return readPage(listed, page, {
    ...(status === 'overdue' ? LONGEST_OVERDUE_FIRST : NEWEST_FIRST),
    toRecord: row => toListedContract(row, today),
  });
};

export const readContract = async context => {
  const { tables, id, today } = context;
  const row = await contractRows(tables).where('contracts.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('contract');
  const contract = toListedContract(row, today);
  return {
    ...contract,
    schedule: scheduleOn(contract, today),
    payments: (await paymentsOf(tables, 'contract', id)).map(
      await showingHistory(context, 'payment')
    ),
    ...(row.saleId
      ? { lines: (await findSale(tables, row.saleId)).lines }
      : { lines: [], note: (await tables.find('openings', { id })).note }),
  };
};

export const CONTRACT_ROUTES = [
  lookup('GET /contracts', {
    summary: "List contracts; q is a number, or the customer's name or phone",
    roles: MONEY_TAKERS,
    schema: pageSchema.extend({
      status: z.enum(Object.keys(NARROW_BY_STATUS)).optional(),
      customerId: uuid.optional(),
      q: searchText,
    }),
    run: listContracts,
  }),
  lookup('GET /contracts/:id', {
    summary: 'Read one contract, with its schedule, payments and goods',
    roles: MONEY_TAKERS,
    run: readContract,
  }),
];
