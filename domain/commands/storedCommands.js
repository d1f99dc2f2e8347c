import { COMMANDS } from './index.js';

// Reading a command from the queue or from Review, whose body may never have been checked.

/**
 * A command's `{ title, named, party, amount, currency }`, from the records that `get` gives. It may
 * be held for the very reason that it cannot be read, or that its total is too large.
 */
export const describeCommand = ({ kind, body }, get) => {
  try {
    return COMMANDS[kind].describe(COMMANDS[kind].schema.parse(body), get);
  } catch {
    return { title: 'unreadable' };
  }
};

/** Those fields of a reviewed command that fit its schema. One that was unreadable has any sort. */
export const readableBody = ({ kind, body }) =>
  Object.fromEntries(
    Object.entries(COMMANDS[kind].schema.shape).map(([name, field]) => [
      name,
      field.safeParse(body[name]).data,
    ])
  );
