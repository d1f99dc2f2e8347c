import { lineDiscount, shareOut } from '../../domain/discounts.js';
import { fromThousandths } from '../../domain/quantity.js';
import { fromRateColumn } from '../storage/columns.js';
import { joinById, listOf } from '../storage/companyTables.js';
import { inWholeUnits, onShopClock, pagesWithin } from './reading.js';

const salesThatAre = (status, { tables }) =>
  tables.from('sales').selectAll().where('status', '=', status);

/** Each of the period's sales or returns, with its lines, which name it in their column `owner`. */
async function* withLines({ tables, period }, documents, table, owner) {
  for await (const page of pagesWithin(period, documents, ['number'])) {
    const linesOf = new Map(page.map(({ number }) => [number, []]));
    const lines = await tables
      .from(table)
      .$call(joinById('products', `${table}.productId`))
      .selectAll(table)
      .select(['products.barcode', 'products.service'])
      .where(owner, 'in', listOf(tables, [...linesOf.keys()], 'bigint'))
      .execute();
    for (const line of lines) linesOf.get(line[owner])[line.position] = line;
    for (const document of page) yield [document, linesOf.get(document.number)];
  }
}

/** The cells that sold and returned lines share. Their so'm add up to exactly the document's. */
const lineRows = ({ warehouses, words }, document, lines) => {
  const { number, currency, totalUzs } = document;
  const totals = lines.map(line => line.total);
  const shares = currency === 'UZS' ? totals : shareOut(totalUzs, totals, 1);
  const time = onShopClock(document.at);
  return lines.map((line, position) => ({
    number,
    time,
    warehouse: warehouses.get(document.warehouseId).name,
    customer: document.customerName,
    product: line.name,
    barcode: line.barcode,
    serial: line.serialCode,
    qty: fromThousandths(line.qty),
    unit: words.unit(line.unit),
    currency,
    total: inWholeUnits(line.total, currency),
    totalUzs: shares[position],
    costUzs: line.cost,
  }));
};

const GOODS = ['product', 'barcode', 'serial', 'qty', 'unit', 'currency'];

export const SALES_SHEET = {
  name: 'sales',
  // prettier-ignore
  columns: [
    'number', 'time', 'warehouse', 'seller', 'customer', 'payType', ...GOODS,
    'price', 'discount', 'total', 'rate', 'totalUzs', 'costUzs',
  ],
  async *rows(books) {
    const { totals, words } = books;
    const sales = salesThatAre('done', books);
    for await (const [sale, lines] of withLines(books, sales, 'saleLines', 'saleNumber')) {
      totals.saleCount += 1;
      totals.sold += sale.totalUzs;
      for (const [position, row] of lineRows(books, sale, lines).entries()) {
        yield Object.assign(row, {
          seller: sale.sellerName,
          payType: words.payType(sale.payType),
          price: inWholeUnits(lines[position].price, sale.currency),
          discount: inWholeUnits(lineDiscount(lines[position]), sale.currency) || null,
          rate: sale.currency === 'UZS' ? null : fromRateColumn(sale.rate),
        });
      }
    }
  },
};

export const RETURNS_SHEET = {
  name: 'returns',
  // prettier-ignore
  columns: [
    'number', 'time', 'sale', 'warehouse', 'employee', 'customer', ...GOODS,
    'total', 'totalUzs', 'costUzs', 'goodsWent', 'reason',
  ],
  async *rows(books) {
    const returns = books.tables.from('returns').selectAll();
    for await (const [taken, lines] of withLines(books, returns, 'returnLines', 'returnNumber')) {
      books.totals.returned += taken.totalUzs;
      for (const [position, row] of lineRows(books, taken, lines).entries()) {
        const { service, restock } = lines[position];
        yield Object.assign(row, {
          sale: taken.saleNumber,
          employee: taken.byName,
          goodsWent: service ? null : books.words.goodsWent(restock ? 'restocked' : 'faulty'),
          reason: taken.reason,
        });
      }
    }
  },
};

/** Accounts for the numbers that the sheet of sales lacks. */
export const VOIDS_SHEET = {
  name: 'voids',
  columns: ['number', 'time', 'seller', 'customer', 'totalUzs', 'reason'],
  async *rows(books) {
    const voided = salesThatAre('voided', books);
    for await (const page of pagesWithin(books.period, voided, ['number'])) {
      yield* page.map(sale => ({
        number: sale.number,
        time: onShopClock(sale.at),
        seller: sale.sellerName,
        customer: sale.customerName,
        totalUzs: sale.totalUzs,
        reason: JSON.parse(sale.void).reason,
      }));
    }
  },
};
