import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { checkBackup } from '../../server/backup/backupFile.js';
import { doUpkeep } from '../../server/backup/upkeep.js';
import { withDatabase } from '../../server/cli/withDatabase.js';
import { actAs } from '../../server/commands/actAs.js';
import { createCompany } from '../../server/companies/createCompany.js';
import { watchShop } from '../../server/status/watchShop.js';
import { scratchFolder } from '../cli/runBin.js';
import { OWNER, stockKettles } from '../cli/shopClient.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Ten in the morning of the shop's first day, 2031-03-01, or so many days later. */
export const morning = day => Date.parse('2031-03-01T05:00:00Z') + day * DAY_MS;

const ownerOf = async services => {
  const { call } = await actAs(services, OWNER.login);
  return { post: (path, body) => call(`POST ${path}`, body), get: path => call(`GET ${path}`) };
};

/** A new shop with kettles, in a data folder: `{ dataDir, file, sale }`. */
export const makeShop = async (dataDir = scratchFolder()) => {
  const sale = await withDatabase({ dataDir, create: true }, async database => {
    const services = { database, passwordCost: 1, clock: { now: () => morning(-1) } };
    await createCompany(services, { name: 'Baraka', ...OWNER });
    return stockKettles(await ownerOf(services), 100_000);
  });
  return { dataDir, file: join(dataDir, 'shop.sqlite'), sale };
};

/**
 * Does what `serve` does, on a given day and all in this process. `work` gets the `owner`'s client,
 * `lookAt(instant)` to let time pass, and the `watch`. Resolves with the last status's `backup`.
 */
export const serveOn = (day, { dataDir, backupDir, keep = 14, runUpkeep = doUpkeep }, work) =>
  withDatabase({ dataDir, backupDir, create: true }, async database => {
    let now;
    const clock = { now: () => now };
    const place = { dataDir, backupDir };
    const watch = watchShop({ database, clock, place, keep, runUpkeep, warn: () => {} });
    const lookAt = instant => {
      now = instant;
      return watch.look();
    };
    await lookAt(morning(day));
    const owner = await ownerOf({ database, clock, readStatus: watch.readStatus });
    await work?.({ owner, lookAt, watch });
    return (await owner.get('/status')).backup;
  });

const isAccepted = file => {
  try {
    checkBackup(file);
    return true;
  } catch {
    return false;
  }
};

/** The names in a folder that `restore` accepts, in order. */
export const goodBackupsIn = folder =>
  readdirSync(folder)
    .filter(name => isAccepted(join(folder, name)))
    .sort();
