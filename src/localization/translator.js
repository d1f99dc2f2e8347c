import 'intl-pluralrules';

import { createInstance } from 'i18next';

import access from './access.json';
import approvals from './approvals.json';
import catalogue from './catalogue.json';
import common from './common.json';
import counts from './counts.json';
import debts from './debts.json';
import drawer from './drawer.json';
import errors from './errors.json';
import forms from './forms.json';
import history from './history.json';
import home from './home.json';
import money from './money.json';
import restore from './restore.json';
import reversals from './reversals.json';
import returns from './returns.json';
import reviews from './reviews.json';
import sale from './sale.json';
import server from './server.json';
import setup from './setup.json';
import shelves from './shelves.json';
import stock from './stock.json';
import story from './story.json';
import sync from './sync.json';

const TOPICS = {
  access,
  approvals,
  catalogue,
  common,
  counts,
  debts,
  drawer,
  errors,
  forms,
  history,
  home,
  money,
  restore,
  reversals,
  returns,
  reviews,
  sale,
  server,
  setup,
  shelves,
  stock,
  story,
  sync,
};

/** The app's languages, each under its own name for itself. */
export const LANGUAGE_LABELS = { uz: 'Oʻzbekcha', ru: 'Русский', en: 'English' };

const stringsOf = language =>
  Object.fromEntries(Object.entries(TOPICS).map(([name, topic]) => [name, topic[language]]));

const remembering = find => {
  const found = new Map();
  return key => {
    if (!found.has(key)) found.set(key, find(key));
    return found.get(key);
  };
};

// A look-up costs about as much as drawing its text, and most words have nothing to fill in.
const rememberPlainWords = translator => {
  const getFixedT = translator.getFixedT.bind(translator);
  const fixedT = remembering(language =>
    remembering(topic => {
      const t = getFixedT(language, topic);
      const plain = remembering(t);
      return (key, options) => (options || Array.isArray(key) ? t(key, options) : plain(key));
    })
  );
  translator.getFixedT = (language, topic) => fixedT(language)(topic);
};

/** An i18next instance in `language` (English if we lack it), with one namespace for each topic. */
export const createTranslator = language => {
  const languages = Object.keys(LANGUAGE_LABELS);
  const translator = createInstance();
  translator.init({
    lng: languages.includes(language) ? language : 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: Object.fromEntries(languages.map(code => [code, stringsOf(code)])),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  rememberPlainWords(translator);
  return translator;
};
