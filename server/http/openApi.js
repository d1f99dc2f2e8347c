import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { uuid } from '../../domain/schemas/fields.js';

const pathSchema = z.object({ id: uuid });

const answerSchema = z.looseObject({}).describe('The record, or a page of records');

const heldSchema = z
  .object({ held: z.literal(true), reviewId: z.string(), reasons: z.array(z.string()) })
  .describe('A queued command, held for review');

const errorSchema = z
  .object({
    error: z.object({ code: z.string(), message: z.string(), details: z.looseObject({}) }),
  })
  .describe('A refusal or a failure');

/** Whether a method's input is in the query string rather than the body. */
export const takesQuery = method => method === 'GET' || method === 'DELETE';

/** How a route appears in the OpenAPI document. `input` is the very schema that validates it. */
export const describeRoute = ({ method, path, summary, roles, input, status, queuedAs }) => ({
  summary,
  description: roles && `Roles: ${roles.join(', ')}.`,
  tags: [path.split('/')[1]],
  security: roles ? [{ session: [] }] : [],
  ...(path.includes(':id') && { params: pathSchema }),
  ...(input && { [takesQuery(method) ? 'querystring' : 'body']: input }),
  response: { [status]: answerSchema, ...(queuedAs && { 202: heldSchema }), default: errorSchema },
});

/** Collects the routes that are added after it, for `app.swagger()`. */
export const addOpenApi = app => {
  // The schemas on routes are only for the document: the runner validates, with or without HTTP.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Store Warehouse Management', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
};
