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
import { currencyShownBy, readPriceCell, readQuantityCell } from './readNumberCells.js';
import { splitUnit } from './unitMarks.js';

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
const currencyOf = filled => {
  const prices = PRICE_FIELDS.map(field => filled[field]).filter(Boolean);
  const named = new Set(
    [
      filled.priceCurrency && readCurrencyCell(filled.priceCurrency),
      ...prices.flatMap(cell => [cell.currency, currencyShownBy(cell)]),
    ].filter(Boolean)
  );
  if (named.size > 1) throw new RuleError('invalid', 'its prices are marked both UZS and USD');
  return named.has('USD') ? 'USD' : 'UZS';
};

// The Unit column decides, then the unit written after the quantity, then that in its title.
const unitOf = ({ unit, qty }) => {
  const written = qty && splitUnit(bareText(qty.value)).unit;
  const named = unit ? standardUnit(textOf(unit.value)) : (written ?? qty?.unit ?? 'pcs');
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

/** One row as `{ product, qty }`. Throws a RuleError that names what is wrong with it. */
export const readProduct = (row, header, decimalMark) => {
  if (row.isText) checkSplit(row, header);
  const filled = filledCells(row, header);
  const priceCurrency = currencyOf(filled);
  const price = field =>
    readPriceCell(filled[field] ?? filled.salePrice, priceCurrency, decimalMark);
  const product = {
    name: textOf(filled.name.value),
    barcode: filled.barcode ? readBarcodeCell(filled.barcode) : null,
    unit: unitOf(filled),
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
  return { product, qty };
};
