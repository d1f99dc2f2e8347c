import fc from 'fast-check';

/** Fixed, so that a failure repeats. FUZZ_SEED and FUZZ_SCALE widen the search. */
export const seeded = runs => ({
  seed: Number(process.env.FUZZ_SEED ?? 7),
  numRuns: runs * Number(process.env.FUZZ_SCALE ?? 1),
  endOnFailure: true,
});

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'", '"', '(', '😀', '\u202e', 'İ', 'ﷺ', 'x'.repeat(5000),
  '__proto__', 'constructor', 'null', 'NaN', '-1', '1e309', '4.78E+12', '99999999999999999999', '2147483648',
  '2027-02-30', '0000-01-01', '2999-12-31', '9999-12-31T23:59:59Z', '1900-01-01T00:00:00+14:00',
  '00000000-0000-0000-0000-000000000000', '\u001d01', '(01)04780000123454(21)', '=1+1',
];
const NUMBERS = [0, -1, 0.0001, 0.5, 1e-7, 2 ** 31, 1e9, 1e13, 1e13 + 1, 2 ** 53, 1e21, 1e308];

/** Text that parsers, patterns and databases trip on. */
export const oddText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...TEXTS) },
  fc.string({ unit: 'binary', maxLength: 12 })
);

/** Any JSON value, leaning to the edges. */
export const oddValue = fc.oneof(
  { weight: 2, arbitrary: oddText },
  { weight: 2, arbitrary: fc.constantFrom(...NUMBERS) },
  fc.constantFrom(undefined, null, true, [], [null], [[]], {}, { length: 1e9 }),
  fc.jsonValue({ maxDepth: 2 })
);

const placesIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [[key], ...placesIn(value[key]).map(at => [key, ...at])])
    : [];

const withValueAt = (target, [key, ...deeper], value) =>
  Object.assign(Array.isArray(target) ? [...target] : { ...target }, {
    [key]: deeper.length ? withValueAt(target[key], deeper, value) : value,
  });

/** Values of `arbitrary` with one part, at any depth, replaced by an odd value. */
export const spoiled = arbitrary =>
  fc.tuple(arbitrary, fc.nat(), oddValue).map(([value, choice, odd]) => {
    const places = placesIn(value);
    return places.length ? withValueAt(value, places[choice % places.length], odd) : odd;
  });
