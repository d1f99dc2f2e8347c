import { RuleError, invalidField, onLine } from '../errors.js';
import { addQty } from '../quantity.js';
import { returnedOfLine, shareOf } from '../returns.js';
import { quantityProblem } from '../saleRules.js';
import { stockedLines } from './saleGoods.js';

/** The key of the ids of a sale's units that its buyer no longer has, as after a buy-back. */
export const unitsBackKey = ({ saleId }) => ['unitsBack', saleId];

const overReturn = ({ name, productId }, left, details) =>
  new RuleError('over_return', `Only ${left} of ${name} is left to return`, {
    productId,
    name,
    left,
    ...details,
  });

// Only the server knows whether a unit that is sold has been bought back and sold again.
const isBackAlready = (books, sale, serialId) => {
  const unitsBack = books.get(...unitsBackKey({ saleId: sale.id }));
  if (unitsBack) return unitsBack.includes(serialId);
  return (books.get('serial', serialId)?.status ?? 'sold') !== 'sold';
};

const lineProblem = (books, sale, sold, taken, qty) => {
  const left = addQty(sold.qty, -taken.qty);
  if (qty > left) return overReturn(sold, left);
  if (sold.serialMissing) {
    const message = `The owner has yet to say in Review which ${sold.name} was sold`;
    return new RuleError('serial_in_review', message, { name: sold.name });
  }
  if (sold.serialId && isBackAlready(books, sale, sold.serialId)) {
    return overReturn(sold, 0, { reason: 'unitIsBack', code: sold.serialCode });
  }
  const product = { ...sold, id: sold.productId, serialTracked: Boolean(sold.serialId) };
  return quantityProblem(product, qty);
};

/** A return's lines, each worth its share. One line of the sale may come twice: part of it faulty. */
export const returnedLines = (books, sale, requested) => {
  const takenByLine = new Map();
  return requested.map(({ line, qty, restock }, index) => {
    const sold = sale.lines[line];
    if (!sold) throw invalidField(`lines.${index}.line`, 'is not in this sale', { line: index });
    const taken = takenByLine.get(line) ?? returnedOfLine(sale, line);
    const problem = lineProblem(books, sale, sold, taken, qty);
    if (problem) throw onLine(problem, index);
    const total = shareOf(sold, taken, qty);
    takenByLine.set(line, { qty: addQty(taken.qty, qty), total: taken.total + total });
    const { productId, name, unit, serialId, serialCode } = sold;
    const goods = { productId, name, unit, serialId, serialCode };
    return { line, ...goods, qty, total, restock: restock ?? true };
  });
};

/** The entries that put a return's goods into its warehouse. Faulty ones leave a movement of 0. */
export const goodsBackEntries = (sale, { id: refId, warehouseId, lines, reason }) =>
  lines
    .filter(({ line }) => stockedLines([sale.lines[line]]).length > 0)
    .flatMap(({ productId, serialId, serialCode, qty, restock }) => {
      const units = serialId ? [[serialCode]] : [];
      const movement = {
        kind: 'stock',
        productId,
        warehouseId,
        type: 'return',
        refId,
        note: reason,
        qtyDelta: restock ? qty : 0,
        serialIds: serialId && restock ? [serialId] : [],
        serials: serialId && (restock ? { serialsIn: units } : { serialsOut: units }),
      };
      const writeOff = { kind: 'serial', id: serialId, changes: { removed: 1, warehouseId } };
      return serialId && !restock ? [movement, writeOff] : [movement];
    });
