import { RuleError } from '../../domain/errors.js';
import { checkPriceOrder, PRICE_FIELDS } from '../../domain/pricing.js';
import { standardUnit } from '../../domain/quantity.js';
import { productSchema } from '../../domain/schemas/catalogue.js';
import {
  bareText,
  cellFault,
  checkCell,
  isBlank,
  readBarcodeCell,
  readCurrencyCell,
  readFlagCell,
  textOf,
} from './readCells.js';
import {
  currencyShownBy,
  readCostCell,
  readPriceCell,
  readQuantityCell,
} from './readNumberCells.js';
import { splitUnit } from './unitMarks.js';

// No markup is this many times, but the dollar's rate is more.
const LOOKS_LIKE_A_RATE = 500;

// Only text can be split in the wrong places.
const checkSplit = ({ cells, hasBadQuote }, header) => {
  if (hasBadQuote) {
    throw new RuleError('invalid', 'a cell opens with a quotation mark but does not end with one');
  }
  const width = header.cells.length;
  if (!cells.slice(width).every(isBlank)) {
    throw new RuleError(
      'invalid',
      `it has ${cells.length} cells under ${width} column titles. Put quotation marks around a cell that holds the separator`
    );
  }
};

/** The row's filled cells by field, each as `{ title, currency, unit, marks, value }`. */
const filledCells = ({ cells }, header) => {
  const filled = {};
  for (const { field, index, title, currency, unit, marks } of header.columns) {
    const value = cells[index] ?? '';
    checkCell({ title, value });
    if (!isBlank(value)) filled[field] = { title, currency, unit, marks, value };
    else if (field === 'name' || field === 'salePrice') {
      throw cellFault({ title, value }, 'is missing');
    }
  }
  return filled;
};

// The Currency column, a price's title and a price's own sign may each name it, and must agree.
const currencyOf = (column, prices, what) => {
  const named = new Set(
    [
      column && readCurrencyCell(column),
      ...prices.filter(Boolean).flatMap(cell => [cell.currency, currencyShownBy(cell)]),
    ].filter(Boolean)
  );
  if (named.size > 1) throw new RuleError('invalid', `its ${what} marked both UZS and USD`);
  return [...named][0];
};

// A cost with no mark is in the prices' currency, and 0 is one that was never entered.
const costOf = (filled, { salePrice, priceCurrency }, decimalMark) => {
  const marked = currencyOf(filled.costCurrency, [filled.cost], 'cost is');
  const costCurrency = marked ?? priceCurrency;
  const cost = readCostCell(filled.cost, costCurrency, decimalMark);
  const [less, more] = [Math.min(cost, salePrice), Math.max(cost, salePrice)];
  if (!marked && less > 0 && more > less * LOOKS_LIKE_A_RATE) {
    throw cellFault(
      filled.cost,
      'is too far from the price. Add its currency, $ or UZS, to it or to its title'
    );
  }
  return cost > 0 && { cost, costCurrency };
};

// The Unit column decides, then the unit written after the quantity, then that in its title.
const unitOf = ({ unit, qty }) => {
  const written = qty && splitUnit(bareText(qty.value)).unit;
  const named = unit ? standardUnit(textOf(unit.value)) : (written ?? qty?.unit);
  if (written && written !== named) throw cellFault(qty, `is not in ${named}, the row's unit`);
  return named;
};

const checkProduct = (product, filled) => {
  try {
    checkPriceOrder(product);
  } catch {
    const cause = 'is above the sale price or the installment price';
    if (filled.minPrice) throw cellFault(filled.minPrice, cause);
    throw cellFault(
      filled.installmentPrice,
      'is under the sale price, so give a minimum price too'
    );
  }
  const [issue] = productSchema.safeParse(product).error?.issues ?? [];
  if (issue) throw cellFault(filled[issue.path[0]], `is refused: ${issue.message}`);
};

/** One row as `{ product, qty, namedUnit, cost, costCurrency }`, or a RuleError that names its fault. */
export const readProduct = (row, header, decimalMark) => {
  if (row.isText) checkSplit(row, header);
  const filled = filledCells(row, header);
  const priceCurrency =
    currencyOf(
      filled.priceCurrency,
      PRICE_FIELDS.map(field => filled[field]),
      'prices are'
    ) ?? 'UZS';
  const price = field =>
    readPriceCell(filled[field] ?? filled.salePrice, priceCurrency, decimalMark);
  const namedUnit = unitOf(filled);
  const product = {
    name: textOf(filled.name.value),
    barcode: filled.barcode ? readBarcodeCell(filled.barcode) : null,
    unit: namedUnit ?? 'pcs',
    serialTracked: filled.serialTracked ? readFlagCell(filled.serialTracked) : false,
    priceCurrency,
    ...Object.fromEntries(PRICE_FIELDS.map(field => [field, price(field)])),
  };
  // Stock programs write 0 for a price that was never set, and a contract would give those away.
  product.installmentPrice ||= product.salePrice;
  checkProduct(product, filled);
  const qty = filled.qty ? readQuantityCell(filled.qty, product.unit, decimalMark) : 0;
  if (qty > 0 && product.serialTracked) {
    throw cellFault(
      filled.qty,
      'has no serials. Leave it empty, and receive these goods in the app'
    );
  }
  return {
    product,
    qty,
    namedUnit,
    ...(qty > 0 && filled.cost && costOf(filled, product, decimalMark)),
  };
};
