import { withoutPassport } from '../../domain/passports.js';
import { packPatch, packRecords, unpackPatch, unpackRecords } from './chunkFormat.js';
import { HEAD_KEY } from './copyStorage.js';
import { createReadCache } from './readCache.js';

const cleanText = (key, text) => {
  if (!key.endsWith('/patch')) return packRecords(unpackRecords(text).map(withoutPassport));
  const patch = Array.from(unpackPatch(text, ({ id }) => id));
  return packPatch(new Map(patch.map(([id, record]) => [id, record && withoutPassport(record)])));
};

/**
 * Takes the passports out of a copy that release 0.2.0 or earlier stored, whoever's it is, and drops
 * its unfinished pull and its kept reads. Such a copy is known by having no `windows`.
 */
export const removePassports = async storage => {
  const head = await storage.readJson(HEAD_KEY);
  if (!head || head.windows) return;
  const keys = await storage.keys();
  const texts = await storage.read(keys.filter(key => /^table\/(customer|review)\//.test(key)));
  const entries = Object.fromEntries(keys.filter(key => /^part\//.test(key)).map(key => [key, '']));
  for (const [key, text] of Object.entries(texts)) if (text) entries[key] = cleanText(key, text);
  await createReadCache(storage).clear();
  const cleanHead = { ...head, draft: null, windows: {} };
  await storage.write({ ...entries, [HEAD_KEY]: JSON.stringify(cleanHead) });
};
