import fc from 'fast-check';

import { chunkOf, packRecords, unpackRecords } from '../../src/database/chunkFormat.js';
import { createChunkedTable } from '../../src/database/chunkedTable.js';

const KIND = { idOf: record => record.id, perChunk: 4 };
const byId = records => Object.fromEntries(records.map(record => [record.id, record]));

const change = fc.tuple(
  fc.integer({ min: 1, max: 60 }).map(String),
  fc.option(fc.string(), { freq: 3 })
);
const step = fc.record({ changes: fc.array(change, { maxLength: 30 }), restarts: fc.boolean() });

describe('a chunked table', () => {
  it('holds what a Map would, through growth and restarts', () => {
    const property = fc.property(fc.array(step), steps => {
      const expected = new Map();
      const stored = { size: 0, texts: ['[]'] };
      let table = createChunkedTable(KIND);
      for (const { changes, restarts } of steps) {
        const records = new Map(
          changes.map(([id, name]) => [id, name === null ? null : { id, name }])
        );
        const plan = table.plan(records);
        for (const [index, text] of plan.texts) stored.texts[index] = text;
        stored.size = plan.shape.size;
        plan.apply();
        records.forEach((record, id) => (record ? expected.set(id, record) : expected.delete(id)));
        if (restarts) table = createChunkedTable(KIND, stored);

        expect(plan.shape).toEqual({ size: expected.size, chunks: stored.texts.length });
        for (const id of records.keys()) expect(table.get(id)).toEqual(expected.get(id));
      }
      expect(byId(table.all())).toEqual(Object.fromEntries(expected));
    });
    fc.assert(property, { seed: 4 });
  });

  it('shows nothing of a plan until it is applied', () => {
    const table = createChunkedTable(KIND);
    table.plan(new Map([...'abcdefghij'].map(id => [id, { id }])));
    expect(table.all()).toEqual([]);
    expect(table.get('a')).toBeUndefined();
  });

  it('parses only the chunk that holds the id asked for', () => {
    const texts = Array(8).fill('not JSON');
    texts[chunkOf('kettle', 8)] = packRecords([{ id: 'kettle' }]);
    expect(createChunkedTable(KIND, { size: 30, texts }).get('kettle')).toEqual({ id: 'kettle' });
  });

  it('gives a few records from the first chunks alone', () => {
    const texts = [
      packRecords([{ id: 'a' }]),
      '[]',
      packRecords([{ id: 'b' }, { id: 'c' }]),
      'not JSON',
    ];
    expect(createChunkedTable(KIND, { size: 9, texts }).some(2)).toEqual([
      { id: 'a' },
      { id: 'b' },
    ]);
  });

  it('keeps records of different shapes apart', () => {
    const records = [{ id: 'a', name: null }, { id: 'b' }, { id: 'c', codes: ['"x"'] }];
    expect(unpackRecords(packRecords(records))).toStrictEqual(records);
  });
});
