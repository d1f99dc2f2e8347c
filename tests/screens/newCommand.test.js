import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import syncStrings from '../../src/localization/sync.json';
import { press, renderApp, waitUntilGone } from '../support/renderApp.js';
import { withShopFloor } from '../sync/shopFloor.js';

// The product has never heard of this command. It gets its definition and its string, and no more.
jest.mock('../../domain/commands/index.js', () => ({
  COMMANDS: {
    ...jest.requireActual('../../domain/commands/index.js').COMMANDS,
    gift: jest.requireActual('../support/giftCommand.js').GIFT,
  },
}));

syncStrings.en.command.gift = 'Gift';

const floor = withShopFloor();

const gift = (customerId, fields) => ({
  kind: 'gift',
  body: {
    clientId: randomUUID(),
    customerId,
    productId: floor.kettle.id,
    warehouseId: floor.warehouse.id,
    accountId: floor.cashUzs.id,
    qty: 1,
    wrapping: 5000,
    ...fields,
  },
});

const figuresOn = phone => [
  floor.kettlesOn(phone),
  phone.shop.get('account', floor.cashUzs.id).balance,
];

const openPhone = async () => {
  const phone = await floor.openPhone('ali');
  const customer = floor.make.customer();
  await phone.submit(customer);
  await phone.submit(floor.make.cashOp('income', 12_000));
  return { phone, customerId: customer.body.id };
};

test('a new command is posted or refused live', async () => {
  const { phone, customerId } = await openPhone();
  expect(await phone.submit(gift(customerId))).toMatchObject({ record: { to: 'Gʻayrat' } });
  await expect(phone.submit(gift(customerId, { qty: 9 }))).rejects.toMatchObject({
    code: 'insufficient_stock',
  });
  await phone.sync();
  expect(figuresOn(phone)).toEqual([4, 7000]);
});

test('offline it is counted through a restart, and waits for a customer who is stuck', async () => {
  const { phone, customerId } = await openPhone();
  const stuck = floor.make.customer();
  stuck.body.madeBy = floor.bek.id;
  phone.disconnect();
  for (const command of [stuck, gift(stuck.body.id), gift(customerId)]) await phone.submit(command);
  await phone.restart();
  await phone.signIn('ali');
  expect(figuresOn(phone)).toEqual([3, 2000]);

  await phone.reconnect();
  const states = phone.store.services.engine.pending().map(({ state }) => state);
  expect(states).toEqual(['setAside', 'blocked']);
  expect(figuresOn(phone)).toEqual([3, 2000]);
});

test('queued with a problem it is flagged or held, and the owner settles it in Review', async () => {
  const { phone, customerId } = await openPhone();
  phone.disconnect();
  await phone.submit(gift(customerId, { wrapping: 20_000 }));
  await phone.submit(gift(customerId, { qty: 6 }));
  expect(figuresOn(phone)).toEqual([0, 7000]);
  await phone.reconnect();
  expect(figuresOn(phone)).toEqual([0, 7000]);
  await phone.submit(floor.make.cashOp('income', 13_000));

  await renderApp(floor.standIn, 'owner', 'Reviews');
  await press(/Insufficient stock/);
  expect(screen.getAllByText('Gift').length).toBeGreaterThan(0);
  await press('Confirm');
  await waitUntilGone('Confirm');
  await press(/Insufficient balance/);
  expect(screen.getAllByText(/Gʻayrat/).length).toBeGreaterThan(0);
  await press('Post');
  await waitUntilGone('Post');
  await press(/Insufficient stock/);
  await press('Confirm');
  await screen.findByText('Nothing to review');
  await phone.sync();
  expect(figuresOn(phone)).toEqual([0, 0]);
});
