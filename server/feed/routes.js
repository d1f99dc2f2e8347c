import { z } from 'zod';

import { EVERYONE } from '../../domain/roles.js';
import { listOf, pageSchema, queryFlag, uuid } from '../../domain/schemas/fields.js';
import { lookup } from '../commands/defineRoute.js';
import { readChanges } from './readChanges.js';

const DEFAULT_FEED_PAGE = 500;
const MAX_FEED_PAGE = 2000;
const MAX_ASKED = 50;

export const FEED_ROUTES = [
  lookup('GET /changes', {
    summary: 'Read what changed for your role since a cursor',
    roles: EVERYONE,
    schema: pageSchema.extend({
      limit: z.coerce.number().int().min(1).max(MAX_FEED_PAGE).default(DEFAULT_FEED_PAGE),
      ask: z
        .string()
        .transform(ids => ids.split(',').filter(Boolean))
        .pipe(listOf(uuid, 0, MAX_ASKED))
        .optional(),
      history: queryFlag.default(false),
      passports: queryFlag.default(true),
      packed: queryFlag.default(false),
    }),
    run: readChanges,
  }),
];
