import { toInstant } from '../storage/columns.js';
import { joinById } from '../storage/companyTables.js';
import { resentRows } from './postResent.js';
import { restoreOf } from './restoreState.js';

const MOST_LISTED = 50;

const countByPhone = async (tables, { noticedAt }) => {
  const rows = await tables
    .from('resentWrites')
    .select(({ fn }) => [
      'sentBy',
      'route',
      fn.countAll().as('count'),
      fn.max('madeAt').as('latestAt'),
    ])
    .where('arrivedAt', '>=', noticedAt)
    .groupBy(['sentBy', 'route'])
    .orderBy('route')
    .execute();
  return employeeId => rows.filter(({ sentBy }) => sentBy === employeeId);
};

const listUnposted = async (tables, state) => {
  const rows = await resentRows(tables, [state])
    .$call(joinById('employees', 'resentWrites.makerId'))
    .select(['clientId', 'route', 'madeAt', 'problem', 'name'])
    .limit(MOST_LISTED)
    .execute();
  const { count } = await resentRows(tables, [state])
    .clearOrderBy()
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();
  const items = rows.map(({ clientId, route, madeAt, problem, name }) => ({
    clientId,
    route,
    at: toInstant(madeAt),
    byName: name,
    problem: JSON.parse(problem),
  }));
  return { count, items };
};

/** What has come back since the restore that is open, from whose phones, and what has not posted. */
export const readReport = async ({ tables }) => {
  const restore = restoreOf(await tables.find('companies', {}));
  if (!restore?.isOpen) return { restore: null };
  const sentBy = await countByPhone(tables, restore);
  const employees = await tables.from('employees').selectAll().orderBy('nameKey').execute();
  const active = employees.filter(({ archived }) => !archived);
  const named = ({ id, name }) => ({ employeeId: id, name });
  const toPhone = employee => ({
    ...named(employee),
    latestAt: toInstant(Math.max(...sentBy(employee.id).map(row => row.latestAt))),
    writes: sentBy(employee.id).map(({ route, count }) => ({ route, count })),
  });
  const hasSent = ({ id }) => sentBy(id).length > 0;
  return {
    restore: {
      noticedAt: toInstant(restore.noticedAt),
      phones: employees.filter(hasSent).map(toPhone),
      nothingFrom: active.filter(employee => !hasSent(employee)).map(named),
      needPasswords: active.filter(({ needsPassword }) => needsPassword).map(named),
      waiting: await listUnposted(tables, 'waiting'),
      failed: await listUnposted(tables, 'failed'),
    },
  };
};
