const SYSTEM_CLOCK = { now: () => Date.now() };

/** The base-2 logarithm of scrypt's N: 32 MB, and about a quarter of a second, for each hash. */
const PASSWORD_COST = 15;

/** On PostgreSQL and in the demo, the server takes no backups and knows of none. */
const UNWATCHED = () => ({});

/** What the server's logic is handed, with the defaults of a real shop. */
export const withDefaults = ({
  database,
  clock = SYSTEM_CLOCK,
  passwordCost = PASSWORD_COST,
  readStatus = UNWATCHED,
}) => ({
  database,
  clock,
  passwordCost,
  readStatus,
  memories: new Map(),
});
