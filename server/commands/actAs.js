import { RuleError } from '../../domain/errors.js';
import { findByLogin, toEmployee } from '../employees/employees.js';
import { SHOP_ROUTES } from '../routes.js';
import { withDefaults } from '../services.js';
import { orderedUuid } from '../storage/orderedUuid.js';
import { runRoute } from './runRoute.js';

const ROUTES_BY_NAME = new Map(SHOP_ROUTES.map(route => [route.name, route]));

const callerFor = (services, actor) => async (name, input, id) => {
  const route = ROUTES_BY_NAME.get(name);
  const request = { id, input: route.isCommand ? { clientId: orderedUuid(), ...input } : input };
  return JSON.parse((await runRoute(services, route, actor, request)).json);
};

const insideTransaction = tables => ({
  read: (tenant, work) => work(tables),
  write: async (tenant, work) => {
    const { value, error } = await tables.attempt(() => work(tables));
    if (error) throw error;
    return value;
  },
});

/**
 * Calls routes as an employee, with no HTTP: `call('POST /sales/:id/void', body, id)`. The calls
 * that `atomically((call, tables) => ...)` makes, one after another, are one transaction.
 */
export const actAs = async (given, login) => {
  const services = withDefaults(given);
  const actor = await findByLogin(services.database.committed, login);
  if (!actor || actor.archived) {
    throw new RuleError('not_found', `No active employee has the login ${login}`);
  }
  return {
    employee: toEmployee(actor),
    call: callerFor(services, actor),
    read: work => services.database.read(actor.tenant, work),
    atomically: work =>
      services.database.write(actor.tenant, tables =>
        work(callerFor({ ...services, database: insideTransaction(tables) }, actor), tables)
      ),
  };
};
