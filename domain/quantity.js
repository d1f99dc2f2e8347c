/** The units that the app offers. A product may carry any other, which is then counted whole. */
export const UNITS = ['pcs', 'kg', 'm', 'l'];

const UNIT_SPELLINGS = {
  pcs: ['pcs', 'pc', 'piece', 'pieces', 'dona', 'ta', 'дона', 'шт', 'штук', 'штука'],
  kg: ['kg', 'kilo', 'kilogram', 'kilogramm', 'кг', 'килограмм'],
  m: ['m', 'metr', 'metre', 'meter', 'м', 'метр'],
  l: ['l', 'litr', 'litre', 'liter', 'л', 'литр'],
};

const UNIT_BY_SPELLING = new Map(
  UNITS.flatMap(unit => UNIT_SPELLINGS[unit].map(spelling => [spelling, unit]))
);

/** One of `UNITS` for the ways people write it; any other unit as it was typed. */
export const standardUnit = text =>
  UNIT_BY_SPELLING.get(text.trim().toLowerCase().replace(/\.$/, '')) ?? text.trim();

/** Whether goods in this unit are weighed or measured, and so sell in fractions. */
export const isMeasured = unit => ['kg', 'm', 'l'].includes(standardUnit(unit));

/** A quantity as an exact integer. All sums and comparisons of quantities go through it. */
export const toThousandths = qty => Math.round(qty * 1000);

/** The quantity that `toThousandths` came from. */
export const fromThousandths = thousandths => thousandths / 1000;

/** The exact sum of two quantities; either may be negative. */
export const addQty = (one, other) => fromThousandths(toThousandths(one) + toThousandths(other));

/** Each product's whole quantity over `{ productId, qty }` lines. */
export const qtyByProduct = lines => {
  const sums = new Map();
  for (const { productId, qty } of lines)
    sums.set(productId, addQty(sums.get(productId) ?? 0, qty));
  return sums;
};
