import { createTables } from '../../src/database/copyStorage.js';
import { createFinders } from '../../src/database/finders.js';
import { systemClock } from '../../src/utilities/systemClock.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('once a started phone has rested, no table that the till reads is left to parse', async () => {
  const parsed = [];
  const chunkOf = (name, start) => ({
    start,
    get text() {
      parsed.push(`${name} ${start}`);
      return '[]';
    },
  });
  const tables = createTables(name => ['a', 'b'].map(start => chunkOf(name, start)));
  createFinders({ table: name => tables[name], isLoaded: () => true }, { clock: systemClock });

  await jest.runAllTimersAsync();

  const read = ['barcode', 'customer', 'product', 'serial', 'serialCode', 'stock'];
  expect(parsed.sort()).toEqual(read.flatMap(name => [`${name} a`, `${name} b`]));
});
