import { formatMoney } from '../../../domain/format.js';
import { PRICING_FIELDS } from '../../../domain/pricing.js';
import { actAs } from '../../commands/actAs.js';
import { importCatalogue, opensStock } from '../../import/importCatalogue.js';
import { stockObstacle } from '../../import/matchEntries.js';
import { readCatalogue } from '../../import/readCatalogue.js';
import { withDatabase } from '../withDatabase.js';

const PROGRESS_EVERY_ROWS = 5000;
const LINES_SHOWN = 50;

const plainMoney = (amount, currency) => formatMoney(amount, currency).replace(/\s/g, ' ');

const describePrices = ({ salePrice, minPrice, installmentPrice, priceCurrency }) => {
  const money = amount => plainMoney(amount, priceCurrency);
  return `price ${money(salePrice)} | min ${money(minPrice)} | installment ${money(installmentPrice)}`;
};

const hasOtherPrices = ({ product, existing }) =>
  PRICING_FIELDS.some(field => existing[field] !== product[field]);

const describeStock = row => {
  if (row.gainsStock) return 'gets this stock';
  return stockObstacle(row) ? `gets no stock, as it ${stockObstacle(row)}` : 'keeps its stock';
};

const describeOutcome = row => {
  if (!row.existing) return 'new';
  return [
    row.existing.deleted ? 'in the archive' : 'already there',
    ...(row.qty > 0 && !row.existing.deleted ? [describeStock(row)] : []),
    ...(row.gainsBarcode ? ['gets this barcode'] : []),
    ...(hasOtherPrices(row) ? ['keeps its other prices'] : []),
  ].join(', and ');
};

const describeRow = row =>
  [
    `line ${row.line}: ${row.product.name}`,
    row.product.barcode ?? 'no barcode',
    describePrices(row.product),
    row.product.serialTracked ? 'serial-tracked' : `qty ${row.qty} ${row.product.unit}`,
    ...(row.cost ? [`cost ${plainMoney(row.cost, row.costCurrency)}`] : []),
    describeOutcome(row),
  ].join(' | ');

const listSome = (items, shown, what, describe = String) => [
  ...items.slice(0, shown).map(item => describe(item)),
  ...(items.length > shown ? [`and ${items.length - shown} more ${what}: see --list-all`] : []),
];

const countIfAny = (what, rows) => (rows.length > 0 ? [`${what}: ${rows.length}.`] : []);

const summarise = ({ rows, warehouse }, dryRun) => {
  const added = rows.filter(row => !row.existing);
  const stocked = rows.filter(opensStock);
  const known = rows.filter(row => row.existing);
  return [
    `${dryRun ? 'Dry run, so nothing was changed. Would add' : 'Added'}: ${added.length}.`,
    ...countIfAny(`With opening stock in "${warehouse?.name}"`, stocked),
    `Already there: ${known.length}.`,
    ...countIfAny('Of those, keeping other prices', known.filter(hasOtherPrices)),
    ...countIfAny(
      'Quantities left out',
      known.filter(row => row.qty > 0 && !row.gainsStock)
    ),
  ].join(' ');
};

const importWithProgress = async (owner, entries, options) => {
  let progress;
  const onProgress = (done, total) => {
    progress = `${done} of ${total}`;
    if (done % PROGRESS_EVERY_ROWS === 0) console.error(`Added ${progress}`);
  };
  return importCatalogue(owner, entries, { ...options, onProgress }).catch(error => {
    if (progress) console.error(`Stopped after ${progress}. Import the file again for the rest.`);
    throw error;
  });
};

/** `import-products`: adds a file's products, and prints the first rows as they were read. */
export const importProducts = ({ storage, file, login, warehouse, dryRun, listAll, ...reading }) =>
  withDatabase(storage, async database => {
    const owner = await actAs({ database }, login);
    const { entries, notes } = await readCatalogue(file, reading);
    if (entries.length >= PROGRESS_EVERY_ROWS) console.error(`Read ${entries.length} rows`);
    const outcome = await importWithProgress(owner, entries, { warehouseName: warehouse, dryRun });
    const shown = listAll ? Infinity : LINES_SHOWN;
    console.log(
      [
        ...listSome(outcome.rows, shown, 'rows', describeRow),
        ...listSome(notes, shown, 'notes'),
        summarise(outcome, dryRun),
      ].join('\n')
    );
  });
