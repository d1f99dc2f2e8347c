import { openApp } from '../../support/browser/openApp.js';

/** `openApp` as an employee, with the steps that the money screens share. */
export const openDesk = async (shop, login, options) => {
  const app = await openApp(shop.server, { login, ...options });
  const { page, t, button, field } = app;
  const row = start => page.getByRole('button', { name: new RegExp(`^${start}`) }).last();

  return {
    ...app,
    /** The button whose name begins with `start`, as a row's or a picker's does. */
    row,
    see: words => app.text(words).waitFor(),
    seeNo: words => app.text(words).waitFor({ state: 'detached' }),
    press: name => button(name).click(),
    back: () => button(t('common:back')).click(),
    openSection: async route => {
      await page.getByTestId('tab-Home').click();
      await page.getByTestId(`tile-${route}`).click();
    },
    pick: async (label, option) => {
      await row(`${label}:`).click();
      await row(`${option},`).click();
      await page.getByRole('dialog', { name: label, exact: true }).waitFor({ state: 'detached' });
    },
    typeAmount: text => field(t('common:amount')).fill(text),
  };
};

/** The server's balance of each account, by name. */
export const balancesOf = async ({ owner }) => {
  const { items } = await owner.get('/accounts');
  return Object.fromEntries(items.map(({ name, balance }) => [name, balance]));
};
