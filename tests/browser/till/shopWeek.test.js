import { checkBalances } from '../../../server/check/checkBalances.js';
import { PASSWORD } from '../../support/apiClient.js';
import { buildFolder } from '../../support/browser/buildApp.js';
import { onClose } from '../../support/browser/cleanUp.js';
import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { openSampleShop } from '../../support/sampleShop.js';
import { startTestServer } from '../../support/testServer.js';
import { KETTLE, openTill } from './atTheTill.js';

const TV = '4780000777770';
const PIN = '2468';
const DAY_MS = 24 * 60 * 60 * 1000;
const FLOAT = 200_000;

/** Two branches, each with a cashier and a drawer, on a server whose nights are short. */
const openBranches = async () => {
  let ahead = Date.parse('2027-03-15T04:00:00Z') - Date.now();
  const clock = { now: () => Date.now() + ahead };
  const backend = await startTestServer({ clock, webRoot: buildFolder() });
  onClose(backend.close);
  const shop = await openSampleShop({ ...backend, services: { ...backend.services, clock } });
  const { owner, warehouse, branch, kettle } = shop;
  await owner.put('/employees/me/pin', { pin: PIN });
  await owner.post('/accounts', { name: 'Safe', currency: 'UZS', kind: 'safe' });
  await owner.post('/customers', { name: 'Olim', phone: '901234567', address: 'Chilonzor 9' });
  const prices = { salePrice: 1_500_000, minPrice: 1_400_000, installmentPrice: 1_800_000 };
  const tv = await owner.post('/products', { name: 'TV', barcode: TV, ...prices });
  const drawerIds = [
    shop.cashUzs.id,
    (await owner.post('/accounts', { name: 'Till', currency: 'UZS' })).id,
  ];
  for (const [index, { id: warehouseId, name }] of [warehouse, branch].entries()) {
    const accountId = drawerIds[index];
    await owner.patch(`/accounts/${accountId}`, { kind: 'drawer', warehouseId });
    await owner.post('/cash-ops', { type: 'income', accountId, amount: FLOAT, category: 'Float' });
    await owner.post('/employees', {
      name,
      login: name,
      password: PASSWORD,
      role: 'cashier',
      warehouseId,
    });
    for (const { id: productId } of [kettle, tv]) {
      await owner.post('/stock-adjustments', { productId, warehouseId, qty: 20, reason: 'Count' });
    }
  }
  const server = { url: await backend.listen() };
  return { ...shop, tv, backend, server, passNight: () => (ahead += DAY_MS) };
};

/** A phone, and the `notes` in the drawer beside it, which the test moves as hands would. */
const openPhone = async (shop, login) => {
  const till = await openTill(shop, login, { size: SMALL_PHONE });
  const { page, button, row, field } = till;
  const press = name => button(name).click();
  const see = words => till.text(words).waitFor();
  const open = async route => {
    while (await button('Back').isVisible()) {
      await press('Back');
      await till.audit();
    }
    await till.open(route);
  };

  const phone = {
    ...till,
    notes: FLOAT,
    press,
    see,
    open,
    home: () => page.getByTestId('tab-Home').click(),
    ring: async (codes, payType) => {
      await open('Sale');
      for (const code of codes) await till.scan(code);
      await till.pay(payType);
      if (!payType) return;
      await row('Customer: Choose').click();
      await row(/^Olim/).click();
    },
    startReturn: async (saleNumber, reason) => {
      await open('SalesHistory');
      await till.searchbox().fill(`#${saleNumber}`);
      await row(new RegExp(`№\\s${saleNumber} ·`)).click();
      await press('Return or exchange');
      await till.radio(reason).click();
    },
    enterPin: async () => {
      for (const digit of PIN) await press(digit);
      await press('Allow');
    },
    repay: async amount => {
      await open('DebtBook');
      await row(/^Olim/).click();
      await press('Accept repayment');
      await field('Amount').fill(amount);
      await press('Save payment');
      await button('Save payment').waitFor({ state: 'detached' });
    },
    spend: async amount => {
      await open('Cash');
      await press('Expense');
      await field('Amount').fill(amount);
      await field('Category').fill('Lunch');
      await press('Save');
      await field('Category').waitFor({ state: 'detached' });
    },
    count: async (handedOver = 0) => {
      await open('Cash');
      await press('Count');
      await field('Counted').fill(String(phone.notes));
      if (handedOver) await field('Hand over to the safe').fill(String(handedOver));
      await press('Save');
      await row('Share').waitFor();
      await see('It matches the books');
      phone.notes -= handedOver;
    },
    startDay: async () => {
      await till.context.setOffline(false);
      await Promise.all([page.waitForResponse(/changes/), page.reload()]);
      await button('Sync: up to date').waitFor();
    },
  };
  return phone;
};

const DAYS = {
  monday: async ({ main, branch }) => {
    await main.ring([KETTLE, KETTLE]);
    await main.complete();
    await main.ring(['S1']);
    await main.complete();
    main.notes += 200_000 + 2_500_000;
    await branch.ring([KETTLE]);
    await branch.complete({ way: 'Card-UZS' });
    await branch.ring([TV], 'credit');
    await branch.tender('Cash', '500000');
    await branch.complete();
    branch.notes += 500_000;
    return { main: 2_500_000 };
  },

  tuesday: async ({ main, branch }) => {
    await main.startReturn(1, 'Not wanted');
    await main.press('Take back');
    await main.enterPin();
    await main.see('Hand back from Cash-UZS');
    main.notes -= 100_000;
    await branch.startReturn(3, 'Faulty');
    await branch.press('Take back');
    await branch.enterPin();
    await branch.see('Hand back from Card-UZS');
    await branch.repay('800000');
    branch.notes += 800_000;
  },

  // The phone comes to the other branch, whose drawer is too short for it. Its buyer takes a TV.
  wednesday: async ({ branch }) => {
    await branch.open('Sale');
    await branch.scan('S1');
    await branch.press('Story');
    await branch.press('Take a return');
    await branch.radio('Not wanted').click();
    await branch.press('Take back');
    await branch.see('Insufficient balance: 1 500 000');
    await branch.press('Exchange');
    await branch.enterPin();
    await branch.see('Exchange of Phone');
    await branch.scan(TV);
    await branch.pay();
    expect(await branch.complete()).toMatch(/From the return: 1 500 000.*Handed back: 1 000 000/s);
    branch.notes -= 1_000_000;
  },

  // The owner allows a return from afar. Then the branch has no network until the morning.
  thursday: async ({ branch, office }) => {
    await branch.ring(['S1']);
    await branch.complete();
    await branch.startReturn(4, 'Not wanted');
    await branch.press('Take back');
    await branch.see("Waiting for the owner's answer");
    await branch.press('Close');
    await office.startDay();
    await office.press('Allow');
    await office.see('can go ahead');
    await branch.startDay();
    await branch.see('Aziz allowed it');
    await branch.context.setOffline(true);
    await branch.ring([KETTLE]);
    await branch.complete();
    await branch.home();
    await branch.row('Aziz allowed it').click();
    await branch.press('Take back');
    await branch.see('Return saved');
    await branch.see('1 300 000');
    await branch.spend('40000');
    branch.notes += 2_500_000 + 100_000 - 1_300_000 - 40_000;
    return { branch: 1_000_000 };
  },

  // Lunch is entered with a zero too many.
  friday: async ({ main, branch, office }) => {
    await main.ring([TV, KETTLE], 'installment');
    await main.tender('Cash', '300000');
    await main.complete();
    main.notes += 300_000;
    await branch.spend('350000');
    branch.notes -= 35_000;
    await office.startDay();
    await office.open('Cash');
    await office.row(/^Till/).click();
    await office.row(/^Lunch.*350/).click();
    await office.press('Reverse the operation');
    await office.field('Reason').fill('Mistyped');
    await office.press('Reverse the operation');
    await office.press('Enter the right one');
    await office.field('Amount').fill('35000');
    await office.press('Save');
    await office.see('Saved');
    await branch.startDay();
  },

  saturday: async ({ main, branch }) => {
    await main.startReturn(8, 'Not wanted');
    await main.page.getByRole('checkbox', { name: /^Kettle/ }).click();
    await main.see('Off the contract');
    await main.press('Take back');
    await main.enterPin();
    await main.see('No money is handed back');
    await branch.ring([KETTLE]);
    await branch.tender('Dollars', '10');
    await branch.complete();
    branch.notes -= 25_000;
  },

  sunday: async ({ main }) => {
    await main.startReturn(1, 'Faulty');
    await main.press('Exchange');
    await main.enterPin();
    await main.see('Exchange of Kettle');
    await main.scan(TV);
    await main.pay();
    expect(await main.complete()).toMatch(/From the return: 100 000.*Cash: 1 400 000/s);
    main.notes += 1_400_000;
  },
};

test("in a week of two branches with an outage, each evening's count comes to 0", async () => {
  const shop = await openBranches();
  const [main, branch, office] = [
    await openPhone(shop, 'Main'),
    await openPhone(shop, 'Branch'),
    await openPhone(shop, 'owner'),
  ];
  for (const trade of Object.values(DAYS)) {
    const handedOver = await trade({ main, branch, office });
    await Promise.all([main.count(handedOver?.main), branch.count(handedOver?.branch)]);
    shop.passNight();
    await Promise.all([main.startDay(), branch.startDay()]);
  }

  const list = async (path, query) => (await shop.owner.get(path, query)).items;
  const stockOf = async ({ id: productId }) =>
    Promise.all(
      [shop.warehouse, shop.branch].map(
        async ({ id }) => (await list('/stock', { productId, warehouseId: id }))[0].qty
      )
    );
  expect((await list('/reviews')).map(({ reasons }) => reasons)).toEqual([
    ['handed_over'],
    ['handed_over'],
  ]);
  expect(
    Object.fromEntries((await list('/accounts')).map(({ name, balance }) => [name, balance]))
  ).toEqual({
    'Cash-UZS': 2_000_000,
    Till: 700_000,
    'Card-UZS': 0,
    'Cash-USD': 1000,
    Safe: 3_500_000,
  });
  expect([await stockOf(shop.kettle), await stockOf(shop.tv), await stockOf(shop.phone)]).toEqual([
    [19, 17],
    [18, 19],
    [2, 0],
  ]);
  expect(await checkBalances(shop.backend.database)).toEqual([]);
}, 600_000);
