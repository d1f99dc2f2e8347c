import { OWNER, requireRole } from '../../domain/roles.js';
import { pageSchema } from '../../domain/schemas/fields.js';
import { command, lookup } from '../commands/defineRoute.js';
import { readPage } from '../storage/paging.js';
import { findRow, tableOf } from './findRecord.js';
import { changeNamed, createNamed, deleteNamed, toFlag } from './namedRecords.js';

const archivedBy = ({ active, deleted }) => toFlag(active === undefined ? deleted : !active);

/**
 * The five routes of a kind of named record. `readers` and `editors` are roles; only the owner
 * deletes. `narrow(rows, query, context)` applies the list's `filters`. A kind that is added by a
 * queueable command has no `schema`.
 */
export const namedRecordRoutes = (kind, options) => {
  const { readers, editors, schema, changesSchema, filters = {}, narrow, prepare } = options;
  const { type, toRecord } = kind;
  const table = tableOf(type);
  return [
    lookup(`GET /${table}`, {
      summary: `List ${table} by name`,
      roles: readers,
      schema: pageSchema.extend(filters),
      run: async (context, query) => {
        const { tables, actor } = context;
        const rows = tables.from(table).selectAll(table).where('removed', '=', 0);
        return readPage(narrow ? await narrow(rows, query, context) : rows, query, {
          order: ['nameKey', 'id'],
          toRecord: row => toRecord(row, actor),
        });
      },
    }),
    lookup(`GET /${table}/:id`, {
      summary: `Read one ${type}`,
      roles: readers,
      run: async ({ tables, actor, id }) => toRecord(await findRow(tables, type, id), actor),
    }),
    schema &&
      command(`POST /${table}`, {
        summary: `Add one ${type}`,
        roles: editors,
        schema,
        creates: true,
        prepare,
        run: (context, body) => createNamed(context, kind, body),
      }),
    command(`PATCH /${table}/:id`, {
      summary: `Edit, archive or restore one ${type}`,
      roles: editors,
      schema: changesSchema,
      prepare,
      run: async (context, body) => {
        const before = await findRow(context.tables, type, context.id);
        const archived = archivedBy(body);
        if ((archived ?? before.archived) !== before.archived) requireRole(context.actor, OWNER);
        return changeNamed(context, kind, before, { ...body, archived });
      },
    }),
    command(`DELETE /${table}/:id`, {
      summary: `Remove one ${type}, or archive it if it has history`,
      roles: OWNER,
      run: context => deleteNamed(context, kind),
    }),
  ].filter(Boolean);
};
