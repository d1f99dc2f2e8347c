import { z } from 'zod';

import { ACCOUNT_KINDS } from '../accounts.js';
import { ROLES } from '../roles.js';
import { login, password } from './access.js';
import { currency, name, note, phone, rate, uuid } from './fields.js';

const changesTo = schema => schema.partial().extend({ active: z.boolean().optional() });

export const rateSchema = z.object({ usdRate: rate });

export const receiptWordsSchema = z.object({ receiptHeader: note, receiptFooter: note });

export const warehouseSchema = z.object({ name });
export const warehouseChangesSchema = changesTo(warehouseSchema);

export const accountSchema = z.object({
  name,
  currency,
  kind: z.enum(ACCOUNT_KINDS).optional(),
  warehouseId: uuid.nullish(),
  holderId: uuid.nullish(),
});
export const accountChangesSchema = changesTo(accountSchema);

export const supplierSchema = z.object({ name, phone });
export const supplierChangesSchema = changesTo(supplierSchema);

export const employeeSchema = z.object({
  name,
  phone,
  role: z.enum(ROLES),
  warehouseId: uuid.nullish(),
  login,
  password,
});
export const employeeChangesSchema = changesTo(employeeSchema).extend({
  biometricEnabled: z.boolean().optional(),
});

/** What any employee may change about themselves. */
export const ownSettingsSchema = z.object({ biometricEnabled: z.boolean() });
