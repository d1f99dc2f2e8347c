import { COMMANDS } from '../../domain/commands/index.js';
import { sortProblems } from '../../domain/commands/problems.js';

/** A sale with this phone's waiting returns. One that the phone lacks is as it was `fetched`. */
export const knownSale = ({ get }, id, fetched) =>
  get('sale', id) ?? get('fetchedSale', id) ?? fetched;

// A phone keeps no earlier rates, so it takes a command's own as the one that was in force.
const recordsIn = (view, sale) => ({
  get: (type, id) => {
    if (type === 'sale') return knownSale(view, id, sale);
    return type === 'rate'
      ? { inForce: id || (view.company()?.usdRate ?? null), wasEverInForce: true }
      : view.get(type, id);
  },
});

const decideIn = (view, { kind, body, sale }, facts) => {
  let count = 0;
  const newId = () => `${body.clientId}:${(count += 1)}`;
  return COMMANDS[kind].decide(recordsIn(view, sale), body, { ...facts, newId });
};

/** The record that `actor` would make with a command `at` that time. Throws if there would be none. */
export const previewCommand = (shop, command, facts) => {
  const { record, problems } = decideIn(shop, command, facts);
  if (!record) throw problems.at(-1);
  return record;
};

// Every pull lays the waiting commands over the copy again, so each is parsed only once.
const parsedBodies = new WeakMap();

const parsedBodyOf = ({ kind, body }) => {
  if (!parsedBodies.has(body)) {
    const { data } = COMMANDS[kind].schema.safeParse(body);
    parsedBodies.set(body, data && { ...data, id: body.id, clientId: body.clientId });
  }
  return parsedBodies.get(body);
};

/** The entries that the server has written, or will write, for a stored command. None if it holds it. */
export const entriesOf = (view, command) => {
  const { kind, makerId, answer } = command;
  const body = COMMANDS[kind] && parsedBodyOf(command);
  const maker = view.get('employee', makerId);
  if (!body || !maker) return [];
  // What the server has accepted stands, whatever this phone believes of its maker or its records.
  const actor = answer ? { ...maker, role: 'owner' } : maker;
  const decision = decideIn(view, { ...command, body }, { at: Date.parse(command.at), actor });
  const isHeld = !answer && sortProblems(COMMANDS[kind], decision, 'queued').stops.length > 0;
  if (isHeld) return [];
  return decision.entries.map(entry =>
    answer && entry.record === decision.record ? { ...entry, record: answer } : entry
  );
};
