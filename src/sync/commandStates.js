const debtOf = customerId => `debt:${customerId}`;

const providedBy = ({ kind, body }) => {
  if (kind === 'customer') return [body.id];
  if (kind !== 'sale' || !body.customerId) return [];
  return [body.contract?.id ?? debtOf(body.customerId)];
};

const neededBy = ({ kind, body }) => {
  if (kind === 'sale') return [body.customerId];
  return kind === 'payment' ? [body.refId, debtOf(body.refId)] : [];
};

/**
 * Each of the unanswered commands as `{ command, state }`, for the employee who would send them:
 * `waiting` to go, `setAside`, `otherEmployee`, or `blocked` because it needs a customer, contract
 * or debt from a command that is not going.
 */
export const commandStates = (commands, senderId) => {
  const missing = new Set();
  const stateOf = command => {
    if (command.makerId !== senderId) return 'otherEmployee';
    if (command.problem) return 'setAside';
    return missing.size > 0 && neededBy(command).some(id => missing.has(id))
      ? 'blocked'
      : 'waiting';
  };
  return commands.map(command => {
    const state = stateOf(command);
    if (state !== 'waiting') providedBy(command).forEach(id => missing.add(id));
    return { command, state };
  });
};
