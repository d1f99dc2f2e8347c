import { createTables } from '../../src/database/copyStorage.js';
import { createFinders } from '../../src/database/finders.js';
import { TABLE_KINDS } from '../../src/database/tableKinds.js';
import { systemClock } from '../../src/utilities/systemClock.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('once a started phone has rested, no table that the till reads is left to parse', async () => {
  const stored = { size: 0, chunks: Array.from({ length: 4 }, () => ({ text: '[]' })) };
  const names = Object.keys(TABLE_KINDS);
  const tables = createTables(Object.fromEntries(names.map(name => [name, stored])));
  createFinders({ table: name => tables[name], isLoaded: () => true }, { clock: systemClock });

  await jest.runAllTimersAsync();

  expect(names.filter(name => !tables[name].parseNext()).sort()).toEqual([
    'barcode',
    'customer',
    'product',
    'serial',
    'serialCode',
    'stock',
  ]);
});
