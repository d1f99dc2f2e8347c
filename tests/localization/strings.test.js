import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createTranslator } from '../../src/localization/translator.js';

const SOURCE = join(__dirname, '../../src');
const LANGUAGES = ['en', 'uz', 'ru'];
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

const filesOf = (folder, extension) =>
  readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith(extension))
    .map(name => ({ name, text: readFileSync(join(folder, name), 'utf8') }));

const flatten = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
  );

const topics = filesOf(join(SOURCE, 'localization'), '.json').map(({ name, text }) => ({
  topic: basename(name, '.json'),
  strings: Object.fromEntries(LANGUAGES.map(code => [code, flatten(JSON.parse(text)[code])])),
}));
const sources = filesOf(SOURCE, '.js');

const unique = list => [...new Set(list)].sort();
const keysOf = entries => unique(entries.map(([key]) => key.replace(PLURAL_SUFFIX, '')));
const placeholdersOf = (entries, key) =>
  unique(
    entries
      .filter(([other]) => other.replace(PLURAL_SUFFIX, '') === key)
      .flatMap(([, text]) => text.match(/{{\w+}}/g) ?? [])
  );

const topicsNamedIn = text => [...text.matchAll(/useTranslation\('(\w+)'\)/g)].map(hit => hit[1]);

/** A key is used if it is written whole, or if a template such as `roles.${role}` can make it. */
const isUsed = (topic, key) => {
  const parts = key.replace(/_[a-z]+$/, '').split('.');
  const groups = parts.slice(1).map((_, index) => parts.slice(0, index + 1).join('.'));
  const spellings = [`'${key}'`, `'${parts.join('.')}'`, ...groups.map(group => `\`${group}.\${`)];
  return sources.some(({ text }) => {
    const named = topicsNamedIn(text);
    const isHandedT = named.length === 0;
    return spellings.some(
      spelling =>
        text.includes(`${spelling[0]}${topic}:${spelling.slice(1)}`) ||
        ((isHandedT || named.includes(topic)) && text.includes(spelling))
    );
  });
};

describe.each(topics)('$topic', ({ topic, strings }) => {
  test.each(['uz', 'ru'])('%s has the keys and placeholders of English', language => {
    const shapeOf = entries => keysOf(entries).map(key => [key, ...placeholdersOf(entries, key)]);
    expect(shapeOf(strings[language])).toEqual(shapeOf(strings.en));
  });

  test.each(LANGUAGES)('%s has every plural form that it needs, and no empty string', language => {
    const written = strings[language].map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const needed = keysOf(strings[language].filter(([key]) => PLURAL_SUFFIX.test(key))).flatMap(
      key => pluralCategories.map(form => `${key}_${form}`)
    );
    expect(needed.filter(key => !written.includes(key))).toEqual([]);
    expect(strings[language].filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('every key is used', () => {
    expect(keysOf(strings.en).filter(key => !isUsed(topic, key))).toEqual([]);
  });

  test('the translator has the topic', () => {
    expect(createTranslator('ru').hasResourceBundle('ru', topic)).toBe(true);
  });
});

test('every key that the code asks for exists', () => {
  const known = topics.flatMap(({ topic, strings }) =>
    keysOf(strings.en).map(key => `${topic}:${key}`)
  );
  const missing = sources.flatMap(({ name, text }) => {
    const named = topicsNamedIn(text);
    const candidates = named.length > 0 ? named : topics.map(({ topic }) => topic);
    return [...text.matchAll(/\bt\(\s*'([^']+)'/g)]
      .map(hit => hit[1])
      .filter(
        key =>
          ![key, ...candidates.map(topic => `${topic}:${key}`)].some(full => known.includes(full))
      )
      .map(key => `${name}: ${key}`);
  });
  expect(missing).toEqual([]);
});

// A word, why it misleads, and the keys that may still have it.
test.each([
  ['uz', /nasiya/i, 'means both credit and an installment'],
  ['uz', /seriya/i, 'suggests a passport'],
  ['uz', /mahsulot/i, 'is a second word for tovar'],
  ['uz', /[a-z]['‘’`][a-z]/i, 'is not a letter of the alphabet'],
  ['uz', /\bkirim/i, 'is for money, not goods', /income|^money:cash/],
  ['ru', /приход/i, 'is for money, not goods', /income|^money:cash/],
  ['ru', /сборщик|сторно/i, 'is not what a shop says'],
])('in %s, %s %s', (...[language, word, , allowed]) => {
  const keys = topics.flatMap(({ topic, strings }) =>
    strings[language].filter(([, text]) => word.test(text)).map(([key]) => `${topic}:${key}`)
  );
  expect(keys.filter(key => !allowed?.test(key))).toEqual([]);
});

test('a language that the app lacks gets English', () => {
  expect(createTranslator('de').t('save')).toBe('Save');
});

test("a user's text stays text in a translated sentence", () => {
  const name = '<b>$t(save)</b> {{name}} & Oʻgʻil';
  expect(createTranslator('en').t('sync:sendFor', { name })).toBe(`Send this for ${name}?`);
});
