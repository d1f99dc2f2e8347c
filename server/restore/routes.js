import { z } from 'zod';

import { RuleError } from '../../domain/errors.js';
import { MOST_RESENT_AT_ONCE } from '../../domain/protocol.js';
import { EVERYONE, OWNER } from '../../domain/roles.js';
import { listOf } from '../../domain/schemas/fields.js';
import { command, lookup } from '../commands/defineRoute.js';
import { postResent } from './postResent.js';
import { proveWrites, receiveWrites } from './receiveWrites.js';
import { readReport } from './report.js';
import { restoreOf, saveRestore } from './restoreState.js';

const writeSchema = z.object({
  proof: z.string(),
  body: z.looseObject({}),
  answer: z.unknown().optional(),
});

const resentSchema = z.object({
  writes: listOf(writeSchema, 0, MOST_RESENT_AT_ONCE),
  more: z.boolean().nullish(),
});

const finishRestore = async ({ tables, company }) => {
  if (await tables.find('resentWrites', { state: 'waiting' })) {
    throw new RuleError('in_use', 'Some re-sent writes still wait', { reason: 'writesWait' });
  }
  for (const { clientId } of await tables.findAll('resentWrites', 'state', ['failed'])) {
    await tables.update('resentWrites', { clientId }, { state: 'dropped', body: null });
  }
  const restore = restoreOf(company);
  if (restore) await saveRestore(tables, { ...restore, isOpen: false, lastNumbers: null });
  return { restore: null };
};

/** The `others`, and the routes by which a write to any of them comes back after a restore. */
export const withRestoreRoutes = others => {
  const routes = new Map(others.map(route => [route.name, route]));
  // Work whose answer was lost has no proof, and comes back from the queue. Later writes may wait for it.
  const afterwards = (services, { queued, at }, sender) =>
    queued && at && postResent(services, routes, sender, { madeSince: Date.parse(at) });
  return [
    ...others.map(route => (route.queuedAs ? { ...route, afterwards } : route)),
    command('POST /restore/writes', {
      summary: 'Send again writes that a restore lost, each with its proof',
      roles: EVERYONE,
      schema: resentSchema,
      isUnproven: true,
      prepare: async (services, body, sender) => ({
        ...body,
        writes: await proveWrites(services, routes, sender, body.writes),
      }),
      run: receiveWrites,
      afterwards: (services, { more }, sender) => more || postResent(services, routes, sender),
    }),
    lookup('GET /restore', {
      summary: 'Read what has come back since a restore',
      roles: OWNER,
      run: readReport,
    }),
    command('POST /restore/stop-waiting', {
      summary: 'Post the re-sent writes that wait for others, as far as they can be',
      roles: OWNER,
      isUnproven: true,
      run: () => ({}),
      afterwards: (services, body, sender) =>
        postResent(services, routes, sender, { isForced: true }),
    }),
    command('POST /restore/finish', {
      summary: 'Say that you have seen what came back',
      roles: OWNER,
      isUnproven: true,
      run: finishRestore,
    }),
  ];
};
