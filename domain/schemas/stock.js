import { z } from 'zod';

import { ungrouped } from '../codes.js';
import { MAX_SERIALS_AT_ONCE } from '../limits.js';
import { productSchema } from './catalogue.js';
import {
  amount,
  code,
  countedQty,
  currency,
  decimal,
  listOf,
  note,
  qty,
  rate,
  reason,
  uuid,
} from './fields.js';

export const MOVEMENT_TYPES = [
  'receipt',
  'sale',
  'void',
  'return',
  'transfer_out',
  'transfer_in',
  'adjust',
];

const MAX_STOCK_LINES = 500;
const MAX_COUNTED_CODES = 20_000;
const MAX_CODES_OF_SERIAL = 4;
export const MAX_MARKUP_PCT = 100_000;

const newCode = code.overwrite(ungrouped);
const codes = listOf(newCode, 1, MAX_CODES_OF_SERIAL);

/** New units: each is its code, or its several codes (two IMEIs). */
const serials = listOf(z.union([newCode, codes]), 0, MAX_SERIALS_AT_ONCE).nullish();

const serialIds = listOf(uuid, 0, MAX_SERIALS_AT_ONCE).nullish();

const countSerials = lines =>
  lines
    .flatMap(line => [line?.serials, line?.serialIds])
    .filter(Array.isArray)
    .reduce((count, units) => count + units.length, 0);

/** A document's lines. Their serials are counted before any is read, so too many cost no time. */
const linesOf = (line, min) =>
  z.preprocess(
    (lines, context) => {
      if (Array.isArray(lines) && countSerials(lines) > MAX_SERIALS_AT_ONCE) {
        context.addIssue({
          code: 'custom',
          message: `have over ${MAX_SERIALS_AT_ONCE} serials in all. Enter them in several parts`,
          params: { reason: 'tooManySerials' },
        });
      }
      return lines;
    },
    listOf(line, min, MAX_STOCK_LINES)
  );

/** `priceCurrency` is the one that `salePrice` was meant in. A `newProduct` is added as `productId`. */
export const batchLineSchema = z
  .object({
    productId: uuid,
    qty,
    cost: amount,
    markupPct: decimal(2, MAX_MARKUP_PCT),
    salePrice: amount.nullish(),
    priceCurrency: currency.nullish(),
    serials,
    newProduct: productSchema.omit({ salePrice: true, priceCurrency: true }).nullish(),
  })
  .refine(line => !line.newProduct || Number.isInteger(line.salePrice), {
    path: ['salePrice'],
    message: 'is required for a new product',
    params: { reason: 'required' },
  });

export const batchSchema = z.object({
  supplierId: uuid,
  warehouseId: uuid,
  currency: currency.nullish().transform(value => value ?? 'UZS'),
  rate: rate.nullish(),
  lines: linesOf(batchLineSchema, 1),
  replaces: uuid.nullish(),
});

export const transferSchema = z
  .object({
    fromWh: uuid,
    toWh: uuid,
    lines: linesOf(z.object({ productId: uuid, qty, serialIds }), 1),
    note,
  })
  .refine(({ fromWh, toWh }) => fromWh !== toWh, {
    path: ['toWh'],
    message: 'must differ from the warehouse that sends',
    params: { reason: 'sameWarehouse' },
  });

/** The lines that arrived. None means all. */
export const acceptanceSchema = z.object({
  lines: linesOf(z.object({ productId: uuid, qty: countedQty, serialIds }), 0).nullish(),
  note,
});

export const cancellationSchema = z.object({ note, nothingChangedHands: z.boolean().nullish() });

/**
 * `qty` is what was counted; `serialIds` are the units written off, and `serials` those found. A count
 * that is sent again brings the `countedCodes` of its first answer. `listedIds` are the units that its
 * maker was shown as being on the shelf.
 */
export const adjustmentSchema = z.object({
  productId: uuid,
  warehouseId: uuid,
  qty: countedQty,
  reason,
  serialIds,
  serials,
  listedIds: serialIds,
  countedCodes: listOf(code, 0, MAX_COUNTED_CODES).nullish(),
});

/** All the codes that a unit should have. */
export const codeCorrectionSchema = z.object({ codes, note });

export const reservationSchema = z.object({ cartId: code.nullish() });
