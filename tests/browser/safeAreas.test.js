import { openApp } from '../support/browser/openApp.js';
import { LARGE_PHONE } from '../support/browser/openBrowser.js';
import { startShop } from '../support/browser/startShop.js';
import { handsOn } from './warehouse/hands.js';

const INSETS = { top: 59, bottom: 34 };

test('sheets, a sheet in a sheet and a question clear the status bar and the home bar', async () => {
  const { server } = await startShop();
  const { page, context, signIn, screenshot } = await openApp(server);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  await page.reload();
  await signIn('owner');
  const user = handsOn(page);

  const expectClear = async (...names) => {
    for (const name of names) {
      // A trial click waits until the sheet has come to rest.
      await user.button(name).last().click({ trial: true });
      const { y, height } = await user.button(name).last().boundingBox();
      expect(y).toBeGreaterThanOrEqual(INSETS.top);
      expect(y + height).toBeLessThanOrEqual(LARGE_PHONE.height - INSETS.bottom);
    }
  };

  await user.goTo('Stock');
  await user.tapRow('Phone');
  await user.tap('Adjust stock');
  await expectClear('Close', 'Save');
  await user.fill({ Reason: 'Count' });
  await user.tapRow('Warehouse: ');
  await expectClear('Close');
  await screenshot('safe-areas');
  await user.tap('Close');
  await user.tap('Close');
  await expectClear('Leave');
});
