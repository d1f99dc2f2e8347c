import { fdatasyncSync } from 'node:fs';
import { access, constants, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';

const PAGES_BETWEEN_FLUSHES = 4096;
const UNFINISHED_COPY = /^(?<target>.+)\.(?<pid>\d+)\.partial(-journal|-wal|-shm)?$/;
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

const isRunning = pid => {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
};

/** Removes what interrupted copies left in a folder: of any `.sqlite` file, and of `alsoOf`. */
export const clearUnfinishedCopies = async (folder, alsoOf) => {
  for (const name of await readdir(folder)) {
    const { target, pid } = UNFINISHED_COPY.exec(name)?.groups ?? {};
    if (!target || !(target.includes('.sqlite') || target === alsoOf)) continue;
    const file = join(folder, name);
    // After a restart of the machine, the number may belong to some other process.
    const isOld = ({ mtimeMs }) => Date.now() - mtimeMs > ABANDONED_AFTER_MS;
    const isInHand = Number(pid) !== process.pid && isRunning(Number(pid));
    if (!isInHand || (await stat(file).then(isOld, () => false))) await rm(file, { force: true });
  }
};

const copyPages = async (source, target, { fd }) => {
  // A sale's own flush would wait behind gigabytes that were flushed at once.
  const progress = () => {
    fdatasyncSync(fd);
    return PAGES_BETWEEN_FLUSHES;
  };
  const reader = new Sqlite(source, { readonly: true, fileMustExist: true });
  try {
    // An open read pins one moment. Without it, each sale would start the copy over.
    reader.exec('BEGIN; SELECT count(*) FROM sqlite_master');
    await reader.backup(target, { progress });
  } finally {
    reader.close();
  }
  const copy = new Sqlite(target);
  try {
    // Out of WAL mode, the copy is one file that opens anywhere, a read-only disk included.
    copy.pragma('journal_mode = DELETE');
  } finally {
    copy.close();
  }
};

/**
 * Copies a SQLite database as of one moment, while others write. `target` is replaced only by a
 * whole copy, on disk, at which `verify(copy)` did not throw.
 */
export const copyDatabase = async (source, target, verify) => {
  const clear = () => clearUnfinishedCopies(dirname(target), basename(target));
  const partial = `${target}.${process.pid}.partial`;
  await access(dirname(target), constants.W_OK);
  const handle = await open(partial, 'w');
  try {
    await copyPages(source, partial, handle)
      .then(() => handle.sync())
      .finally(() => handle.close());
    verify?.(partial);
    await rename(partial, target);
  } finally {
    await clear();
  }
};
