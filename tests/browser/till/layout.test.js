import { LARGE_PHONE, SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { KETTLE, openTill, PHONE } from './atTheTill.js';

const LONG_NAME = 'Холодильник Samsung RB37A5200SA двухкамерный серебристый';
const BUYER = 'Abdurahmonova Gulchehra Shermuhammadovna';

const KEYBOARD_HEIGHT = 300;

const cases = ['en', 'uz', 'ru'].flatMap(language =>
  [SMALL_PHONE, LARGE_PHONE].map(size => [language, size.width, size])
);

const walkTheCart = async (till, look) => {
  const { t, button } = till;
  await look('empty');
  await till.searchbox().fill('zzzz');
  await look('nothing-found');
  await till.searchbox().fill('холод');
  await look('search');
  await expectAboveKeyboard(till, till.row(LONG_NAME));
  await button(t('common:cancel')).click();
  await till.scan(PHONE);
  await look('serials');
  await button('S1').click();
  await button(t('sale:parked.park')).click();
  await button(`${t('sale:parked.title')}: 1`).click();
  await look('parked');
  await button(t('common:close')).click();
  await till.scan(KETTLE);
  await till.scan('S1');
  await look('cart');
  await button(t('sale:camera.open')).click();
  await till.scan('4780000555552');
  await look('camera');
  await button(t('sale:camera.close')).click();
  await button(t('sale:discount.title')).click();
  await till.radio('15%').click();
  await look('discount');
  await button(t('common:close')).click();
  await till.typePrice(LONG_NAME, '1000');
  await look('override');
  await button(t('common:cancel')).click();
  await button(t('common:close')).click();
};

// A browser shows no keyboard, so the window shrinks by a keyboard's height instead.
const expectAboveKeyboard = async ({ page }, ...controls) => {
  const size = page.viewportSize();
  const height = size.height - KEYBOARD_HEIGHT;
  await page.setViewportSize({ ...size, height });
  for (const control of controls) {
    await control.click({ trial: true });
    const box = await control.boundingBox();
    expect(box.y + box.height).toBeLessThanOrEqual(height);
  }
  await page.setViewportSize(size);
};

const walkThePayment = async (till, look) => {
  const { t, button, field } = till;
  const [cash, dollars] = [t('sale:way.UZS'), t('sale:way.USD')];
  await till.pay();
  await look('missed-scans');
  await till.payBy(cash).click();
  await look('missed-scans-question');
  await button(t('common:back')).click();
  const dismiss = till.row(new RegExp(`^${t('sale:miss.dismiss', { text: '' })}`));
  await dismiss.click();
  await dismiss.click();
  await look('ways');
  await till.tender(cash, '2000000000');
  await look('change');
  await expectAboveKeyboard(till, field(cash), button(t('sale:pay.complete')));
  await button(t('sale:pay.complete')).click();
  await look('absurd');
  await button(t('common:back')).click();
  await till.tender(cash, '500000');
  await till.tender(dollars, '100');
  await look('rest');
  await till.tender('Card-UZS', '2000000000');
  await look('card-over');
  await button(t('sale:cart.remove', { name: 'Card-UZS' })).click();
  await till.radio(t('sale:payType.credit')).click();
  await button(t('sale:pay.complete')).click();
  await look('no-customers');
  await button(t('sale:customer.new')).click();
  await button(t('common:save')).click();
  await look('new-customer');
  await expectAboveKeyboard(till, field(t('sale:customer.passport')), button(t('common:save')));
  await button(t('common:close')).click();
  await button(t('common:close')).click();
  await till.createCustomer({
    name: BUYER,
    phone: '901234567',
    address: 'Toshkent, Chilonzor 9-mavze, 14-uy',
  });
  await look('credit');
  await till.radio(t('sale:payType.installment')).click();
  await till.tender(cash, '9000000000');
  await look('refused');
  await till.tender(cash, '100000000');
  await till.text(t('sale:schedule.title')).scrollIntoViewIfNeeded();
  await look('installment');
  await button(t('sale:pay.complete')).click();
  await button(t('sale:receipt.newSale')).waitFor();
  await look('receipt');
  await button(t('sale:receipt.newSale')).click();
};

const walkTheHistory = async (till, look) => {
  const { t } = till;
  await till.open('SalesHistory');
  await till.radio(t('history:period.yesterday')).click();
  await look('no-sales');
  await till.radio(t('history:period.range')).click();
  await look('history');
  await till.row(/№/).click();
  await look('sale');
  await till.button(t('history:void.open')).click();
  await till.field(t('history:void.reason')).waitFor();
  await look('void');
};

test.each(cases)(
  'the till fits in %s at %d wide, with a total of a billion',
  async (language, width, size) => {
    const shop = await startShop();
    const prices = { salePrice: 1e9, minPrice: 9e8, installmentPrice: 1.2e9 };
    await shop.owner.patch(`/products/${shop.kettle.id}`, { name: LONG_NAME, ...prices });
    const till = await openTill(shop, 'owner', { language, size });
    const problems = [];
    let step = 10;
    const look = async name => {
      const found = await till.audit();
      problems.push(...found.map(problem => `${name}: ${problem}`));
      await till.screenshot(`till-${language}-${width}-${(step += 1)}-${name}`);
    };

    await walkTheCart(till, look);
    await walkThePayment(till, look);
    await walkTheHistory(till, look);
    expect(problems).toEqual([]);
  },
  240_000
);
