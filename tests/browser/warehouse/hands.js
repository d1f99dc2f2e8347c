const escaped = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replaceAll(' ', '\\s');

/** What a storekeeper does on whichever page or sheet is on top. Spaces match no-break spaces. */
export const handsOn = page => {
  const top = page.locator('body, [aria-modal=true]').last();
  const whole = text => new RegExp(`^${escaped(text)}$`);
  const field = label => top.getByRole('textbox', { name: label, exact: true });
  const button = name => top.getByRole('button', { name: whole(name) });
  /** The row, line or picker whose spoken name begins with `start`. */
  const row = start => top.getByRole('button', { name: new RegExp(`^${escaped(start)}`) });
  const text = words => top.getByText(whole(words)).and(top.locator(':not([aria-hidden=true] *)'));

  return {
    button,
    row,
    text,
    tap: name => button(name).click(),
    tapRow: start => row(start).first().click(),
    choose: name => top.getByRole('radio', { name, exact: true }).click(),
    flip: name => top.getByRole('switch', { name }).click(),
    confirm: name =>
      page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),
    see: words => text(words).first().waitFor(),
    seeRow: start => row(start).first().waitFor(),
    search: query => top.getByRole('searchbox').fill(query),
    valueOf: async label => (await field(label).inputValue()).replaceAll('\u00a0', ' '),
    fill: async values => {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    /** Types a code and Enter, as a keyboard scanner does. */
    enter: async (label, code) => {
      await field(label).fill(code);
      await field(label).press('Enter');
    },
    pick: async (label, option) => {
      await row(`${label}: `).click();
      await row(option).click();
    },
    /** Goes back to Home, and opens a section from its tile. */
    goTo: async (route, back = 'Back') => {
      const home = page.getByTestId('tab-Home');
      const hiddenHome = page.locator('[aria-hidden=true]').filter({ has: home });
      await home.waitFor({ state: 'attached' });
      while ((await hiddenHome.count()) > 0) {
        await button(back).click();
        await page.waitForTimeout(100);
      }
      await home.click();
      await page.getByTestId(`tile-${route}`).click();
    },
  };
};
