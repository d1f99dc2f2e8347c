import fc from 'fast-check';

import { searchKey } from '../../domain/searchKey.js';

const SPELLINGS = [
  [
    'Oʻchoq',
    "o'choq",
    'o‘choq',
    'o’choq',
    'oʼchoq',
    'o`choq',
    'o´choq',
    'ochoq',
    'ўчоқ',
    'ЎЧОҚ',
    'õçoq',
  ],
  ['Xolodilnik', 'холодильник', 'kholodilnik', 'holodilnik', "xolodil'nik"],
  ['Qoshiq', 'қошиқ', 'кошик', 'koshik'],
  ['Halvo', 'ҳалво', 'халво', 'xalvo'],
  ['Gʻisht', 'ғишт', 'гишт', 'gisht'],
  ['Yogʻ', 'ёғ', 'ёг', 'yog'],
  ['Мёд', 'мед', 'myod', 'med', 'ме\u0308д'],
  ['Sement', 'цемент', 'tsement', 'cement'],
  ['Konditsioner', 'кондиционер', 'kondicioner'],
  ['Yelim', 'елим', 'elim'],
  ['Elektr', 'электр', 'електр'],
  ['Чайник', 'chaynik', 'chainik'],
  ['Красный', 'krasniy', 'krasnyy', 'krasnyi', 'krasny'],
  ['Щётка', 'shchetka', 'schetka', 'shyotka'],
  ['Джинсы', 'jinsi', 'dzhinsy', 'жинси'],
  ['Компьютер', 'kompyuter'],
  ['Sanʼat', 'санъат', 'sanat'],
  ['Coca-Cola', 'кока кола'],
  ['Philips', 'Филипс'],
  ['Galaxy', 'галакси'],
  ['Nokia', 'Нокия'],
  ['Nescafé', 'нескафе'],
  ['Kabel 3x2.5', 'кабель 3х2,5', 'kabel 3×2.5'],
  ['iPhone 15', 'iphone15', '  IPHONE\u00a0-15 '],
];

test.each(SPELLINGS.map(([name, ...others]) => [name, others]))('%s is also %j', (name, others) => {
  expect(others.map(searchKey)).toEqual(others.map(() => searchKey(name)));
});

test.each([
  ['AA', 'AAA'],
  ['XL', 'XXL'],
  ['tuz', 'toz'],
  ['choy', 'soy'],
  ['1.5', '15'],
])('%s is not %s', (one, other) => {
  expect(searchKey(one)).not.toBe(searchKey(other));
});

test('punctuation only separates words', () => {
  expect(searchKey('TV 43" (LG)')).toBe('tv 43 lg');
  expect(searchKey('(')).toBe('');
});

test('letters of other scripts stay searchable', () => {
  expect(searchKey('Ramen 라면')).toBe('ramen 라면'.normalize('NFD'));
});

test('any text gives single-spaced words with no character that a pattern would read', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (odd, ascii) => {
      expect(searchKey(odd + ascii)).not.toMatch(/^ | $| {2}|[%_\\*'"A-Z]/);
    }),
    { seed: 478, numRuns: 1000 }
  );
});
