import { searchKey } from '../../domain/searchKey.js';
import { createWordIndex } from '../../domain/search/wordIndex.js';
import { namesWithBacklog } from '../../src/database/search/backlog.js';

const indexOf = (names, options) => {
  const index = namesWithBacklog(createWordIndex(), options);
  names.forEach(name => index.put(name, searchKey(name)));
  return index;
};

describe('a small shop', () => {
  const index = indexOf([
    'iPhone 15 Pro',
    'iPhone 15',
    'iPhone 150 stand',
    'Oʻchoq',
    'TV 43"',
    'Samsung Galaxy A54',
    'Samsung Smart TV',
    'Холодильник Artel',
    'Shakar',
    'Kabel 3x2.5',
    'Kabel kanal oq',
    'Choy',
    'Chorva yemi',
    'Yogʻ',
    'Sut',
    'Sup',
  ]);

  test.each([
    ["o'choq", ['Oʻchoq']],
    ['ochoq', ['Oʻchoq']],
    ['ўчоқ', ['Oʻchoq']],
    ['учок', ['Oʻchoq']],
    ['oc', ['Kabel kanal oq', 'Oʻchoq']],
    ['iphone 15', ['iPhone 15', 'iPhone 15 Pro', 'iPhone 150 stand']],
    ['iphone15', ['iPhone 15', 'iPhone 15 Pro', 'iPhone 150 stand']],
    ['pro iph', ['iPhone 15 Pro']],
    ['ihpone pro', ['iPhone 15 Pro']],
    ['iphone 16', []],
    ['43"', ['TV 43"']],
    ['(', []],
    ['', []],
    ['самсунг а54', ['Samsung Galaxy A54']],
    ['smasung gal', ['Samsung Galaxy A54']],
    ['samsung s', ['Samsung Smart TV']],
    ['xolodil', ['Холодильник Artel']],
    ['xolodlin', ['Холодильник Artel']],
    ['гакар', ['Shakar']],
    ['ашкар', ['Shakar']],
    ['кабель 2,5', ['Kabel 3x2.5']],
    ['kabel ka', ['Kabel kanal oq']],
    ['чой', ['Choy']],
    ['ёғ', ['Yogʻ']],
    ['sut', ['Sut']],
    ['ocohq', ['Oʻchoq']],
    ['ocjoq', ['Oʻchoq']],
    ['y c', ['Chorva yemi']],
  ])('%j finds %j', (query, names) => {
    expect(index.search(query, 10)).toEqual(names);
  });

  test('a pasted page of text finds nothing', () => {
    expect(index.search('samsung '.repeat(10000), 10)).toEqual([]);
  });
});

test('an exact word beats a longer word, which beats a typo', () => {
  const index = indexOf(['Stul', 'Stolba', 'Stol yozuv uchun']);
  expect(index.search('stol', 10)).toEqual(['Stol yozuv uchun', 'Stolba', 'Stul']);
  expect(index.search('stol', 1)).toEqual(['Stol yozuv uchun']);
});

describe('a large catalogue', () => {
  const names = Array.from({ length: 3000 }, (_, number) => `Choynak ${number}`);
  beforeEach(() => {
    jest.useFakeTimers();
    // Each step of 32 names takes a millisecond.
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 1));
  });
  afterEach(() => jest.useRealTimers());

  test('is indexed in slices, and says when it is through', () => {
    const onReady = jest.fn();
    const index = indexOf(names, { onReady });
    jest.runOnlyPendingTimers();
    expect(index.isReady()).toBe(false);
    expect(index.search('choynak', 5000)).toHaveLength(320);

    jest.runAllTimers();
    expect(onReady).toHaveBeenCalledTimes(1);
    expect(index.search('choynak', 5000)).toHaveLength(3000);
  });

  test('keeps changes that are made meanwhile', () => {
    const index = indexOf(names);
    jest.runOnlyPendingTimers();
    for (const id of ['Choynak 1', 'Choynak 2999']) index.put(id, searchKey('Piyola'));
    for (const id of ['Choynak 2', 'Choynak 2998']) index.remove(id);
    jest.runAllTimers();
    expect(index.search('piyola', 10).sort()).toEqual(['Choynak 1', 'Choynak 2999']);
    expect(index.search('choynak', 5000)).toHaveLength(2996);
  });

  test('shows one later change at once, with no timer', () => {
    const index = indexOf(names);
    jest.runAllTimers();
    index.put('new', searchKey('Piyola'));
    expect(jest.getTimerCount()).toBe(0);
    expect(index.search('пиёла', 10)).toEqual(['new']);
  });
});
