import { sql } from 'kysely';

import { replayCosts } from './6-pastCosts.js';
import { createIndexes, createTables } from './createTables.js';
import { businessDay, insertRows, readInBatches } from './rows.js';

const index = (...columns) => ({ on: ['tenant', ...columns] });

// prettier-ignore
const TABLES = {
  sales: {
    text: [
      'id', 'clientId', 'reference', 'day', 'sellerId', 'sellerName', 'warehouseId', 'customerId?',
      'customerName?', 'customerPhone?', 'currency', 'payType', 'contractId?', 'status',
      'overrides?', 'flags?', 'void?',
    ],
    integer: [
      'tenant', 'number', 'at', 'lineCount', 'rate?', 'total', 'totalUzs', 'credit', 'debtReduction',
    ],
    key: ['tenant', 'number'],
    references: {
      sellerId: 'employees.id',
      warehouseId: 'warehouses.id',
      customerId: 'customers.id',
      contractId: 'contracts.id',
    },
    wide: true,
  },
  saleLines: {
    text: ['productId', 'name', 'unit', 'serialId?', 'serialCode?'],
    integer: ['tenant', 'saleNumber', 'position', 'serialMissing', 'qty', 'price', 'total', 'cost?'],
    key: ['tenant', 'saleNumber', 'position'],
    references: { saleNumber: 'sales.number', productId: 'products.id', serialId: 'serials.id' },
  },
  // The change is the last, with a negative amount.
  saleTenders: {
    text: ['accountId', 'accountName', 'currency'],
    integer: ['tenant', 'saleNumber', 'position', 'amount'],
    key: ['tenant', 'saleNumber', 'position'],
    references: { saleNumber: 'sales.number', accountId: 'accounts.id' },
  },
  saleSums: {
    text: ['customerId', 'span', 'period', 'warehouseId', 'sellerId', 'payType', 'accountId'],
    integer: ['tenant', 'count', 'sold', 'credit', 'financed', 'collected'],
    key: ['tenant', 'customerId', 'span', 'period', 'warehouseId', 'sellerId', 'payType', 'accountId'],
  },
  productCosts: {
    text: ['productId', 'batchId'],
    integer: ['tenant', 'seq', 'position', 'at', 'qty', 'cost', 'knownQty', 'knownCost'],
    key: ['tenant', 'productId', 'seq', 'position'],
    references: { productId: 'products.id' },
  },
  commands: {
    text: ['clientId', 'fingerprint', 'by', 'touched', 'answer?'],
    integer: ['tenant', 'seq', 'mark', 'loggedAt', 'status', 'saleNumber?'],
    key: ['tenant', 'seq'],
    references: { saleNumber: 'sales.number' },
    wide: true,
  },
};

const NOT_CASH = `"payType" <> 'cash'`;

const INDEXES = {
  sales: [
    { ...index('id'), unique: true },
    index('at', 'number'),
    index('sellerId', 'at', 'number'),
    index('warehouseId', 'at', 'number'),
    {
      // The last three let a customer's sales be filtered without reading their rows.
      ...index('customerId', 'at', 'number', 'sellerId', 'payType', 'warehouseId'),
      where: '"customerId" is not null',
    },
    { ...index('payType', 'at', 'number'), where: NOT_CASH },
    { ...index('sellerId', 'payType', 'at', 'number'), where: NOT_CASH },
  ],
  commands: [{ ...index('clientId'), unique: true }],
};

const listOrNull = list => (list.length > 0 ? JSON.stringify(list) : null);

const toSaleRow = ({ tenant, at, debtReduction }, sale) => {
  const { lines, accountId, tenders, change, contract, ...fields } = sale;
  return {
    ...fields,
    ...{ tenant, at, day: businessDay(at), lineCount: lines.length, debtReduction },
    rate: sale.rate ? Math.round(sale.rate * 100) : null,
    overrides: listOrNull(sale.overrides),
    flags: listOrNull(sale.flags),
    void: sale.void && JSON.stringify(sale.void),
  };
};

const copySales = async (db, tenant) => {
  const costOf = await replayCosts(db, tenant);
  const stored = db.selectFrom('oldSales').selectAll().where('tenant', '=', tenant);
  for await (const rows of readInBatches(stored, 'number')) {
    const records = rows.map(row => JSON.parse(row.record));
    const logged = await db
      .selectFrom('oldCommands')
      .select(['clientId', 'seq'])
      .where('tenant', '=', tenant)
      .where(
        'clientId',
        'in',
        records.map(sale => sale.clientId)
      )
      .execute();
    const seqOf = new Map(logged.map(({ clientId, seq }) => [clientId, seq]));
    const partsOf = listOf =>
      records.flatMap(sale =>
        listOf(sale).map((part, position) => ({
          tenant,
          saleNumber: sale.number,
          position,
          ...part,
        }))
      );
    const lines = partsOf(({ lines: sold, at, clientId }) =>
      sold.map(line => ({
        ...line,
        serialMissing: line.serialMissing ? 1 : 0,
        qty: Math.round(line.qty * 1000),
        cost: costOf(line, { at: Date.parse(at), seq: seqOf.get(clientId) }),
      }))
    );
    const money = partsOf(({ tenders, change }) =>
      change ? [...tenders, { ...change, amount: -change.amount }] : tenders
    );
    await insertRows(
      db,
      'sales',
      rows.map((row, n) => toSaleRow(row, records[n]))
    );
    await insertRows(db, 'saleLines', lines);
    await insertRows(db, 'saleTenders', money);
  }
};

// An answer that is a sale as it still stands gives way to its number. It starts `{"id":"`.
const COPY_LOG = sql`
  insert into commands
    (tenant, seq, "clientId", fingerprint, "by", touched, mark, "loggedAt", status, answer, "saleNumber")
  select log.tenant, seq, "clientId", fingerprint, "by", touched, mark, "loggedAt", status,
    case when sale.number is null then answer end, sale.number
  from "oldCommands" as log
  left join "oldSales" as sale on sale.tenant = log.tenant and sale.id = substr(answer, 8, 36)
    and status = 201 and record = answer
  order by log.tenant, seq`;

const onFirstTender = figure =>
  sql.raw(`sum(case when coalesce(tender.position, 0) = 0 then ${figure} else 0 end)`);

const SUM_COLUMNS = sql`tenant, "customerId", span, period, "warehouseId", "sellerId", "payType",
  "accountId", count, sold, credit, financed, collected`;

const sumDays = (customerId, condition) => sql`
  insert into "saleSums" (${SUM_COLUMNS})
  select sales.tenant, ${customerId}, 'day', day, "warehouseId", "sellerId", "payType",
    coalesce("accountId", ''), ${onFirstTender('1')}, ${onFirstTender('"totalUzs"')},
    ${onFirstTender('credit')}, ${onFirstTender('coalesce(contracts.total - "downPayment", 0)')},
    coalesce(sum(amount), 0)
  from sales
  left join "saleTenders" as tender on tender.tenant = sales.tenant and "saleNumber" = sales.number
  left join contracts on contracts.tenant = sales.tenant and contracts.id = "contractId"
  where status = 'done' and ${condition}
  group by 1, 2, 4, 5, 6, 7, 8`;

const SUM_MONTHS = sql`
  insert into "saleSums" (${SUM_COLUMNS})
  select tenant, "customerId", 'month', substr(period, 1, 7), "warehouseId", "sellerId", "payType",
    "accountId", sum(count), sum(sold), sum(credit), sum(financed), sum(collected)
  from "saleSums"
  group by 1, 2, 4, 5, 6, 7, 8`;

/**
 * Turns each sale's JSON into rows, with the cost of its lines. The log loses its copies of sales,
 * and the sums gain a column for each part of their key.
 */
export const storeSalesAsRows = async (db, dialect) => {
  await db.schema.alterTable('sales').renameTo('oldSales').execute();
  await db.schema.alterTable('commands').renameTo('oldCommands').execute();
  await db.schema.alterTable('serials').addColumn('cost', 'bigint').execute();
  await db.schema.dropTable('saleSums').execute();
  await createTables(db, dialect, TABLES);
  for (const { tenant } of await db.selectFrom('companies').select('tenant').execute()) {
    await copySales(db, tenant);
  }
  await COPY_LOG.execute(db);
  await db.schema.dropTable('oldSales').execute();
  await db.schema.dropTable('oldCommands').execute();
  await createIndexes(db, dialect, INDEXES);
  await sumDays(sql`''`, sql`true`).execute(db);
  await sumDays(sql`sales."customerId"`, sql`sales."customerId" is not null`).execute(db);
  await SUM_MONTHS.execute(db);
};
