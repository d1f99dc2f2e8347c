import { COMMANDS } from '../../domain/commands/index.js';
import { sortProblems } from '../../domain/commands/problems.js';
import { RuleError } from '../../domain/errors.js';
import { sortResentProblems } from '../restore/resentProblems.js';
import { takePlaceOf } from '../reversals/replacements.js';
import { openReview } from '../reviews/reviews.js';
import { toInstant } from '../storage/columns.js';
import { command } from './defineRoute.js';
import { checkNewIds, loadRecords } from './loadRecords.js';
import { writeEntries } from './writeEntries.js';

const MAX_CLOCK_LEAD_MS = 10 * 60 * 1000;
const MAX_QUEUED_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const wrongTime = (at, details) =>
  new RuleError('implausible_time', "The phone's clock looks wrong", {
    at: toInstant(at),
    ...details,
  });

/** The problems of how goods or money came to the server, which no command's own rules can see. */
const deliveryProblems = ({ statedAt, now, actor, sender, delivery }) =>
  [
    delivery === 'queued' &&
      actor.id !== sender.id &&
      new RuleError('sent_by_owner', `Sent by the owner for ${actor.name}`),
    statedAt > now + MAX_CLOCK_LEAD_MS && wrongTime(statedAt, { reason: 'timeAhead' }),
    statedAt < now - MAX_QUEUED_AGE_MS && wrongTime(statedAt),
  ].filter(Boolean);

/** Opens a review of a flagged command's `record`, and one of any other `subject` that a flag names. */
const flagForOwner = async (context, own, record, flags) => {
  const subjectOf = flag => flag.subject ?? own;
  for (const refId of new Set(flags.map(flag => subjectOf(flag).refId))) {
    const problems = flags.filter(flag => subjectOf(flag).refId === refId);
    const review = { ...subjectOf(problems[0]), state: 'flagged', problems };
    const { reasons } = await openReview(context, review);
    if (refId === record.id) record.flags = reasons;
    context.effects.reasons = [...context.effects.reasons, ...reasons];
  }
};

/** Loads, decides and writes a command. Throws the first of its `stops`, which carries them all. */
const post = async (context, definition, body) => {
  const { at, now, actor, delivery } = context;
  const hasHistory = definition.moves !== 'nothing';
  if (body.replaces) await takePlaceOf(context, definition.kind, body.replaces);
  const records = await loadRecords(context, definition, body);
  const newId = () => context.newId('record');
  const decision = definition.decide(records, body, { at, now, actor, newId });
  if (decision.record) await checkNewIds(context.tables, definition, body);
  if (hasHistory) decision.problems.unshift(...deliveryProblems(context));
  const { flags, stops } =
    context.isResent && delivery === 'queued'
      ? sortResentProblems(context, definition, decision)
      : sortProblems(definition, decision, delivery);
  if (stops.length > 0) throw Object.assign(stops[0], { stops });

  const { record, entries } = decision;
  await flagForOwner(context, { kind: definition.kind, refId: record.id, body }, record, flags);
  // The server may have chosen the rate, and only the same one gives the same debt after a restore.
  if (record.flags?.includes('rate_changed')) context.effects.money.set('rate', record.rate);
  if (hasHistory) await records.markUsed();
  await writeEntries(context, entries);
  return record;
};

/** The route of each command in domain/commands. */
export const QUEUEABLE_ROUTES = Object.values(COMMANDS).map(definition =>
  command(`POST ${definition.path}`, {
    summary: definition.summary,
    roles: definition.roles,
    schema: definition.schema,
    creates: true,
    queuedAs: definition.kind,
    run: (context, body) => post(context, definition, body),
  })
);
