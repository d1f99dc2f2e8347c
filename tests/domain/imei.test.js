import fc from 'fast-check';

import { imeiDoubt } from '../../domain/imei.js';

const IMEIS = ['356938035643809', '490154203237518'];

test.each([
  ...IMEIS.map(imei => [imei, null]),
  ['356938035643808', 'checkDigit'],
  ['35693803564380', 'length'],
  ['4901542032375180', 'length'],
  ['35693803564', 'length'],
  [IMEIS.join(''), 'length'],
  ['R58N12ABC', null],
  ['100234', null],
  ['4002345678', null],
])('the doubt about %s is %s', (code, doubt) => {
  expect(imeiDoubt(code)).toBe(doubt);
});

test('any one digit of an IMEI that is mistyped, dropped or doubled is questioned', () => {
  const slips = fc.tuple(fc.constantFrom(...IMEIS), fc.nat(14), fc.integer({ min: 1, max: 9 }));
  fc.assert(
    fc.property(slips, ([imei, at, shift]) => {
      const withDigit = text => imei.slice(0, at) + text + imei.slice(at + 1);
      expect(imeiDoubt(withDigit((Number(imei[at]) + shift) % 10))).toBe('checkDigit');
      expect(imeiDoubt(withDigit(''))).toBe('length');
      expect(imeiDoubt(withDigit(imei[at].repeat(2)))).toBe('length');
    }),
    { seed: 15 }
  );
});
