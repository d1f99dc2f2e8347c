import { sql } from 'kysely';

import { dayStart, shiftDay } from '../../domain/businessDay.js';
import { customersByPhone } from '../customers/customerSearch.js';
import { withinPage } from '../storage/paging.js';
import { whereGiven } from '../storage/store.js';
import { readStoredPage } from '../storage/storedPage.js';
import { numbersNamedBy } from './saleKeys.js';

const NEWEST_FIRST = { order: ['at', 'number'], direction: 'desc' };

/** A query for the sales that every filter but the search keeps. */
export const filteredSales = (store, { from, to, sellerId, customerId, payType }) =>
  store
    .from('sales')
    .$call(whereGiven({ sellerId, customerId, payType }))
    .$if(Boolean(from), sales => sales.where('at', '>=', dayStart(from)))
    .$if(Boolean(to), sales => sales.where('at', '<', dayStart(shiftDay(to, 1))))
    .$if(Boolean(payType) && payType !== 'cash', sales =>
      // The indexes on payType leave cash out, and serve only a query that says so too.
      sales.where('payType', '<>', sql.lit('cash'))
    );

// A phone may find thousands of sales, so only those that could be on this page are collected.
const numbersFound = async (context, sales, query) => {
  const { store } = context;
  const named = await numbersNamedBy(context, query.q);
  const customers = customersByPhone(store, query.q);
  if (!customers) return named;
  const bought = sales.select('number').where('customerId', 'in', customers);
  const latest = withinPage(bought, query, NEWEST_FIRST).as('latest');
  return named.unionAll(store.db.selectFrom(latest).select('number'));
};

/** A page of the sales that the filters keep, newest first. */
export const listSales = async (context, query) => {
  const sales = filteredSales(context.store, query);
  const listed = query.q
    ? sales.where('number', 'in', await numbersFound(context, sales, query))
    : sales;
  return readStoredPage(context.store, listed, query, NEWEST_FIRST);
};
