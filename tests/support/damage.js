import { closeSync, openSync, writeSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

/** Every page that a closed database uses: `{ name, pageno, pagetype, pgsize }`. */
export const pagesOf = file => {
  const database = new Sqlite(file);
  try {
    return database.prepare('SELECT name, pageno, pagetype, pgsize FROM dbstat').all();
  } finally {
    database.close();
  }
};

/** Overwrites a page with zeros, as a failing disk does. */
export const wipePage = (file, { pageno, pgsize }) => {
  const descriptor = openSync(file, 'r+');
  writeSync(descriptor, Buffer.alloc(pgsize), 0, pgsize, (pageno - 1) * pgsize);
  closeSync(descriptor);
};

/** Wipes the first leaf of a table or index. */
export const wipeLeafOf = (file, name) =>
  wipePage(
    file,
    pagesOf(file).find(page => page.name === name && page.pagetype === 'leaf')
  );
