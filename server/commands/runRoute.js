import { businessDay } from '../../domain/businessDay.js';
import { requireRole } from '../../domain/roles.js';
import { parseInput, parsePathId } from './parseInput.js';
import { runCommand } from './runCommand.js';

const runLookup = async (services, route, actor, request) => {
  const { database, clock, readStatus, memories } = services;
  requireRole(actor, route.roles);
  const id = parsePathId(route, request.id);
  const query = parseInput(route.input, request.input);
  await route.warmUp?.(services, query, actor);
  const now = clock.now();
  const answer = await database.read(actor.tenant, tables =>
    route.run({ tables, actor, id, now, today: businessDay(now), readStatus, memories }, query)
  );
  return { status: route.status, json: JSON.stringify(answer) };
};

/** Runs a route as an employee, with `{ id, input }`, and gives `{ status, json }`. */
export const runRoute = (services, route, actor, request) =>
  (route.isCommand ? runCommand : runLookup)(services, route, actor, request);
