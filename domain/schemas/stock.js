import { z } from 'zod';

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

export const MOVEMENT_TYPES = ['receipt', 'sale', 'void', 'transfer_out', 'transfer_in', 'adjust'];

const MAX_STOCK_LINES = 500;
const MAX_SERIALS_IN_LINE = 2000;
const MAX_CODES_OF_SERIAL = 4;
export const MAX_MARKUP_PCT = 100_000;

const codes = listOf(code, 1, MAX_CODES_OF_SERIAL);

/** New units: each is its code, or its several codes (two IMEIs). */
const serials = listOf(z.union([code, codes]), 0, MAX_SERIALS_IN_LINE).nullish();

const serialIds = listOf(uuid, 0, MAX_SERIALS_IN_LINE).nullish();

export const batchLineSchema = z.object({
  productId: uuid,
  qty,
  cost: amount,
  markupPct: decimal(2, MAX_MARKUP_PCT),
  salePrice: amount.nullish(),
  serials,
});

export const batchSchema = z.object({
  supplierId: uuid,
  warehouseId: uuid,
  currency: currency.nullish().transform(value => value ?? 'UZS'),
  rate: rate.nullish(),
  lines: listOf(batchLineSchema, 1, MAX_STOCK_LINES),
});

export const transferSchema = z
  .object({
    fromWh: uuid,
    toWh: uuid,
    lines: listOf(z.object({ productId: uuid, qty, serialIds }), 1, MAX_STOCK_LINES),
    note,
  })
  .refine(({ fromWh, toWh }) => fromWh !== toWh, {
    path: ['toWh'],
    message: 'must differ from the warehouse that sends',
    params: { reason: 'sameWarehouse' },
  });

/** The lines that arrived. None means all. */
export const acceptanceSchema = z.object({
  lines: listOf(
    z.object({ productId: uuid, qty: countedQty, serialIds }),
    0,
    MAX_STOCK_LINES
  ).nullish(),
  note,
});

export const cancellationSchema = z.object({ note });

/** `qty` is what was counted; `serialIds` are the units written off, and `serials` those found. */
export const adjustmentSchema = z.object({
  productId: uuid,
  warehouseId: uuid,
  qty: countedQty,
  reason,
  serialIds,
  serials,
});

/** All the codes that a unit should have. */
export const codeCorrectionSchema = z.object({ codes, note });

export const reservationSchema = z.object({ cartId: code.nullish() });
