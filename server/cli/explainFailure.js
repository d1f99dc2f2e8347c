import { RuleError } from '../../domain/errors.js';

const address = ({ address: host, port }) => `${host}:${port}`;
const diskFull = () => 'The disk is full. Free some space and try again.';
const notAllowed = error =>
  error.syscall === 'listen'
    ? `This user may not listen on port ${error.port}. Choose one above 1023 with --port.`
    : `This user may not use ${error.path}. Change its permissions, or choose another place.`;
const notAFolder = error => `${error.path} cannot be used: a file stands where a folder is needed.`;
const damaged = () => 'The database is damaged. Bring back a backup with "restore".';

const SYSTEM_FAILURES = {
  EADDRINUSE: error => `Port ${error.port} is already in use. Choose another with --port.`,
  EADDRNOTAVAIL: error => `${error.address} is not an address of this machine. Check --host.`,
  ENOTFOUND: error => `The host name ${error.hostname} is unknown.`,
  ECONNREFUSED: error => `PostgreSQL does not answer at ${address(error.errors?.[0] ?? error)}.`,
  EACCES: notAllowed,
  EPERM: notAllowed,
  EROFS: error => `${error.path} is on a read-only disk. Choose another place.`,
  ENOENT: error => `${error.path} does not exist.`,
  EISDIR: error => `${error.path ?? 'That'} is a folder, where a file is needed.`,
  EEXIST: notAFolder,
  ENOTDIR: notAFolder,
  ENOSPC: diskFull,
  SQLITE_FULL: diskFull,
  SQLITE_IOERR: () => 'The disk refused the work. Check that it is healthy and has free space.',
  SQLITE_BUSY: () => 'The database is busy with a long write. Try again in a moment.',
  SQLITE_CANTOPEN: () => 'The database cannot be opened. Check who owns its folder and files.',
  SQLITE_READONLY: () => 'The database cannot be written. Check who owns its folder and files.',
  SQLITE_CORRUPT: damaged,
  SQLITE_NOTADB: damaged,
};

/** What went wrong and what to do about it. A fault in the program keeps its stack. */
export const explainFailure = error => {
  if (error instanceof RuleError) return error.message;
  if (!error.code) return error.stack;
  // SQLite's extended codes, such as SQLITE_IOERR_WRITE, read as their family.
  const family = String(error.code).split('_', 2).join('_');
  return SYSTEM_FAILURES[family]?.(error) ?? error.message;
};
