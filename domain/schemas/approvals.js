import { z } from 'zod';

import { APPROVABLE } from '../approvals.js';

export const PIN_LENGTH = { min: 4, max: 8 };

const pin = z
  .string()
  .regex(
    new RegExp(`^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`),
    `must be ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits`
  );

/** Reads `body` by the schema of its `command`. */
const readAskedBody = ({ value, issues }) => {
  if (issues.length > 0) return;
  const { data, error } = APPROVABLE[value.command].schema.safeParse(value.body);
  if (data) value.body = { ...data, approvalId: undefined };
  else issues.push(...error.issues.map(issue => ({ ...issue, path: ['body', ...issue.path] })));
};

export const approvalSchema = z
  .object({ command: z.enum(Object.keys(APPROVABLE)), body: z.looseObject({}) })
  .check(readAskedBody);

export const decisionSchema = z.object({ allow: z.boolean() });

export const pinEntrySchema = z.object({ pin });

/** A `pin` of null removes it. */
export const ownPinSchema = z.object({ pin: pin.nullable() });
