import { formatMoney } from '../../../domain/format.js';
import { actAs } from '../../commands/actAs.js';
import { importCatalogue } from '../../import/importCatalogue.js';
import { readCatalogue } from '../../import/readCatalogue.js';
import { withDatabase } from '../withDatabase.js';

const PROGRESS_EVERY_ROWS = 5000;

const describePrices = ({ salePrice, minPrice, installmentPrice, priceCurrency }) => {
  const money = amount => formatMoney(amount, priceCurrency).replace(/\s/g, ' ');
  return `price ${money(salePrice)} | min ${money(minPrice)} | installment ${money(installmentPrice)}`;
};

const describeOutcome = ({ product, existing, gainsBarcode }) => {
  if (!existing) return 'new';
  const isRepriced = describePrices(existing) !== describePrices(product);
  return [
    existing.deleted ? 'in the archive' : 'already there',
    ...(gainsBarcode ? ['gets this barcode'] : []),
    ...(isRepriced ? ['keeps its other prices'] : []),
  ].join(', and ');
};

const describeRow = row =>
  [
    `line ${row.line}: ${row.product.name}`,
    row.product.barcode ?? 'no barcode',
    describePrices(row.product),
    row.product.serialTracked ? 'serial-tracked' : `qty ${row.qty} ${row.product.unit}`,
    describeOutcome(row),
  ].join(' | ');

const summarise = ({ rows, warehouse }, dryRun) => {
  const added = rows.filter(row => !row.existing);
  const stocked = added.filter(row => row.qty > 0).length;
  return [
    `${dryRun ? 'Dry run, so nothing was changed. Would add' : 'Added'}: ${added.length}.`,
    ...(stocked ? [`With opening stock in "${warehouse.name}": ${stocked}.`] : []),
    `Already there: ${rows.length - added.length}.`,
  ].join(' ');
};

const showProgress = verb => (done, total) => {
  if (done % PROGRESS_EVERY_ROWS === 0) console.error(`${verb} ${done} of ${total}`);
};

/** `import-products`: adds a file's products, all or none, and prints each row as it was read. */
export const importProducts = ({ storage, file, login, warehouse, dryRun, ...reading }) =>
  withDatabase(storage, async database => {
    const owner = await actAs({ database }, login);
    const { entries, notes } = await readCatalogue(file, reading);
    if (entries.length >= PROGRESS_EVERY_ROWS) console.error(`Read ${entries.length} rows`);
    const outcome = await importCatalogue(owner, entries, {
      warehouseName: warehouse,
      dryRun,
      onProgress: showProgress(dryRun ? 'Checking' : 'Adding'),
    });
    console.log(
      [...outcome.rows.map(describeRow), ...notes, summarise(outcome, dryRun)].join('\n')
    );
  });
