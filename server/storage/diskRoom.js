import { statSync, statfsSync } from 'node:fs';

const SALES_ROOM_BYTES = 100 * 1024 * 1024;

/** The `free` and `total` bytes of a folder's disk. */
export const diskOf = folder => {
  const { bavail, blocks, bsize } = statfsSync(folder);
  return { free: bavail * bsize, total: blocks * bsize };
};

/** A file's size, or 0 if it is not there. */
export const sizeOf = file => statSync(file, { throwIfNoEntry: false })?.size ?? 0;

/** What backups leave free on the database's disk: room for its log, its growth and an update. */
export const roomForSales = (disk, databaseBytes) =>
  Math.min(disk.total / 4, SALES_ROOM_BYTES + databaseBytes / 10);

/** Shortens a SQLite log that would fill a small disk before it was ever folded in and reused. */
export const fitLogToDisk = (sqlite, folder) => {
  const setting = name => sqlite.pragma(name, { simple: true });
  const pages = Math.ceil(diskOf(folder).free / 16 / setting('page_size')) + 1;
  if (pages < setting('wal_autocheckpoint')) sqlite.pragma(`wal_autocheckpoint = ${pages}`);
};
