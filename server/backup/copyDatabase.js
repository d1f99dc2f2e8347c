import { access, constants, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';

const flush = async path => {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
};

const copyPages = async (source, target) => {
  const reader = new Sqlite(source, { readonly: true, fileMustExist: true });
  try {
    // An open read pins one moment. Without it, each sale would start the copy over.
    reader.exec('BEGIN; SELECT count(*) FROM sqlite_master');
    await reader.backup(target);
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

/** Copies a SQLite database as of one moment, while others write. `target` is whole or absent. */
export const copyDatabase = async (source, target) => {
  await access(dirname(target), constants.W_OK);
  const partial = `${target}.${process.pid}.partial`;
  try {
    await copyPages(source, partial);
    await flush(partial);
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
};
