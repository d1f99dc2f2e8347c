import { sql } from 'kysely';

import { limitBySize, readPage } from './paging.js';

const RECORD_BYTES = {
  sqlite: sql`cast(record as blob)`.as('bytes'),
  postgres: sql`convert_to(record, 'UTF8')`.as('bytes'),
};

const RECORD_SIZE = sql`octet_length(record)`;

const [OPENING, COMMA] = [Buffer.from('{"items":['), Buffer.from(',')];

/**
 * A page of rows that keep their `record` whole, as a Buffer of JSON. The records are sent as they
 * are stored: decoding and encoding them would take longer than finding them.
 */
export const readStoredPage = async (store, rows, page, { order, direction }) => {
  const { items, next } = await readPage(
    rows.select([...order, RECORD_BYTES[store.dialect]]),
    await limitBySize(rows, page, { order, direction, bytes: RECORD_SIZE }),
    {
      order,
      direction,
      toRecord: row => row.bytes,
    }
  );
  const listed = items.flatMap(item => [COMMA, item]).slice(1);
  return Buffer.concat([OPENING, ...listed, Buffer.from(`],"next":${JSON.stringify(next)}}`)]);
};
