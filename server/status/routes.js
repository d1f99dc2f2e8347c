import { OWNER } from '../../domain/roles.js';
import { lookup } from '../commands/defineRoute.js';

const toInstant = at => (at ? new Date(at).toISOString() : null);

// Every company's owner reads this, so it gives no path and no size.
const toStatus = ({ isAutomatic = false, lastGoodAt, checkedAt, problem = null, lan }) => ({
  backup: { automatic: isAutomatic, lastGoodAt: toInstant(lastGoodAt), problem },
  checkedAt: toInstant(checkedAt),
  lan,
});

export const STATUS_ROUTES = [
  lookup('GET /status', {
    summary: "Read the last good backup's time, and any problem with backups, data or disk",
    roles: OWNER,
    run: ({ readStatus }) => toStatus(readStatus()),
  }),
];
