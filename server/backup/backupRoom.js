import { statSync } from 'node:fs';
import { RuleError } from '../../domain/errors.js';
import { readingFile } from '../check/findFault.js';
import { diskOf, roomForSales, sizeOf } from '../storage/diskRoom.js';
import { databaseFileIn } from '../storage/openDatabase.js';

/** The size that a copy of the shop would have, with what is still in its log. */
export const copySize = dataDir =>
  readingFile(databaseFileIn(dataDir), database =>
    database
      .prepare('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size')
      .pluck()
      .get()
  );

/** The bytes that backups may still take in `folder`. Below 0, they hold room that sales need. */
export const spareRoom = (dataDir, folder) => {
  const disk = diskOf(folder);
  const isShopsDisk = statSync(folder).dev === statSync(dataDir).dev;
  return disk.free - (isShopsDisk ? roomForSales(disk, sizeOf(databaseFileIn(dataDir))) : 0);
};

/** Throws unless a copy of the shop fits in `folder`. */
export const requireRoom = (dataDir, folder) => {
  const missing = copySize(dataDir) - spareRoom(dataDir, folder);
  if (missing <= 0) return;
  throw new RuleError(
    'no_room',
    `The disk of ${folder} is too full for a backup. Free ${Math.ceil(missing / 1e6)} MB on it.`
  );
};

/** Whether the shop's disk is down to a copy of the shop and twice the room that sales need. */
export const isDiskNearlyFull = dataDir => {
  const disk = diskOf(dataDir);
  const size = sizeOf(databaseFileIn(dataDir));
  return disk.free < size + 2 * roomForSales(disk, size);
};
