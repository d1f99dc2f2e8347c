import { RuleError, notFound } from '../errors.js';
import { requireOverridesAllowed, requireRole } from '../roles.js';
import { readsInReviewAs } from './problems.js';

/** What a command's `post` reads its records with, and notes its problems with. */
const booksOf = ({ get }, problems, { at }) => {
  const note = problem => problem && problems.push(problem);

  const find = (type, id, details) => {
    const record = get(type, id);
    if (!record) throw notFound(type, details);
    return record;
  };

  return {
    get,
    /** When the command was made. */
    at,
    /** Notes a problem, if there is one, and goes on. A problem that is thrown ends the command. */
    note,
    /** A record that must exist. */
    need: (type, id, details) => {
      const record = find(type, id, details);
      if (record.removed) throw notFound(type, details);
      return record;
    },
    /** A record that must exist, and should not be archived or deleted. */
    use: (type, id, details) => {
      const record = find(type, id, details);
      if (record.deleted || record.active === false) {
        const message = `${record.name} is archived`;
        const archived = new RuleError('archived', message, { ...details, type, id });
        note(record.removed ? readsInReviewAs(archived, notFound(type, details)) : archived);
      }
      return record;
    },
  };
};

const namedKeys = keys => keys.filter(key => key && key[1] != null);

/**
 * A write that also works offline. The server and the phone both run this one definition.
 * - `kind` names it in the queue and in Review. It is a POST to `path` of a body that fits `schema`,
 *   by one of `roles`.
 * - `moves` is `goods`, `money` or `nothing`, which chooses its column in the table of problems.
 * - `reads(body, get)` lists the records that it needs, as `[type, id]`. It is asked again as they
 *   load, so one record may name another.
 * - `writes(body)` lists the records that it creates, which later commands wait for. A key with a
 *   third word, as `['customer', id, 'balance']`, is one part of a record that exists.
 * - `post(books, body, { at, actor, newId })` is pure, and gives `{ record, entries }`. The server
 *   also gives it `now`.
 * - `stamp(body, shop, syncedAt)`, if there is one, gives fields that say what its phone knew.
 * - `describe(body, get)` gives its `{ title, named, party, amount, currency }` for lists. The title
 *   is a key under `command` in the sync strings, whose blanks `named` fills.
 */
export const defineCommand = ({ reads = () => [], writes = () => [], post, ...definition }) => ({
  ...definition,
  reads: (body, get) => namedKeys(reads(body, get)),
  writes: body => namedKeys(writes(body)),
  /** `{ record, entries, problems }`. If the last problem left nothing to post, `record` is null. */
  decide: (records, body, facts) => {
    const problems = [];
    try {
      requireRole(facts.actor, definition.roles);
      requireOverridesAllowed(facts.actor, body);
      return { ...post(booksOf(records, problems, facts), body, facts), problems };
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      return { record: null, entries: [], problems: [...problems, error] };
    }
  },
});
