import { sql } from 'kysely';

import { COST_RESTOCKED, LINE_UNCOSTED, inUzs, wholeSum } from '../sales/lineFigures.js';

const overLines = figure => sql`(select ${wholeSum(figure)} from "returnLines" as line
  where line.tenant = returns.tenant and "returnNumber" = returns.number)`;

const atRateOfSale = amount => sql`(select ${inUzs(amount)} from sales
  where sales.tenant = returns.tenant and sales.number = returns."saleNumber")`;

const offDebtOf = payType =>
  sql`case when "payType" = ${sql.lit(payType)} then 0 - "offDebt" else 0 end`;

/**
 * Turns a query of `returns` into one for what they add to `saleSums`, for `query.$call`. What was
 * sold stays gross, while what is owed and what each account took are net.
 */
export const selectReturnFigures = returns =>
  returns
    .select(['customerId', 'day', 'warehouseId', 'sellerId', 'payType'])
    .select([
      sql`coalesce("accountId", '')`.as('accountId'),
      sql`0`.as('count'),
      sql`0`.as('sold'),
      offDebtOf('credit').as('credit'),
      offDebtOf('installment').as('financed'),
      sql`0 - "paidAmount"`.as('collected'),
      'totalUzs as returned',
      sql`0`.as('discount'),
      sql`0 - ${overLines(COST_RESTOCKED)}`.as('cost'),
      sql`0 - ${atRateOfSale(overLines(LINE_UNCOSTED))}`.as('uncosted'),
    ]);
