import { COMMANDS } from '../../domain/commands/index.js';
import { joinById } from '../storage/companyTables.js';
import { describeWork } from './describeWork.js';

// A notice tells an employee about a review of their work, until they close it.

/** The reasons of a posted command that its maker hears of at once. Any other can wait for its end. */
const URGENT_REASONS = ['payment_crossed', 'excess_payment'];

const crossingsOf = ({ details }) =>
  details.filter(({ code }) => code === 'payment_crossed').map(problem => problem.details);

/** A query for the rows that `toNotice` reads, with the role and warehouse of whom they are for. */
export const noticeRows = tables =>
  tables
    .from('notices')
    .$call(joinById('employees', 'notices.employeeId'))
    .selectAll('notices')
    .select(['employees.role', 'employees.warehouseId']);

export const toNotice = ({ id, employeeId, content }) => ({
  id,
  employeeId,
  ...JSON.parse(content),
});

export const closeNotices = async (context, rows) => {
  await context.tables.removeAll(
    'notices',
    'id',
    rows.map(({ id }) => id)
  );
  for (const { id } of rows) context.touch('notice', id);
};

/** Sends an employee's notices anew: their role and warehouse decide which phones keep them. */
export const touchNoticesOf = async (context, employeeId) => {
  const rows = await context.tables.findAll('notices', 'employeeId', [employeeId]);
  for (const { id } of rows) context.touch('notice', id);
};

const contentOf = async (tables, review) => {
  const { kind, state, reasons, at, by, byName, body, details, resolution } = review;
  const { party, ...about } = review.about ?? (await describeWork(tables, review));
  const isOutOfRole = reasons.includes('forbidden');
  return {
    kind,
    state,
    reasons,
    at,
    by,
    byName,
    clientId: body.clientId,
    // Otherwise a forbidden command could be used to look up a name.
    about: isOutOfRole ? about : { ...about, party },
    excess: details.find(({ code }) => code === 'excess_payment')?.details.excess,
    crossed: crossingsOf(review).map(({ paymentId, ...payment }) => payment),
    resolution,
  };
};

/** Tells the makers of a review's work that it waits, or how it ended, in place of what they were told. */
export const tellMakers = async (context, review) => {
  const { tables } = context;
  const { id: reviewId, kind, state, reasons, resolution } = review;
  const isNews = resolution || state === 'held' || reasons.some(r => URGENT_REASONS.includes(r));
  if (!COMMANDS[kind] || !isNews) return;
  await closeNotices(context, await tables.findAll('notices', 'reviewId', [reviewId]));

  const content = JSON.stringify(await contentOf(tables, review));
  const makerIds = [review.by, ...crossingsOf(review).map(({ by }) => by)];
  for (const { id: employeeId, role } of await tables.findAll('employees', 'id', makerIds)) {
    const knows = resolution ? employeeId === resolution.by : role === 'owner';
    if (knows) continue;
    const id = context.newId(`notice of ${reviewId} to ${employeeId}`);
    await tables.insert('notices', { id, reviewId, employeeId, content });
    context.touch('notice', id);
  }
};
