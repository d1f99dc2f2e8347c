import { openApp } from '../../support/browser/openApp.js';

export const KETTLE = '4780000123454';
export const PHONE = '4780000999998';

/** The app, signed in and on the Sale tab, with a cashier's steps. */
export const openTill = async (shop, login, options) => {
  const app = await openApp(shop.server, { login, ...options });
  const { page, t, button, field } = app;
  const searchbox = () => page.getByRole('searchbox').last();
  const row = name => page.getByRole('button', { name }).last();
  const open = async route => {
    await page.getByTestId('tab-Home').click();
    await page.getByTestId(`tile-${route}`).click();
  };
  await open('Sale');

  const till = {
    ...app,
    open,
    searchbox,
    row,
    lines: () => page.getByRole('listitem'),
    /** Types a code and Enter with no field chosen, as a keyboard scanner does. */
    scan: async code => {
      await page.locator('[data-testid=keyboard-scanner]:focus').waitFor({ state: 'attached' });
      await page.keyboard.type(code);
      await page.keyboard.press('Enter');
    },
    pick: async (query, name) => {
      await searchbox().fill(query);
      await row(name).click();
    },
    showsTotal: total =>
      page
        .getByLabel(`${t('common:total')}: ${total}`)
        .last()
        .waitFor(),
    typePrice: async (name, text) => {
      await row(t('sale:cart.priceOf', { name, price: '' }).trim()).click();
      await field(t('sale:price.title')).fill(text);
      await button(t('common:save')).click();
    },
    pay: async payType => {
      await button(t('sale:pay.open')).click();
      if (payType) await app.radio(t(`sale:payType.${payType}`)).click();
    },
    createCustomer: async ({ name, phone, address = '' }) => {
      await row(`${t('common:customer')}: ${t('common:choose')}`).click();
      await button(t('sale:customer.new')).click();
      await field(t('sale:customer.name')).fill(name);
      await field(t('common:phone')).fill(phone);
      await field(t('sale:customer.address')).fill(address);
      await button(t('common:save')).click();
      await row(`${t('common:customer')}: ${name}`).waitFor();
    },
    /** The button that pays the rest in one `way`, by its name. */
    payBy: way => row(new RegExp(`^${way}: `)),
    /** Adds a tender's row, if it is not there, and types its amount. */
    tender: async (way, text) => {
      await button(`+ ${way}`).or(field(way)).click();
      await field(way).fill(text);
    },
    /**
     * Completes the sale, with the rest in cash unless another `way` is named, and says yes to the
     * `doubts`. Gives its receipt as it is shared, with plain spaces.
     */
    complete: async ({ way = t('sale:way.UZS'), doubts = [] } = {}) => {
      await button(t('sale:pay.complete')).or(till.payBy(way)).click();
      for (const doubt of doubts) await button(t(`sale:doubt.${doubt}.yes`)).click();
      await button(t('sale:receipt.share')).click();
      await app.text(t('sale:receipt.copied')).waitFor();
      const receipt = await app.clipboard();
      await button(t('sale:receipt.newSale')).click();
      return receipt.replaceAll('\u00a0', ' ');
    },
  };
  return till;
};

/** Readers of the shop's figures at the server. */
export const figuresOf = ({ owner, warehouse }) => ({
  sales: async () => (await owner.get('/sales')).items,
  balanceOf: async ({ id }) => (await owner.get(`/accounts/${id}`)).balance,
  stockOf: async ({ id }) =>
    (await owner.get('/stock', { productId: id, warehouseId: warehouse.id })).items[0].qty,
});
