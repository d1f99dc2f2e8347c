import { sortProblems } from '../../domain/commands/problems.js';
import { RuleError } from '../../domain/errors.js';

const codeOf = problem => (problem.flag ?? problem).code;

/**
 * `sortProblems` for a re-sent command. What was in Review goes there again, even if its cause is
 * gone, as the owner's decision on it is on its way too.
 */
export const sortResentProblems = ({ firstRun, wasHeld }, definition, decision) => {
  const { reasons = [] } = firstRun;
  // A record that was not archived the first time was archived after this command.
  const problems = decision.problems.filter(
    problem => codeOf(problem) !== 'archived' || reasons.includes('archived')
  );
  const { flags, stops } = sortProblems(definition, { ...decision, problems }, 'queued');
  const asBefore = new RuleError('in_review_before', 'It was in Review before the restore');
  if (wasHeld) {
    const isSame = stops.length > 0 && stops.every(({ code }) => reasons.includes(code));
    return { flags: [], stops: isSame ? stops : [asBefore] };
  }
  return { flags: reasons.length > 0 && flags.length === 0 ? [asBefore] : flags, stops };
};
