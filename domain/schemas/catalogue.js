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
  qty,
  requiredText,
  uuid,
} from './fields.js';

export const MAX_IMPORTED_AT_ONCE = 500;
export const MAX_MORE_BARCODES = 20;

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

/** The cost of one unit, in the product's own currency unless another is named. */
const openingCost = { cost: amount.nullish(), costCurrency: currency.nullish() };
const importedList = line => listOf(line.extend(openingCost), 1, MAX_IMPORTED_AT_ONCE).optional();

export const productImportSchema = z.object({
  warehouseId: uuid.nullish(),
  products: importedList(productSchema.extend({ id: uuid.nullish(), qty: countedQty.nullish() })),
  stock: importedList(z.object({ productId: uuid, qty })),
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
