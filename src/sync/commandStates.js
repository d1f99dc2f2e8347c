import { COMMANDS } from '../../domain/commands/index.js';

const nameOf = key => key.filter(Boolean).join('/');

const writtenBy = ({ kind, body }) => COMMANDS[kind].writes(body).map(nameOf);

/** The names of the records that a command reads, and of the parts of them that it relies on. */
const readBy = ({ kind, body }) =>
  COMMANDS[kind].reads(body, () => undefined).flatMap(key => [key.slice(0, 2), key].map(nameOf));

/**
 * Each of the unanswered commands as `{ command, state }`, for the employee who would send them:
 * `waiting` to go, `setAside`, `otherEmployee`, or `blocked` because it reads what is written
 * by a command that is not going.
 */
export const commandStates = (commands, senderId) => {
  const missing = new Set();
  const stateOf = command => {
    if (command.makerId !== senderId) return 'otherEmployee';
    if (command.problem) return 'setAside';
    return missing.size > 0 && readBy(command).some(name => missing.has(name))
      ? 'blocked'
      : 'waiting';
  };
  return commands.map(command => {
    const state = stateOf(command);
    if (state !== 'waiting') writtenBy(command).forEach(name => missing.add(name));
    return { command, state };
  });
};
