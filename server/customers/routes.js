import { SELLERS } from '../../domain/roles.js';
import { customerChangesSchema } from '../../domain/schemas/catalogue.js';
import { queryFlag, searchText } from '../../domain/schemas/fields.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { CUSTOMER_KIND } from './customerKind.js';
import { customersFound } from './customerSearch.js';

export const CUSTOMER_ROUTES = namedRecordRoutes(CUSTOMER_KIND, {
  readers: SELLERS,
  editors: SELLERS,
  changesSchema: customerChangesSchema,
  filters: { q: searchText, archived: queryFlag.optional() },
  narrow: async (rows, query, context) => {
    if (query.q) return rows.where('id', 'in', await customersFound(context, query));
    return query.archived ? rows : rows.where('archived', '=', 0);
  },
});
