import { createFrameFilter } from '../../src/till/frameFilter.js';

const kettle = { id: 'kettle' };
const phone = { id: 'phone', serialTracked: true };
const unit = { id: 'S1' };

const KETTLE = { value: '4780000123454', format: 'ean-13' };
const MISREAD = { value: '4780000128454', format: 'ean-13' };
const PHONE = { value: '8806095299976', format: 'ean-13' };
const IMEI_1 = { value: '356938035643809', format: 'code-128' };
const IMEI_2 = { value: '356938035643817', format: 'code-128' };
const PART_NUMBER = { value: 'SM-A155F', format: 'code-128' };

const KNOWN = {
  [KETTLE.value]: { product: kettle },
  [PHONE.value]: { product: phone },
  [IMEI_1.value]: { product: phone, serial: unit },
  [IMEI_2.value]: { product: phone, serial: unit },
};

/** What `[time, ...codes]` frames scan: a serial's id, a product's id, or an unknown text. */
const scansOf = frames => {
  const filter = createFrameFilter(scan => KNOWN[scan.text] ?? null);
  return frames
    .flatMap(([at, ...codes]) => filter(codes, at))
    .map(({ scan, found }) => (found ? (found.serial ?? found.product).id : scan.text));
};

const held = (from, to, ...codes) =>
  Array.from({ length: Math.floor((to - from) / 33) }, (_, frame) => [from + frame * 33, ...codes]);

test('a code held in view counts once, and again after it has been away', () => {
  expect(scansOf(held(0, 10_000, KETTLE))).toEqual(['kettle']);
  expect(scansOf([...held(0, 1000, KETTLE), ...held(1000, 3000), [3000, KETTLE]])).toEqual([
    'kettle',
    'kettle',
  ]);
});

test('a code that stayed in view while the camera rested does not count again', () => {
  expect(scansOf([...held(0, 500, KETTLE), ...held(60_000, 61_000, KETTLE)])).toEqual(['kettle']);
});

test('a misread is neither a scan nor an unknown code', () => {
  expect(
    scansOf([
      [0, KETTLE],
      [33, MISREAD],
      [66, KETTLE],
    ])
  ).toEqual(['kettle']);
  expect(scansOf(held(0, 3000, MISREAD))).toEqual([]);
});

test('a box with four barcodes is one scan, of its serial', () => {
  expect(scansOf(held(0, 3000, PART_NUMBER, PHONE, IMEI_1, IMEI_2))).toEqual(['S1']);
});

test('the same box is one scan when its labels come into focus one by one', () => {
  const frames = [PART_NUMBER, IMEI_2, PHONE, IMEI_1, PART_NUMBER].flatMap((code, index) =>
    held(index * 300, (index + 1) * 300, code)
  );
  expect(scansOf(frames)).toEqual(['S1']);
});

test('a serial still scans after its product’s barcode', () => {
  expect(scansOf([...held(0, 500, PHONE), ...held(500, 900, PHONE, IMEI_1)])).toEqual([
    'phone',
    'S1',
  ]);
});

test('an unknown code is told once, and only when it stays in view', () => {
  expect(scansOf([[0, PART_NUMBER]])).toEqual([]);
  expect(scansOf(held(0, 3000, PART_NUMBER))).toEqual(['SM-A155F']);
});

test('unknown goods that follow known ones at once are still told', () => {
  const frames = [...held(0, 500, KETTLE), ...held(700, 4000, PART_NUMBER)];
  expect(scansOf(frames)).toEqual(['kettle', 'SM-A155F']);
});
