import fc from 'fast-check';

import { barcodeKey, readScan, serialKey } from '../../domain/codes.js';
import { withCheckDigit } from '../../domain/gtin.js';

const GS = '\u001d';
const KETTLE = '4780000123454';
const SERIAL = 'Ab3-xY9&kLm2?Qr7TzP0';
const SIGNATURE = 'dGVzdC1zaWduYXR1cmUtb2YtZm9ydHktZm91ci1jaHI=';
const marked = (serial, tail = `${GS}91UZF0${GS}92${SIGNATURE}`) =>
  `010${KETTLE}21${serial}${tail}`;
const withoutSeparators = code => code.replaceAll(GS, '');
const finds = (saved, raw, format) => readScan(raw, format).barcodeKeys.includes(barcodeKey(saved));
const check = property => fc.assert(property, { seed: 478, numRuns: 500 });

describe('barcodes', () => {
  test.each([
    '036000291452',
    '0036000291452',
    '00036000291452',
    ' 036000291452\n',
    ']E00036000291452',
  ])('a product saved as 036000291452 is found by %j', scanned =>
    expect(finds('036000291452', scanned)).toBe(true)
  );

  test.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('UPC-E %s is UPC-A %s', (short, long) => {
    expect(barcodeKey(short)).toBe(`00${long}`);
    expect(finds(short, long, 'upc-a')).toBe(true);
    expect(finds(long, short, 'upc-e')).toBe(true);
  });

  test('an EAN-8 is not expanded', () => {
    expect(barcodeKey('96385074')).toBe('00000096385074');
    expect(barcodeKey('12345670')).toBe('00000012345670');
  });

  test('eight digits that pass as both are looked up as both', () => {
    expect(readScan('01234565', 'ean-8').barcodeKeys).toEqual(['00012345000065', '00000001234565']);
  });

  test('a bad check digit from the camera is a misread, with nothing to look up', () => {
    expect(readScan('4780000128454', 'ean-13')).toMatchObject({
      misread: true,
      barcodeKeys: [],
      serialKeys: [],
    });
    expect(readScan(KETTLE, 'ean-13').misread).toBe(false);
  });

  test.each([undefined, 'code-128', 'qr-code'])("a shop's own number matches as %s", format => {
    expect(readScan('4780000128454', format).misread).toBe(false);
    expect(finds('4780000128454', '4780000128454', format)).toBe(true);
  });

  test("leading zeros tell a shop's own codes apart", () => {
    expect(finds('00123', '00123')).toBe(true);
    expect(finds('00123', '123')).toBe(false);
  });

  test('every one-digit misreading of an EAN-13 is caught', () => {
    const body = fc.stringMatching(/^\d{12}$/);
    check(
      fc.property(body, fc.nat(12), fc.integer({ min: 1, max: 9 }), (digits, at, shift) => {
        const code = withCheckDigit(digits);
        const wrong = code.slice(0, at) + ((Number(code[at]) + shift) % 10) + code.slice(at + 1);
        expect(readScan(code, 'ean-13').misread).toBe(false);
        expect(readScan(wrong, 'ean-13').misread).toBe(true);
      })
    );
  });
});

describe('GS1 and marking codes', () => {
  test.each([
    ['separators', GS + marked(SERIAL)],
    ['no separators', withoutSeparators(marked(SERIAL))],
    ['a symbology identifier', `]d2${marked(SERIAL)}`],
    ['an identifier and a separator', `]d2${GS}${marked(SERIAL)}\r\n`],
    ['brackets', `(01)0${KETTLE}(21)${SERIAL}(91)UZF0(92)${SIGNATURE}`],
    ['no signature', marked(SERIAL, '')],
  ])('with %s it gives the product and the unit', (_, raw) => {
    const unit = `(01)0${KETTLE}(21)${SERIAL}`;
    expect(finds(KETTLE, raw, 'data-matrix')).toBe(true);
    expect(serialKey(raw)).toBe(unit);
    expect(readScan(raw)).toMatchObject({ barcode: KETTLE, serial: unit });
    expect(readScan(raw).serialKeys[0]).toBe(unit);
  });

  test('serials that differ in case are different units', () => {
    expect(serialKey(marked('aBcdefg'))).not.toBe(serialKey(marked('Abcdefg')));
  });

  test("a maker's serial after a date and a lot finds the unit saved by that serial", () => {
    const scan = readScan(`]C1010${KETTLE}1727123110LOT7${GS}21rf8n12abc`, 'code-128');
    expect(scan.barcodeKeys).toEqual([barcodeKey(KETTLE)]);
    expect(scan.serialKeys).toContain(serialKey('RF8N12ABC'));
  });

  test("93 inside a maker's serial is not a signature", () => {
    expect(serialKey(marked('1234567930001', ''))).toBe(`(01)0${KETTLE}(21)1234567930001`);
  });

  test('a tobacco pack has no identifiers', () => {
    expect(serialKey(`0${KETTLE}aB3-x9QACoA1b2c`)).toBe(`(01)0${KETTLE}(21)aB3-x9Q`);
  });

  test('an IMEI that starts with 01 is a plain serial', () => {
    expect(readScan('013327001234567').serialKeys).toEqual(['013327001234567']);
  });

  test('any marking serial is read back, with or without separators, and from its saved form', () => {
    const serial = fc
      .constantFrom(7, 13, 20)
      .chain(length => fc.stringMatching(new RegExp(`^[a-z][!"%-?A-Z_a-z]{${length - 1}}$`)));
    check(
      fc.property(serial, text => {
        const code = text.length === 20 ? marked(text) : marked(text, `${GS}93dGVz`);
        const unit = `(01)0${KETTLE}(21)${text}`;
        expect([code, withoutSeparators(code), unit].map(serialKey)).toEqual([unit, unit, unit]);
      })
    );
  });
});

describe('serials', () => {
  test('they are trimmed and compared whole, without case', () => {
    const saved = serialKey(' rf8n12abc \n');
    expect(readScan('RF8N12ABC').serialKeys).toContain(saved);
    expect(readScan('8N12').serialKeys).not.toContain(saved);
  });

  test('a blank scan has nothing to look up', () => {
    expect(readScan(' \n')).toMatchObject({ text: '', barcodeKeys: [], serialKeys: [] });
  });
});

test('whatever is saved as a code is found by scanning the same text', () => {
  const odd = fc.string({ unit: 'binary' });
  const text = fc.oneof(
    odd,
    fc.stringMatching(/^\d{6,18}$/),
    odd.map(tail => `010${KETTLE}${tail}`)
  );
  check(
    fc.property(text, raw => {
      fc.pre(serialKey(raw) !== '');
      expect(readScan(raw).serialKeys).toContain(serialKey(raw));
      expect(readScan(raw).barcodeKeys).toContain(barcodeKey(raw));
    })
  );
});

describe('codes as they are typed', () => {
  const findsUnit = (saved, raw) => readScan(raw).serialKeys.includes(serialKey(saved));

  test.each([
    ['К58Т12ФИС', 'R58N12ABC'],
    ['к58т12фис', 'R58N12ABC'],
    ['ъС0ЫТ-7.Ф', 'SN-7/A'],
    ['Ф0Ж1ИЖ2С', 'A0:1B:2C'],
    ['М1ю5', 'V1.5'],
    ['35 693803 564380 9', '356938035643809'],
    ['35-693803-564380-9', '356938035643809'],
    ['356938/03/564380/9', '356938035643809'],
    ['\u202a35693803\u00ad5643809', '356938035643809'],
    ['4 780000 123454', KETTLE],
    ['AB 12-3', 'AB 12-3'],
  ])('%j is the code %s, and also finds one that was saved as typed', (typed, code) => {
    expect(readScan(typed)).toMatchObject({ barcode: code, serial: code });
    for (const saved of [code, typed]) {
      expect([finds(saved, typed), findsUnit(saved, typed)]).toEqual([true, true]);
    }
  });

  test('a code that was saved with the Russian layout on is found without it', () => {
    expect(findsUnit('К58Т12ФИС', 'r58n12abc')).toBe(true);
  });

  test('a marking code keeps its case through the Russian layout', () => {
    expect(readScan(marked('Фи3-чН9', '')).serial).toBe(`(01)0${KETTLE}(21)Ab3-xY9`);
  });

  test('any label of a scale gives its grams, and the barcode of its product', () => {
    check(
      fc.property(
        fc.stringMatching(/^2\d{6}$/),
        fc.integer({ min: 1, max: 99_999 }),
        (item, grams) => {
          const { label } = readScan(withCheckDigit(item + String(grams).padStart(5, '0')));
          expect(label.qty).toBe(Number((grams / 1000).toFixed(3)));
          for (const saved of [withCheckDigit(`${item}00000`), `${item}000000`]) {
            expect(label.barcodeKeys).toContain(barcodeKey(saved));
          }
        }
      )
    );
  });

  test.each(['2200345000002', '2200345012501', KETTLE])('%s is no label', code => {
    expect(readScan(code).label).toBeUndefined();
  });
});
