import { setImmediate } from 'node:timers/promises';

import { weightOf } from '../../domain/search/ranking.js';
import { barcodeIn, createSoldNameIndex, isNameSearch } from '../../domain/search/saleNames.js';
import { searchKey } from '../../domain/searchKey.js';
import { readLogHead } from '../commands/commandLog.js';
import { followLog, memoryOf } from '../commands/followLog.js';
import { findBarcodeHolders } from './barcodes.js';

const NAMES_A_TURN = 1000;

const withKeys = rows => rows.map(({ id, name }) => ({ id, key: searchKey(name) }));
const nameRows = tables => tables.from('products').select(['id', 'name']).orderBy('id');

const PRODUCT_NAMES = {
  name: 'productNames',
  types: ['product'],
  create: () => {
    const { put, search } = createSoldNameIndex();
    return { search, follow: names => names.forEach(({ id, key }) => put(id, key)) };
  },
  readAll: async tables => withKeys(await nameRows(tables).execute()),
  readChanged: async (tables, idsOf) =>
    withKeys(await tables.findAll('products', 'id', idsOf('product'))),
};

const indexInTurns = async (tables, memory) => {
  const index = { ...PRODUCT_NAMES.create(), head: await readLogHead(tables) };
  const names = [];
  for (;;) {
    const rows = nameRows(tables).where('id', '>', names.at(-1)?.id ?? '');
    const read = withKeys(await rows.limit(NAMES_A_TURN).execute());
    names.push(...read.map(each => ({ ...each, weight: weightOf(each.key) })));
    if (read.length < NAMES_A_TURN) break;
    await setImmediate();
  }
  // The index fills quickest with the shortest names first.
  names.sort((one, other) => one.weight - other.weight);
  for (let done = 0; done < names.length; done += NAMES_A_TURN) {
    if (done > 0) await setImmediate();
    index.follow(names.slice(done, done + NAMES_A_TURN));
  }
  memory[PRODUCT_NAMES.name] = index;
};

/** Indexes a company's products before the first search for `q`, while its tills go on selling. */
export const indexProductNames = async ({ database, memories }, { q }, { tenant }) => {
  if (!q || !isNameSearch(q)) return;
  const memory = memoryOf(memories, tenant);
  if (memory[PRODUCT_NAMES.name]) return;
  memory.indexing ??= indexInTurns(database.committed.of(tenant), memory).finally(() => {
    memory.indexing = null;
  });
  await memory.indexing;
};

/** The ids of the products that text finds by name, archived ones too, or by a whole barcode. */
export const productsFound = async (context, text) => {
  if (isNameSearch(text)) return (await followLog(context, PRODUCT_NAMES)).search(text, Infinity);
  const key = barcodeIn(text);
  const holder = key && (await findBarcodeHolders(context.tables, [key])).get(key);
  return holder ? [holder.id] : [];
};
