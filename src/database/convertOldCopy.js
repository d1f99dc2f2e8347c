import { COPY_TABLES, chunksOf } from '../../domain/chunks.js';
import { withoutPassport } from '../../domain/passports.js';
import { SEARCH_KEY_VERSION } from '../../domain/searchKey.js';
import { createChunkedTable } from './chunkedTable.js';
import { HEAD_KEY, emptyHead, entriesOf } from './copyStorage.js';
import { createReadCache } from './readCache.js';

// Their chunks go by the hash of an id. Format 1 has no patches.
const OLD_FORMATS = [`1.${SEARCH_KEY_VERSION}`, `2.${SEARCH_KEY_VERSION}`];

const convertTable = (texts, [name, shape]) => {
  const kind = COPY_TABLES[name];
  const stored = Array.from({ length: shape.chunks }, (_, index) => ({
    text: texts[`table/${name}/${index}`],
    patchText: texts[`table/${name}/${index}/patch`],
  }));
  const records = createChunkedTable(kind, stored).all().map(withoutPassport);
  return chunksOf(
    name,
    records.sort((one, other) => (kind.idOf(one) < kind.idOf(other) ? -1 : 1))
  );
};

/**
 * Rewrites a copy that release 0.2.0 or earlier stored, whoever's it is, so that the till works
 * before the next sync. Its passports, its unfinished pull and its kept reads are dropped.
 */
export const convertOldCopy = async storage => {
  const { format, shapes, scope, cursor, syncedAt, applied } =
    (await storage.readJson(HEAD_KEY)) ?? {};
  if (!OLD_FORMATS.includes(format)) return;
  const oldKeys = (await storage.keys()).filter(key => /^(table|part)\//.test(key));
  const texts = await storage.read(oldKeys);
  const head = { ...emptyHead(scope), cursor, syncedAt, applied };
  await createReadCache(storage).clear();
  await storage.write({
    // Emptied in the same write, so that a kill before they are removed leaves no passport.
    ...Object.fromEntries(oldKeys.map(key => [key, ''])),
    ...entriesOf(
      head.load,
      Object.entries(shapes).flatMap(table => convertTable(texts, table))
    ),
    [HEAD_KEY]: JSON.stringify(head),
  });
  await storage.remove(oldKeys);
};
