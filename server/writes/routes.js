import { z } from 'zod';

import { EVERYONE } from '../../domain/roles.js';
import { uuid } from '../../domain/schemas/fields.js';
import { answerOf } from '../commands/commandLog.js';
import { lookup } from '../commands/defineRoute.js';
import { proofOf } from '../restore/proofs.js';

const findOwnWrite = async ({ tables, actor }, { clientId }) => {
  const logged = await tables.find('commands', { clientId });
  if (logged?.by !== actor.id) return { answer: null };
  const proof = proofOf(await tables.find('companies', {}), logged);
  return { answer: JSON.parse(await answerOf(tables, logged)), proof };
};

export const WRITE_ROUTES = [
  lookup('GET /writes', {
    summary: 'Read the answer to a write of your own, or null if it was never saved',
    roles: EVERYONE,
    schema: z.object({ clientId: uuid }),
    run: findOwnWrite,
  }),
];
