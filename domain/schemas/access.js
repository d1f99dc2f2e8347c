import { z } from 'zod';

import { name, requiredText } from './fields.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const login = requiredText(100);
export const password = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `must have at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH);

export const signInSchema = z.object({
  login,
  password: z.string().min(1, 'is required').max(MAX_PASSWORD_LENGTH),
});

export const passwordResetSchema = z.object({ login, password });

export const companySchema = z.object({ name, ownerName: name.nullish(), login, password });

/** A server's first company, made with the code that the server printed. */
export const newCompanySchema = companySchema.extend({ code: requiredText(40) });
