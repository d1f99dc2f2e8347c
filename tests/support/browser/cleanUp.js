import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const closers = [];

/** Has `closeAll` run this, after whatever is opened later. */
export const onClose = closer => closers.push(closer);

/** A new empty folder that `closeAll` removes. */
export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'store-warehouse-'));
  onClose(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

/** Closes every browser and server, then rejects if a page had an error or called another host. */
export const closeAll = async () => {
  const failures = [];
  while (closers.length > 0) {
    try {
      await closers.pop()();
    } catch (error) {
      failures.push(error.message);
    }
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
};
