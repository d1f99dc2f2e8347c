import { z } from 'zod';

import { CURRENCIES } from '../money.js';
import { MAX_AMOUNT, MAX_QTY, MAX_RATE } from '../limits.js';
import { toE164 } from '../phone.js';

const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 1000;
export const MAX_CODE_LENGTH = 200;
export const MAX_PAGE_SIZE = 1000;
const DEFAULT_PAGE_SIZE = 50;

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const SURROGATE = /[\ud800-\udfff]/;

/** Whether a database keeps this text as it is: no NUL, and no half of a surrogate pair. */
export const isStorable = value =>
  !value.includes('\0') && !SURROGATE.test(value.replace(SURROGATE_PAIR, ''));

/** Trimmed text of at most `max` characters, which may be empty. */
export const text = max =>
  z.string().trim().max(max).refine(isStorable, 'has a character that cannot be stored');

/** Trimmed text that is not empty. */
export const requiredText = max => text(max).min(1, 'is required');

/** Text that may be left out. Empty text is null. */
export const optionalText = max =>
  text(max)
    .transform(value => value || null)
    .nullish();

/** A list of `min` to `max` items. A longer one is refused without reading the rest. */
export const listOf = (item, min, max) =>
  z.preprocess(
    value => (Array.isArray(value) ? value.slice(0, max + 1) : value),
    z.array(item).min(min).max(max)
  );

/** A number from 0 to `max` with at most `places` decimals. */
export const decimal = (places, max) =>
  z
    .number()
    .min(0)
    .max(max)
    .refine(
      value => Math.round(value * 10 ** places) / 10 ** places === value,
      `has more than ${places} decimals`
    );

export const uuid = z.guid('must be a UUID').toLowerCase();
export const name = requiredText(MAX_NAME_LENGTH);
export const note = optionalText(MAX_NOTE_LENGTH);
export const reason = requiredText(MAX_NOTE_LENGTH);
export const code = requiredText(MAX_CODE_LENGTH);
export const currency = z.enum(CURRENCIES);
export const amount = z.int("must be a whole number of so'm or cents").min(0).max(MAX_AMOUNT);
export const positiveAmount = amount.positive();
export const countedQty = decimal(3, MAX_QTY);
export const qty = countedQty.positive();
export const rate = decimal(2, MAX_RATE).positive();

// Wide enough for a phone whose clock was reset, and narrow enough for any date arithmetic.
const isInRange = value => value >= '1900' && value < '3000';

export const calendarDate = z.iso.date().refine(isInRange, 'is out of range');
export const instant = z.iso.datetime({ offset: true }).refine(isInRange, 'is out of range');

/** A phone number as typed, which comes out as E.164, or null when empty. */
export const phone = text(40)
  .refine(value => !value || toE164(value), {
    message: 'is not a phone number',
    params: { reason: 'notAPhone' },
  })
  .transform(value => (value ? toE164(value) : null))
  .nullish();

/** `true` or `false` in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** What every list takes. */
export const pageSchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(4000).optional(),
});

/** What was typed into a list's search field. */
export const searchText = text(MAX_CODE_LENGTH).optional();
