import { openApp } from '../support/browser/openApp.js';
import { SMALL_PHONE } from '../support/browser/openBrowser.js';
import { startShop } from '../support/browser/startShop.js';

const LEAST_GAP = 6;

// Runs inside the page. Gives the boxes of each element's words, one for each line that they take.
const wordBoxes = elements =>
  elements.map(element => {
    const range = document.createRange();
    range.selectNodeContents(
      [...element.querySelectorAll('[dir]')].findLast(each => /\p{L}/u.test(each.textContent))
    );
    return [...range.getClientRects()].map(({ left, right }) => ({ left, right }));
  });

test.each(['cashier', 'storekeeper'])(
  "at 320 wide a %s's Russian tabs stand apart",
  async login => {
    const { server } = await startShop();
    const size = { width: 320, height: 568 };
    const { page, screenshot } = await openApp(server, { login, language: 'ru', size });
    await screenshot(`narrow-tabs-${login}`);

    const labels = (await page.getByRole('tab').evaluateAll(wordBoxes)).flat();
    expect(labels).toHaveLength(5);
    const gaps = labels.slice(1).map(({ left }, index) => left - labels[index].right);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(LEAST_GAP);
  }
);

test('in large text, no word of a toggle is broken or cut', async () => {
  const { server } = await startShop();
  const { page, tab, radio, screenshot } = await openApp(server, {
    login: 'cashier',
    size: SMALL_PHONE,
  });
  await tab('Sales history').click();
  await radio('Products').click();

  for (const scale of [1.3, 2]) {
    await page.addStyleTag({ content: `[role=radio] [dir] { zoom: ${scale} }` });
    await screenshot(`large-toggle-${scale}`);
    const segments = page.getByRole('radiogroup', { name: 'Show' }).getByRole('radio');
    const lines = await segments.evaluateAll(wordBoxes);
    expect(lines.map(each => each.length)).toEqual([1, 1, 1]);
    expect(Math.max(...lines.flat().map(({ right }) => right))).toBeLessThan(SMALL_PHONE.width);
  }
});
