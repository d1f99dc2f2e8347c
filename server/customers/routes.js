import { customerChangesSchema } from '../../domain/schemas/catalogue.js';
import { queryFlag, searchText } from '../../domain/schemas/fields.js';
import { SELLERS } from '../access/permissions.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { CUSTOMER_KIND } from './customerKind.js';
import { CUSTOMER_TERMS, recordsFound } from './customerSearch.js';

export const CUSTOMER_ROUTES = namedRecordRoutes(CUSTOMER_KIND, {
  readers: SELLERS,
  editors: SELLERS,
  changesSchema: customerChangesSchema,
  filters: { q: searchText, archived: queryFlag.optional() },
  narrow: (rows, { q, archived }, store) =>
    rows
      .$if(!archived, each => each.where('archived', '=', 0))
      .$if(Boolean(q), each =>
        each.innerJoin(
          recordsFound(store, CUSTOMER_TERMS, q).as('found'),
          'found.id',
          'customers.id'
        )
      ),
  sortedIn: ({ q }) => (q ? 'found' : 'customers'),
});
