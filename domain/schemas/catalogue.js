import { z } from 'zod';

import {
  MAX_CODE_LENGTH,
  amount,
  code,
  countedQty,
  currency,
  listOf,
  name,
  optionalText,
  phone,
  requiredText,
  uuid,
} from './fields.js';

export const MAX_IMPORTED_AT_ONCE = 500;
const MAX_MORE_BARCODES = 20;

const changesTo = schema => schema.partial().extend({ deleted: z.boolean().optional() });

/** A new product is counted in `pcs` and priced in UZS; a missing price is the sale price. */
export const productSchema = z.object({
  name,
  barcode: optionalText(MAX_CODE_LENGTH),
  moreBarcodes: listOf(code, 0, MAX_MORE_BARCODES).optional(),
  unit: requiredText(20).optional(),
  serialTracked: z.boolean().optional(),
  service: z.boolean().optional(),
  salePrice: amount,
  minPrice: amount.optional(),
  installmentPrice: amount.optional(),
  priceCurrency: currency.optional(),
});

/** `previousCurrency` is the one that the sender believes the product to have. */
export const productChangesSchema = changesTo(productSchema).extend({
  previousCurrency: currency.optional(),
  allowUnitChange: z.boolean().optional(),
});

export const productImportSchema = z.object({
  warehouseId: uuid.nullish(),
  products: listOf(productSchema.extend({ qty: countedQty.nullish() }), 1, MAX_IMPORTED_AT_ONCE),
});

export const customerSchema = z.object({
  name,
  phone,
  address: optionalText(500),
  passport: optionalText(50),
});
export const customerChangesSchema = changesTo(customerSchema);

const contacts = customerSchema.pick({ phone: true, address: true });

/** `previous` has the phone and address that the sender saw. */
export const contactsSchema = contacts.extend({ customerId: uuid, previous: contacts.nullish() });
