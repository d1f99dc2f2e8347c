import { sql } from 'kysely';

import { createIndexes } from './createTables.js';

const SERVICES_SOLD = { on: ['tenant', 'productId', 'saleNumber'], where: 'service = 1' };

const KEY = [
  'tenant',
  'customerId',
  'span',
  'period',
  'warehouseId',
  'sellerId',
  'payType',
  'accountId',
];
const FIGURES = ['discount', 'cost', 'uncosted'];

const inUzs = amount =>
  `(${amount} * case sales.currency when 'UZS' then 10000 else sales.rate end + 5000) / 10000`;

const overLines = (table, owner, number) => figure =>
  `(select cast(coalesce(sum(${figure}), 0) as bigint) from "${table}" as line
    where line.tenant = ${owner}.tenant and "${number}" = ${owner}.number)`;
const ofSale = overLines('saleLines', 'sales', 'saleNumber');
const ofReturn = overLines('returnLines', 'returns', 'returnNumber');

const UNCOSTED = 'case when cost is null then line.total end';
const DISCOUNT = 'case when "listTotal" > line.total then "listTotal" - line.total end';

// A sale's own figures are kept in the row of its first tender's account.
const DOCUMENTS = `
  select tenant, "customerId", day, "warehouseId", "sellerId", "payType",
    coalesce((select "accountId" from "saleTenders"
      where tenant = sales.tenant and "saleNumber" = number and position = 0), '') as "accountId",
    ${inUzs(ofSale(DISCOUNT))} as discount, ${ofSale('cost')} as cost,
    ${inUzs(ofSale(UNCOSTED))} as uncosted
  from sales where status = 'done'
  union all
  select returns.tenant, returns."customerId", returns.day, returns."warehouseId",
    returns."sellerId", returns."payType", coalesce("accountId", ''),
    0, 0 - ${ofReturn('cost * restock')}, 0 - ${inUzs(ofReturn(UNCOSTED))}
  from returns join sales on sales.tenant = returns.tenant and sales.number = "saleNumber"`;

const GROUPS = '"warehouseId", "sellerId", "payType", "accountId"';
const SUMS = FIGURES.map(name => `sum(${name}) as ${name}`).join(', ');

const fill = (customerId, span, period) => `
  update "saleSums" set ${FIGURES.map(name => `${name} = summed.${name}`).join(', ')}
  from (
    select tenant, ${customerId} as "customerId", ${period} as period, ${GROUPS},
      cast('${span}' as text) as span, ${SUMS}
    from "dayProfits" group by 1, 2, 3, ${GROUPS}
  ) as summed
  where ${KEY.map(name => `"saleSums"."${name}" = summed."${name}"`).join(' and ')}`;

// Lists look only in the months that have sums, and earlier migrations gave a voided sale none.
const MONTHS_OF_VOIDS = `
  insert into "saleSums" (tenant, "customerId", span, period, ${GROUPS}, count, sold, credit, financed, collected)
  select tenant, '', 'month', substr(day, 1, 7), "warehouseId", "sellerId", "payType", '', 0, 0, 0, 0, 0
  from sales where status = 'voided' on conflict do nothing`;

/** Adds discounts and costs to the sums of sales, and finds the sales of a service. */
export const addProfit = async (db, dialect) => {
  const run = text => sql.raw(text).execute(db);
  for (const name of FIGURES) {
    await run(`alter table "saleSums" add column ${name} bigint not null default 0`);
  }
  await run(`create temporary table "dayProfits" as
    select tenant, "customerId", day, ${GROUPS}, ${SUMS} from (${DOCUMENTS}) as documents
    group by tenant, "customerId", day, ${GROUPS}`);
  for (const customerId of ["cast('' as text)", '"customerId"']) {
    await run(fill(customerId, 'day', 'day'));
    await run(fill(customerId, 'month', 'substr(day, 1, 7)'));
  }
  await run('drop table "dayProfits"');
  await run(MONTHS_OF_VOIDS);
  await createIndexes(db, dialect, { saleLines: [SERVICES_SOLD] });
};
