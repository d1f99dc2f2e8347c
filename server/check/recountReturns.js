import { sql } from 'kysely';

import { fromThousandths } from '../../domain/quantity.js';
import { returnedOf, withReturn } from '../../domain/returns.js';
import { returnRows, toReturns } from '../returns/returnRows.js';
import { sumsBy } from './recompute.js';

const SALES_AT_ONCE = 500;

const figure = (name, kept, recomputed) => ({ kind: 'return', name, kept, recomputed });
const differs = ({ kept, recomputed }) => kept !== recomputed;

/** One return against its lines, its account, and the review in which what it owes back waits. */
const checkReturn = (
  { id, number, total, lines, paidOut, owedBack },
  { paid, handedBack, waiting }
) => [
  figure(
    `No. ${number} total`,
    total,
    lines.reduce((sum, line) => sum + line.total, 0)
  ),
  figure(`No. ${number} paid out`, paidOut?.amount ?? 0, 0 - (paid.get(id) ?? 0)),
  ...(owedBack > 0 && !waiting.has(id)
    ? [figure(`No. ${number} handed back later`, owedBack, 0 - (handedBack.get(id) ?? 0))]
    : []),
];

const checkSale = (row, returns) => {
  const kept = returnedOf({ returned: JSON.parse(row.returned) });
  const sale = returns.reduce((each, one) => ({ returned: withReturn(each, one) }), {});
  return Object.entries(returnedOf(sale)).map(([field, recomputed]) => {
    const [one, other] = [kept[field], recomputed].map(value =>
      field === 'lines' ? JSON.stringify(value) : value
    );
    return figure(`sale No. ${row.number} ${field}`, one, other);
  });
};

const checkDocuments = async tables => {
  const moved = category =>
    sumsBy(tables.from('cashOps').where('category', '=', category), ['refId'], 'delta');
  const ledgers = {
    paid: await moved('return'),
    handedBack: await moved('handBack'),
    waiting: await sumsBy(tables.from('reviews').where('resolution', 'is', null), ['refId']),
  };
  const sales = await tables
    .from('sales')
    .select(['id', 'number', 'returned'])
    .where(eb =>
      eb('returned', 'is not', null).or('number', 'in', tables.from('returns').select('saleNumber'))
    )
    .execute();
  const figures = [];
  for (let done = 0; done < sales.length; done += SALES_AT_ONCE) {
    const some = sales.slice(done, done + SALES_AT_ONCE);
    const ids = some.map(({ id }) => id);
    const returns = await toReturns(
      tables,
      await returnRows(tables).where('saleId', 'in', ids).execute()
    );
    const compared = [
      ...returns.flatMap(each => checkReturn(each, ledgers)),
      ...some.flatMap(sale =>
        checkSale(
          sale,
          returns.filter(({ saleId }) => saleId === sale.id)
        )
      ),
    ];
    figures.push(...compared.filter(differs));
  }
  return figures;
};

/** No more of a line has come back than was sold. */
const checkLimits = async tables => {
  const sold = sql`(select qty from "saleLines" as sold where sold.tenant = "returnLines".tenant
    and sold."saleNumber" = "returnLines"."saleNumber" and sold.position = "returnLines".line)`;
  const over = await tables
    .from('returnLines')
    .select(({ fn }) => ['saleNumber', 'line', fn.sum('qty').as('back'), sold.as('sold')])
    .groupBy(['tenant', 'saleNumber', 'line'])
    .having(({ fn }) => fn.sum('qty'), '>', sold)
    .execute();
  return over.map(row =>
    figure(
      `sale No. ${row.saleNumber} line ${row.line}`,
      ...[row.back, row.sold].map(fromThousandths)
    )
  );
};

const checkRestocked = async tables => {
  const movements = tables.from('movements').where('type', '<>', sql.lit('sale'));
  const moved = await sumsBy(movements.where('type', '=', 'return'), ['productId'], 'qtyDelta');
  const lines = tables.from('returnLines').where('restock', '=', 1);
  const restocked = await sumsBy(lines, ['productId'], 'qty');
  const products = await tables.findAll('products', 'id', [...moved.keys(), ...restocked.keys()]);
  return products
    .filter(({ service }) => !service)
    .map(({ id, name }) =>
      figure(
        `${name} restocked`,
        ...[restocked, moved].map(sums => fromThousandths(sums.get(id) ?? 0))
      )
    );
};

const checkContracts = async tables => {
  const taken = await sumsBy(tables.from('returns'), ['contractId'], 'offDebt');
  const rows = await tables.from('contracts').select(['id', 'number', 'returned']).execute();
  return rows.map(({ id, number, returned }) =>
    figure(`contract No. ${number}`, returned, taken.get(id) ?? 0)
  );
};

/** Returns against their lines, their sales and contracts, and the ledgers of stock and cash. */
export const checkReturns = async tables => [
  ...(await checkDocuments(tables)),
  ...(await checkLimits(tables)),
  ...(await checkRestocked(tables)),
  ...(await checkContracts(tables)),
];
