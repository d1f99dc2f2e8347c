import { createWordIndex } from '../../domain/search/wordIndex.js';
import { searchKey } from '../../domain/searchKey.js';

const searchIn = (names, options) => {
  const index = createWordIndex(options);
  for (const name of names) index.put(name, searchKey(name));
  return query => index.search(query, 10);
};

// For each habit: the names of one shop, and the queries that must put each first.
const HABITS = {
  'words joined': {
    'Coca-Cola 1,5 l': ['cocacola', 'кокакола', 'cocaco', 'cocacolla', 'cocacola1.5'],
    'SIM karta': ['simkarta', 'симкарта'],
    'iPhone 15 Pro Max': ['15 promax', 'iphone15promax', '15 промакс'],
    'Redmi Note 13': ['redminote', 'redminote13'],
    'Kabel USB Type-C': ['typec', 'usbtypec', 'kabelusbtypec'],
    'Router D-Link Wi-Fi': ['dlink', 'wifi', 'dli'],
    'Smart soat': ['smartsoat'],
    'Mac Coffee': ['maccoffee'],
    'Artel Smart TV 43"': ['arteltv'],
  },
  'a word split': {
    'AirPods Pro 2': ['air pods', 'air-pods pro', 'air po'],
    'MacBook Air': ['mac book', 'air mac book'],
    'PlayStation 5': ['play station', 'play sta tion 5'],
    'iPhone 15': ['i phone 15'],
    Changyutgich: ['chang yutgich', 'чанг ютгич'],
  },
  'a model code with other marks': {
    'LG GC-B247': ['gcb247', 'lg gcb', 'lggcb247', 'gc b-247'],
    'Galaxy SM-A546E/DS': ['sma546', 'sma546eds'],
    'Bosch GSR 120-LI': ['gsr120li'],
    'Philips HD9252/90': ['hd925290', 'hd 9252 90'],
    'Sony WHCH520': ['wh-ch520'],
    'Tefal FV1711': ['fv 17-11'],
  },
  'look-alike letters': {
    'Realme C55': ['с55', 'реалми с55', 'С 55'],
    'Samsung Galaxy S24': ['с24'],
    'Huawei P30': ['р30'],
    'Vivo Y36': ['у36'],
    'HP Victus': ['нр', 'нр victus'],
    'Atlant XM-B4021': ['хм-в4021', 'хмв4021'],
    'Poco С65': ['c65', 'с65'],
  },
  'the wrong layout': {
    'Samsung 55"': ['ыфьыгтп', 'ЫФЬЫ', 'ыфьыгт 55', 'ыфьыштп'],
    Чайник: ['xfqybr', 'xfqy'],
    Хлеб: ['[kt,'],
    Бумага: [',evfuf', '<evfuf'],
    'Стекло Samsung A54': ['стекло ыфьыгтп', 'cntrkj a54', 'ыфьыгтп ф54', 'стекло ф'],
    'LG Fen': ['дп'],
  },
  'another ending': {
    Чехол: ['чехлы', 'чехлов', 'чехлами', 'chexli', 'chexollar'],
    Наушники: ['наушников', 'наушниками', 'naushnikov'],
    Зарядка: ['зарядок', 'зарядки', 'зарядку'],
    Батарейки: ['батареек', 'батарейка'],
    Ремень: ['ремни', 'ремней'],
    Плёнки: ['плёнок'],
    'Ручка красная': ['красные ручки', 'красных ручек'],
    Замки: ['замок'],
    Quloqchin: ['quloqchinlar', 'қулоқчинлари', 'quloqchinning'],
    Pishloq: ['pishlogʻi'],
    'Olmalar qizil': ['olmasi'],
    Un: ['unlar'],
  },
  'what a paste brings unseen': {
    'Хо\u00adло\u00adдиль\u00adник': ['холодильник', 'xolodil'],
    Konditsioner: ['kon\u00addit\u00adsi\u00ado\u00adner', '\ufeffkondi\u200btsioner'],
  },
};

const search = searchIn(Object.values(HABITS).flatMap(Object.keys));

test.each(Object.keys(HABITS))('%s', habit => {
  const cases = Object.entries(HABITS[habit]).flatMap(([name, queries]) =>
    queries.map(query => [query, name])
  );
  expect(cases.map(([query]) => [query, search(query)[0]])).toEqual(cases);
});

test.each([
  ['promax', ['Chexol ProMax silikon', 'Pro Max']],
  ['pro max', ['Chexol Pro Max silikon', 'ProMax']],
  ['с21', ['Samsung Galaxy S21', 'Realme C21', 'Sim 21']],
  ['чехлы', ['Чехлы для сидений', 'Чехол']],
  ['ker', ['Keramik kosa', 'Лук']],
])('%j finds what is as typed first, and the others too', (query, names) => {
  expect(searchIn([...names].reverse())(query)).toEqual(names);
});

test('short pieces count only side by side, and another model is not offered', () => {
  const found = searchIn(['LG GC-B247', 'GC 247 Beko', 'Galaxy S24', 'Realme C24']);
  expect(found('gcb247')).toEqual(['LG GC-B247']);
  expect(found('c24')).toEqual(['Realme C24']);
  expect(found('gcb248')).toEqual([]);
});

test('a key that was stored with a word cut at its soft hyphens is still found', () => {
  const index = createWordIndex();
  index.put('id', 'ho lo dil nik');
  expect(index.search('холодильник', 5)).toEqual(['id']);
});

test('people are found in the same ways, but an ending makes another name', () => {
  const found = searchIn(['Abdul Aziz', 'Muhammadali', 'Karim', 'Каримов'], { ofPeople: true });
  expect(['abdulaziz', 'muhammad ali', 'rfhbvjd', 'karimov'].map(found)).toEqual([
    ['Abdul Aziz'],
    ['Muhammadali'],
    ['Каримов'],
    ['Каримов'],
  ]);
});
