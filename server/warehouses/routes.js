import { EVERYONE, OWNER } from '../../domain/roles.js';
import { warehouseChangesSchema, warehouseSchema } from '../../domain/schemas/setup.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { WAREHOUSE_KIND } from './warehouseKind.js';

export const WAREHOUSE_ROUTES = namedRecordRoutes(WAREHOUSE_KIND, {
  readers: EVERYONE,
  editors: OWNER,
  schema: warehouseSchema,
  changesSchema: warehouseChangesSchema,
});
