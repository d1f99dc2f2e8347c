import { STOCK_KEEPERS } from '../../domain/roles.js';
import { supplierChangesSchema, supplierSchema } from '../../domain/schemas/setup.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { SUPPLIER_KIND } from './supplierKind.js';

export const SUPPLIER_ROUTES = namedRecordRoutes(SUPPLIER_KIND, {
  readers: STOCK_KEEPERS,
  editors: STOCK_KEEPERS,
  schema: supplierSchema,
  changesSchema: supplierChangesSchema,
});
