import fc from 'fast-check';

import { packRecords, unpackRecords } from '../../domain/chunks.js';
import { createChunkedTable } from '../../src/database/chunkedTable.js';

const KIND = { idOf: record => record.id, perChunk: 4 };
const byId = records => Object.fromEntries(records.map(record => [record.id, record]));

const change = fc.tuple(
  fc.integer({ min: 1, max: 60 }).map(String),
  fc.option(fc.string(), { freq: 3 })
);
const step = fc.record({ changes: fc.array(change, { maxLength: 30 }), restarts: fc.boolean() });

const asStored = texts => Object.entries(texts).map(([start, text]) => ({ start, text }));
const inOrder = stored => [...stored.keys()].sort().map(start => stored.get(start));

/** Plans and applies changes as the copy does. Resolves with how much it wrote to `stored`. */
const commit = async (table, stored, changes) => {
  const plan = await table.plan(changes);
  for (const chunk of plan.store) stored.set(chunk.start, { ...stored.get(chunk.start), ...chunk });
  plan.apply();
  return plan.store.flatMap(({ text, patchText }) => [text, patchText]).join('').length;
};

describe('a chunked table', () => {
  it.each([4, 32])(
    'holds what a Map would, through patches, growth and restarts (%i)',
    perChunk => {
      const kind = { ...KIND, perChunk };
      const property = fc.asyncProperty(fc.array(step, { size: 'medium' }), async steps => {
        const expected = new Map();
        const stored = new Map();
        let table = createChunkedTable(kind);
        for (const { changes, restarts } of steps) {
          const records = new Map(
            changes.map(([id, name]) => [id, name === null ? null : { id, name }])
          );
          await commit(table, stored, records);
          records.forEach((record, id) =>
            record ? expected.set(id, record) : expected.delete(id)
          );
          if (restarts) table = createChunkedTable(kind, inOrder(stored));

          for (const id of records.keys()) expect(table.get(id)).toEqual(expected.get(id));
        }
        expect(byId(table.all())).toEqual(Object.fromEntries(expected));
        expect(table.all()).toHaveLength(expected.size);
      });
      return fc.assert(property, { seed: 4, numRuns: 50 });
    }
  );

  it('writes about as little for a change among 4,096 records as among 512, folds included', async () => {
    const recordsWritten = async size => {
      const recordOf = (nth, qty) => [`${10_000 + nth}`, { id: `${10_000 + nth}`, qty }];
      const stored = new Map();
      const table = createChunkedTable({ ...KIND, perChunk: 128 });
      const loaded = Array.from({ length: size }, (_, nth) => recordOf(nth, 9));
      const recordLength = (await commit(table, stored, new Map(loaded))) / size;
      let written = 0;
      for (let nth = 0; nth < 4096; nth += 1) {
        written += await commit(table, stored, new Map([recordOf(nth % size, 8)]));
      }
      return written / recordLength / 4096;
    };
    for (const size of [512, 4096]) expect(await recordsWritten(size)).toBeLessThan(18);
  });

  it('shows nothing of a plan until it is applied', async () => {
    const table = createChunkedTable(KIND);
    await table.plan(new Map([...'abcdefghij'].map(id => [id, { id }])));
    expect(table.all()).toEqual([]);
    expect(table.get('a')).toBeUndefined();
  });

  it('lets other work run while it plans a large load', async () => {
    const table = createChunkedTable({ ...KIND, perChunk: 128 });
    const ids = Array.from({ length: 10_000 }, (_, nth) => String(nth));
    const otherWork = jest.fn();
    setTimeout(otherWork, 0);
    await table.plan(new Map(ids.map(id => [id, { id }])));
    expect(otherWork).toHaveBeenCalled();
  });

  it('parses only the chunk that holds the id asked for', () => {
    const texts = { a: 'not JSON', k: packRecords([{ id: 'kettle' }]), l: 'not JSON' };
    const table = createChunkedTable(KIND, asStored(texts));
    expect(table.get('kettle')).toEqual({ id: 'kettle' });
  });

  it('gives a few records from the first chunks alone', () => {
    const texts = {
      '': packRecords([{ id: 'a' }]),
      aa: '[]',
      b: packRecords([{ id: 'b' }, { id: 'c' }]),
      d: 'not JSON',
    };
    expect(createChunkedTable(KIND, asStored(texts)).some(2)).toEqual([{ id: 'a' }, { id: 'b' }]);
  });

  it('keeps records of different shapes apart', () => {
    const records = [{ id: 'a', name: null }, { id: 'b' }, { id: 'c', codes: ['"x"'] }];
    expect(unpackRecords(packRecords(records))).toStrictEqual(records);
  });
});
