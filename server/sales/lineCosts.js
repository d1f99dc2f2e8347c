import { recostReturns } from '../returns/returnRows.js';
import { countSale } from './saleTotals.js';

/** Gives sold lines, each a `{ saleNumber, position, cost }`, their corrected costs, in every sum too. */
export const changeLineCosts = async (context, lines) => {
  for (const { saleNumber, position, cost } of lines) {
    await countSale(context, saleNumber, -1);
    await context.tables.update('saleLines', { saleNumber, position }, { cost });
    await countSale(context, saleNumber, 1);
  }
  await recostReturns(
    context,
    lines.map(line => line.saleNumber)
  );
};
