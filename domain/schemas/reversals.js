import { z } from 'zod';

import { reason } from './fields.js';

export const reversalSchema = z.object({ reason, nothingChangedHands: z.boolean().nullish() });
