import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createSaleSearch } from '../../domain/search/saleNames.js';
import { withShopFloor } from '../sync/shopFloor.js';

const floor = withShopFloor();

const IMEIS = ['356938035643809', '356938035643817'];

const call = (...request) => floor.standIn.call(...request);

const idsOf = records => records.map(({ id }) => id).sort();

const readAll = async (path, query) => {
  const { items, next } = await call('GET', path, { limit: 4, ...query });
  return next ? [...items, ...(await readAll(path, { ...query, cursor: next }))] : items;
};

const foundByServer = async q => ({
  customers: idsOf(await readAll('/customers', { q })),
  contracts: idsOf(await readAll('/contracts', { q })),
  sales: idsOf(await readAll('/sales', { q })),
});

const foundByPhone = ({ shop }, q, sales = shop.all('sale')) => ({
  customers: idsOf(shop.searchCustomers(q, Infinity)),
  contracts: idsOf(shop.searchContracts(q)),
  sales: idsOf(sales.filter(createSaleSearch(sales, shop.get)(q))),
});

/** Receives a phone for each list of codes, and gives their ids. */
const receive = async serials => {
  const { supplier, warehouse, handset } = floor;
  const prices = { cost: 2_000_000, markupPct: 25, salePrice: 20_000 };
  const lines = [{ productId: handset.id, qty: serials.length, ...prices, serials }];
  await call('POST', '/batches', { supplierId: supplier.id, warehouseId: warehouse.id, lines });
  const units = await floor.list('/serials');
  return serials.map(([code]) => units.find(unit => unit.code === code).id);
};

const newCustomer = fields => {
  const { kind, body } = floor.make.customer();
  return { kind, body: { ...body, ...fields } };
};

const installmentSale = (customerId, serialId) =>
  floor.make.sale({
    payType: 'installment',
    accountId: undefined,
    rate: 12_500,
    customerId,
    lines: [{ productId: floor.handset.id, serialId, qty: 1, price: 3_000_000 }],
    contract: { id: randomUUID(), downPayment: 0, months: 3, startDate: '2027-03-09' },
  });

describe('a phone sold on installments', () => {
  let phone, customer, sale, contract;

  beforeEach(async () => {
    const [serialId] = await receive([IMEIS]);
    phone = await floor.openPhone('ali');
    phone.disconnect();
    const commands = [newCustomer({ name: 'Anvar Karimov' })];
    commands.push(installmentSale(commands[0].body.id, serialId));
    for (const command of commands) await phone.submit(command);
    [customer, sale] = commands.map(({ body }) => body.id);
    contract = commands[1].body.contract.id;
  });

  const expected = types => ({
    customers: types.includes('customer') ? [customer] : [],
    contracts: types.includes('contract') ? [contract] : [],
    sales: types.includes('sale') ? [sale] : [],
  });

  test('is found by the same text pending, synced and on the server', async () => {
    const cases = [
      [['643809', '643817', '3817', IMEIS[1], '35 693803 564381 7'], ['sale']],
      [
        ['anvr', 'Каримов Анвар', 'karimvo', 'Karimof', 'kar'],
        ['customer', 'contract', 'sale'],
      ],
      [[floor.handset.name, floor.handset.name.slice(0, 3)], ['sale']],
      [
        ['4567', '34567', '123-45', '90 123', '+998 90 123 45 67'],
        ['customer', 'contract', 'sale'],
      ],
      [['809', '#3809', '356938', '9989', 'karmv', '%', '('], []],
    ].flatMap(([texts, types]) => texts.map(text => [text, expected(types)]));
    const sales = phone.shop.all('sale');
    cases.push([sales[0].reference.toLowerCase(), expected(['sale'])]);
    const onPhone = () => cases.map(([text]) => [text, foundByPhone(phone, text, sales)]);

    expect(onPhone()).toEqual(cases);
    await phone.reconnect();
    expect(onPhone()).toEqual(cases);
    for (const [text, found] of cases) {
      expect([text, await foundByServer(text)]).toEqual([text, found]);
    }
  });

  test('is found by its numbers, however they are written', async () => {
    await phone.reconnect();
    const sales = await floor.list('/sales');
    for (const text of ['1', '#1', '№ 1', '№1', '001']) {
      expect(foundByPhone(phone, text, sales)).toEqual(expected(['contract', 'sale']));
      expect(await foundByServer(text)).toEqual(expected(['contract', 'sale']));
    }
  });

  test('is found by a collector, whose phone has no customers', async () => {
    await phone.reconnect();
    const { shop } = await floor.openPhone('collector');
    for (const text of ['anvr', '4567', '#1']) {
      expect(idsOf(shop.searchContracts(text))).toEqual([contract]);
    }
  });
});

describe('generated records', () => {
  // Few parts, so that records share them and are one slip apart.
  const word = fc.constantFrom(
    ...`Ali Aliya Alisher Алишер Vali Karim Karimov Каримова Qodirov Shuhrat Шухрат Suhrob Chori
      Yoqub Ёқубов Xolmat Холматов Gʻayrat Jo'rayev 12 Doʻkon`.split(/\s+/)
  );
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map(words => words.join(' '));
  const phoneNumber = fc.stringMatching(/^\+998(90|99)[18][12]{6}$/);
  const code = fc.stringMatching(/^(R[fF]-)?[12]{5,8}$/);
  const COUNT = 12;

  const slipIn = (text, at, letter) => {
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    return [
      text,
      head,
      tail,
      tail.slice(0, 5),
      head + tail.slice(1),
      head + letter + tail,
      head + letter + tail.slice(1),
      head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
      text.split(' ').reverse().join(' ').toLowerCase(),
    ];
  };

  const queriesAbout = texts =>
    fc
      .tuple(fc.constantFrom(...texts), fc.nat(99), fc.constantFrom(...'ahsyш1 '), fc.nat(8))
      .map(([text, at, letter, way]) => slipIn(text, at % text.length, letter)[way])
      .filter(text => text.trim());

  test.each([1, 2, 3])(
    'seed %i: the phone and the server find the same ones',
    async seed => {
      const sample = (values, numRuns) => fc.sample(values, { seed, numRuns, unbiased: true });
      const [names, phones] = [name, phoneNumber].map(values => sample(values, COUNT + 2));
      const codeCount = { minLength: 2 * COUNT + 2, maxLength: 2 * COUNT + 2 };
      const [codes] = sample(
        fc.uniqueArray(code, { ...codeCount, selector: c => c.toUpperCase() }),
        1
      );
      const units = await receive(
        Array.from({ length: COUNT }, (_, at) => codes.slice(2 * at, 2 * at + 1 + (at % 2)))
      );
      const phone = await floor.openPhone('ali');
      const customers = units.map((_, at) => newCustomer({ name: names[at], phone: phones[at] }));
      for (const [at, customer] of customers.entries()) {
        await phone.submit(customer);
        await phone.submit(installmentSale(customers[at - (at % 3)].body.id, units[at]));
      }

      // Both sides have built their indexes by now, and must follow these changes.
      await foundByServer('ali');
      foundByPhone(phone, 'ali');
      const pathOf = at => `/customers/${customers[at].body.id}`;
      await call('PATCH', pathOf(0), { name: names[COUNT], phone: phones[COUNT] });
      await call('PATCH', pathOf(3), { deleted: true });
      await call('DELETE', pathOf(1));
      for (const corrected of codes.slice(-2)) {
        await call('PATCH', `/serials/${units[1]}`, { codes: [corrected], note: 'Misread' });
      }
      await phone.sync();

      const sales = await floor.list('/sales');
      const printed = sales.flatMap(({ number, reference }) => [`#${number}`, reference]);
      const hits = { customers: 0, contracts: 0, sales: 0 };
      const texts = [...names, ...phones, ...codes, ...printed];
      for (const text of [...texts, ...sample(queriesAbout(texts), 150)]) {
        const found = await foundByServer(text);
        expect([text, foundByPhone(phone, text, sales)]).toEqual([text, found]);
        for (const type of Object.keys(hits)) hits[type] += Math.sign(found[type].length);
      }
      expect(Math.min(...Object.values(hits))).toBeGreaterThan(30);
    },
    60_000
  );
});
