import { randomUUID } from 'node:crypto';

import { submitCommand } from '../../src/actions/commands.js';
import { signIn, startApp, stopApp } from '../../src/actions/session.js';
import { syncNow } from '../../src/actions/sync.js';
import { createStore } from '../../src/createStore.js';
import { selectSessionPhase } from '../../src/selectors/session.js';
import { selectPendingCount } from '../../src/selectors/sync.js';
import { emptyImage } from '../support/emptyImage.js';
import { createFakeDevice } from '../support/fakeDevice.js';
import { openSampleShop } from '../support/sampleShop.js';
import { createStandIn } from '../support/standIn.js';
import { PASSWORD, startTestServer } from '../support/testServer.js';

/** Resolves once `isTrue()`, letting everything that is under way run. */
export const until = async isTrue => {
  const deadline = Date.now() + 30_000;
  while (!isTrue()) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${isTrue}`);
    await new Promise(resolve => setImmediate(resolve));
  }
};

/** A promise and the function that resolves it, to hold a request with the `delay` switch. */
export const createGate = () => {
  const gate = {};
  gate.promise = new Promise(resolve => {
    gate.open = resolve;
  });
  return gate;
};

const START = '2027-03-09T06:00:00Z';

const backUpSampleShop = async () => {
  const server = await startTestServer({ now: START, place: { memory: await emptyImage() } });
  const { owner, phone: handset, ...records } = await openSampleShop(server);
  for (const login of ['ali', 'bek']) {
    const cashier = { name: login, login, password: PASSWORD, role: 'cashier' };
    records[login] = await owner.post('/employees', cashier);
  }
  const backup = await server.database.serialize();
  await server.close();
  return { backup, records: { ...records, handset } };
};

const commandsFor = ({ warehouse, kettle, handset, cashUzs, cashUsd }) => {
  const command = (kind, fields) => ({
    kind,
    body: { clientId: randomUUID(), id: randomUUID(), ...fields },
  });
  const sale = ({ qty = 1, price = 100_000, ...fields } = {}) =>
    command('sale', {
      warehouseId: warehouse.id,
      currency: 'UZS',
      payType: 'cash',
      accountId: fields.payType === 'credit' ? undefined : cashUzs.id,
      lines: [{ productId: kettle.id, qty, price }],
      ...fields,
    });
  const inDollars = { currency: 'USD', rate: 12_500, accountId: cashUsd.id };
  return {
    sale,
    dollarSale: price => sale({ ...inDollars, price }),
    serialSale: serialId =>
      sale({ ...inDollars, lines: [{ productId: handset.id, serialId, qty: 1, price: 20_000 }] }),
    customer: () =>
      command('customer', { name: 'Gʻayrat', phone: '+998901234567', address: 'Chilonzor 1' }),
    payment: (kind, refId, amount, fields) =>
      command('payment', { kind, refId, amount, accountId: cashUzs.id, ...fields }),
    cashOp: (type, amount, fields) =>
      command('cashOp', { type, amount, accountId: cashUzs.id, category: 'other', ...fields }),
  };
};

const createPhone = (standIn, clock) => {
  let isCut = false;
  const device = createFakeDevice({
    defaultServerUrl: standIn.url,
    // No timer fires, so only a test's own steps start a sync.
    clock: { now: clock.now, setTimeout: () => null, clearTimeout: () => {} },
    fetch: (...request) =>
      isCut ? Promise.reject(new TypeError('No network')) : standIn.fetch(...request),
  });
  const phone = {
    device,
    controls: device.controls,
    dispatch: action => phone.store.dispatch(action),
    select: selector => selector(phone.store.getState()),
    phase: () => phone.select(selectSessionPhase),
    pendingCount: () => phone.select(selectPendingCount),
    submit: command => phone.dispatch(submitCommand(command)),
    sync: () => phone.dispatch(syncNow()),
    stop: () => phone.store?.dispatch(stopApp()),
    restart: async () => {
      await phone.stop();
      phone.store = createStore(device);
      phone.shop = phone.store.services.shop;
      await phone.dispatch(startApp());
    },
    signIn: async (login, password = standIn.password) => {
      await phone.dispatch(signIn({ login, password }));
      await phone.sync();
    },
    disconnect: () => {
      isCut = true;
      device.controls.setConnected(false);
    },
    reconnect: () => {
      isCut = false;
      device.controls.setConnected(true);
      return phone.sync();
    },
  };
  return phone;
};

/**
 * Gives each test of a file a fresh sample shop on the stand-in, with two more cashiers, `ali` and
 * `bek`. `floor.openPhone(login)` adds a phone that runs the real store.
 */
export const withShopFloor = ({ isEmpty = false } = {}) => {
  const floor = {};
  const phones = [];
  let backup;

  beforeAll(async () => {
    const sample = await backUpSampleShop();
    backup = isEmpty ? undefined : sample.backup;
    Object.assign(floor, sample.records, { make: commandsFor(sample.records) });
  });

  beforeEach(async () => {
    floor.time = Date.parse(START);
    const clock = { now: () => floor.time };
    floor.standIn = await createStandIn({ clock, isEmpty, backup, password: PASSWORD });
    floor.list = async (path, query) => (await floor.standIn.call('GET', path, query)).items;
    floor.kettlesOn = phone => phone.shop.stock(floor.kettle.id, floor.warehouse.id);
    floor.openPhone = async login => {
      const phone = createPhone(floor.standIn, clock);
      phones.push(phone);
      await phone.restart();
      if (login) await phone.signIn(login);
      return phone;
    };
  });

  afterEach(async () => {
    await Promise.all(phones.splice(0).map(phone => phone.stop()));
    await floor.standIn.close();
  });

  return floor;
};
