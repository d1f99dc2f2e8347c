import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import i18next from 'i18next';

import { PASSWORD } from '../apiClient.js';
import { openBrowser } from './openBrowser.js';

const STRINGS_FOLDER = 'src/localization';

const translatorOf = language => {
  const topics = readdirSync(STRINGS_FOLDER)
    .filter(file => file.endsWith('.json'))
    .map(file => [
      basename(file, '.json'),
      JSON.parse(readFileSync(join(STRINGS_FOLDER, file)))[language],
    ]);
  const instance = i18next.createInstance();
  instance.init({
    lng: language,
    resources: { [language]: Object.fromEntries(topics) },
    interpolation: { escapeValue: false },
  });
  return instance.t;
};

/**
 * `openBrowser` on a server's app, signed in as `login` if one is given. `t('sale:key')` gives the
 * app's words in that browser's language.
 */
export const openApp = async (server, { login, password, ...options } = {}) => {
  const browser = await openBrowser(server.url, options);
  const { page, language } = browser;
  const t = translatorOf(language);

  // Pages below the open one, and other tabs, stay in the document; roles skip them.
  const byRole = role => name => page.getByRole(role, { name, exact: true }).last();
  const button = byRole('button');
  const field = byRole('textbox');
  const tab = byRole('tab');

  const signIn = async (name, secret = PASSWORD) => {
    await field(t('access:login')).fill(name);
    await field(t('access:password')).fill(secret);
    await button(t('access:signIn')).click();
    const home = t('common:sections.home');
    await tab(home)
      .or(button(t('common:back')))
      .first()
      .waitFor();
  };
  if (login) await signIn(login, password);

  return {
    ...browser,
    t,
    signIn,
    button,
    field,
    tab,
    radio: byRole('radio'),
    /** Text on the page in view. A string matches a part of the text, whatever its spaces. */
    text: words =>
      page.getByText(words).and(page.locator(':not([aria-hidden=true] *):visible')).first(),
  };
};
