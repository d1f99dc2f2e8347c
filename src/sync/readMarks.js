/**
 * A mark says which of this phone's commands an answer from the server is sure to show: those whose
 * `order` is up to `through`, less the `except` ones. It is stored with the answer.
 */
export const EMPTY_MARK = { through: 0, except: [] };

const isAfter = ({ through, except }) => {
  const skipped = new Set(except);
  return ({ order }) => order > through || skipped.has(order);
};

/** Takes marks of a company's commands, and finds the commands that a mark leaves out. */
export const createReadMarks = ({ outbox, isIncluded }) => {
  const isAtServer = ({ clientId, answer }) =>
    !outbox.isOpen(clientId) || Boolean(answer) || isIncluded(clientId);

  const keptAfter = (companyId, mark) => outbox.keptOf(companyId).filter(isAfter(mark));

  return {
    /** The mark of a read that starts now. */
    take: companyId => {
      const kept = outbox.keptOf(companyId);
      const through = kept.findLast(isAtServer)?.order ?? 0;
      const skipped = kept.filter(each => each.order < through && !isAtServer(each));
      return { through, except: skipped.map(({ order }) => order) };
    },
    /** Whether a mark leaves out no command. */
    isWhole: (companyId, mark) => keptAfter(companyId, mark).length === 0,
    /** Whether the server is known to have a command that a mark leaves out. */
    isOvertaken: (companyId, mark) => keptAfter(companyId, mark).some(isAtServer),
    /** Reads from storage what `commandsAfter` needs for a mark of an earlier run. */
    recall: (companyId, mark) => outbox.recall(keptAfter(companyId, mark)),
    /** The commands that a mark leaves out, oldest first, less those that wait for a verdict. */
    commandsAfter: (companyId, mark) =>
      keptAfter(companyId, mark)
        .filter(({ clientId, kind, answer }) => kind && !outbox.isLive(clientId) && !answer?.held)
        .map(command => ({ ...command, pending: !isAtServer(command) })),
  };
};
