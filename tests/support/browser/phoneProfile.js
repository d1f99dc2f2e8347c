import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from './cleanUp.js';

/** A throwaway `home` for `openBrowser`. An authority that it trusts is trusted nowhere else. */
export const createPhoneProfile = () => {
  const home = scratchFolder();
  const store = join(home, '.pki/nssdb');
  const certutil = (...args) => execFileSync('certutil', ['-d', `sql:${store}`, ...args]);
  mkdirSync(store, { recursive: true });
  certutil('-N', '--empty-password');
  return { home, trust: file => certutil('-A', '-t', 'C,,', '-n', 'shop', '-i', file) };
};
