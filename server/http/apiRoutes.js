import { RuleError } from '../../domain/errors.js';
import { loginKeyOf } from '../../domain/logins.js';
import {
  OLDEST_APP,
  PROOF_HEADER,
  PROTOCOL_HEADER,
  TIME_HEADER,
  protocolIn,
} from '../../domain/protocol.js';
import { EVERYONE } from '../../domain/roles.js';
import { newCompanySchema, signInSchema } from '../../domain/schemas/access.js';
import { createAttemptLimiter } from '../access/attemptLimiter.js';
import { employeeOfToken, signIn, signOut } from '../access/sessions.js';
import { parseInput } from '../commands/parseInput.js';
import { runRoute } from '../commands/runRoute.js';
import { hasCompany } from '../companies/companies.js';
import { createFirstCompany } from '../companies/firstUse.js';
import { SHOP_ROUTES } from '../routes.js';
import { logFailure } from './errors.js';
import { describeRoute, takesQuery } from './openApi.js';

const BEARER = /^Bearer +(\S+)$/i;

/** The routes that stand outside the command runner, as they come before or end a session. */
const entryRoutes = (app, services) => {
  const limited = createAttemptLimiter(services.clock);
  return [
    {
      method: 'GET',
      path: '/health',
      summary: 'Say that the server and its database answer',
      status: 200,
      answer: async () => ({
        service: 'store-warehouse',
        status: 'ok',
        needsCompany: !(await hasCompany(services.database.committed)),
      }),
    },
    {
      method: 'GET',
      path: '/openapi.json',
      summary: 'Read this document',
      status: 200,
      answer: () => app.swagger(),
    },
    {
      method: 'POST',
      path: '/companies',
      summary: "Create the server's first company with its one-time code, and sign in",
      input: newCompanySchema,
      status: 201,
      answer: ({ ip }, body) => limited(ip, '', () => createFirstCompany(services, body)),
    },
    {
      method: 'POST',
      path: '/sessions',
      summary: 'Sign in',
      input: signInSchema,
      status: 201,
      answer: ({ ip }, body) => limited(ip, loginKeyOf(body.login), () => signIn(services, body)),
    },
    {
      method: 'DELETE',
      path: '/sessions/current',
      summary: 'Sign out',
      roles: EVERYONE,
      status: 200,
      answer: ({ actor }) => signOut(services, actor).then(() => ({ signedOut: true })),
    },
  ];
};

/** The Fastify plugin with every route of the API. */
export const apiRoutes = async (app, { services }) => {
  // Before the body is read, so that a stranger cannot make the server parse anything.
  const identify = async request => {
    const token = BEARER.exec(request.headers.authorization)?.[1] ?? '';
    request.actor = await employeeOfToken(services, token, error => logFailure(request, error));
  };

  const addRoute = (route, handler) =>
    app.route({
      method: route.method,
      url: route.path,
      exposeHeadRoute: !route.roles && route.method === 'GET',
      schema: describeRoute(route),
      onRequest: route.roles ? [identify] : [],
      handler,
    });

  app.decorateRequest('actor', null);
  // Phones date their work by the server's time, which they learn from each answer.
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header(TIME_HEADER, new Date(services.clock.now()).toISOString());
    done();
  });
  // Other programs name no level, and are never turned away.
  app.addHook('onRequest', async ({ headers }) => {
    const level = headers[PROTOCOL_HEADER];
    if (level && protocolIn(level) < OLDEST_APP) {
      throw new RuleError('app_outdated', 'This app is too old for the server: update the app');
    }
  });

  for (const route of entryRoutes(app, services)) {
    addRoute(route, async (request, reply) => {
      const body = route.input && parseInput(route.input, request.body);
      return reply.code(route.status).send(await route.answer(request, body));
    });
  }

  for (const route of SHOP_ROUTES) {
    addRoute(route, async ({ actor, params, query, body, headers }, reply) => {
      const input = takesQuery(route.method) ? query : body;
      const request = { id: params.id, input, sentAt: Date.parse(headers[TIME_HEADER]) };
      const { status, json, proof } = await runRoute(services, route, actor, request);
      if (proof) reply.header(PROOF_HEADER, proof);
      return reply.code(status).type('application/json; charset=utf-8').send(json);
    });
  }
};
