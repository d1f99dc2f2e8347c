import { randomUUID } from 'node:crypto';

import { checkBalances } from '../../server/check/checkBalances.js';
import { lateWorkIn } from './lateWork.js';
import { DAY, MINUTE, freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
const late = lateWorkIn(shop);
const sell = fields => shop.owner.post('/sales', shop.sale(fields));
const takeBack = (sale, fields) => shop.owner.post('/returns', shop.returnOf(sale, fields));
const tryReturn = (sale, fields) => shop.owner.try.post('/returns', shop.returnOf(sale, fields));
const units = (qty, restock) => ({ lines: [{ line: 0, qty, restock }] });
const fill = account =>
  shop.owner.post('/cash-ops', shop.cashOp('income', 9e6, { accountId: account.id }));

describe('a paid sale of three for 290,000', () => {
  let sale;
  beforeEach(async () => {
    sale = await sell({ lines: [{ ...line(shop.kettle, 3), total: 290_000 }] });
  });

  test('comes back in parts, on any day, and the last takes the remainder', async () => {
    shop.clock.advance(20 * DAY);
    const returns = [await takeBack(sale), await takeBack(sale), await takeBack(sale)];
    expect(returns.map(({ number, total }) => [number, total])).toEqual([
      [1, 96_667],
      [2, 96_667],
      [3, 96_666],
    ]);
    expect(await tryReturn(sale)).toMatchObject(refusal(409, 'over_return', { left: 0 }));
    expect([await shop.stockOf(shop.kettle), await shop.balanceOf(shop.cashUzs)]).toEqual([5, 0]);
    expect(await shop.list('/returns', { saleId: sale.id, limit: 2 })).toEqual(returns.reverse());
    expect((await shop.list('/movements'))[0]).toMatchObject({
      cause: 'return',
      qtyDelta: 1,
      document: { type: 'return', number: 3 },
    });
  });

  test('a repeat is answered as the first time, and so is its sale', async () => {
    const clientId = randomUUID();
    const first = await takeBack(sale, { clientId });
    expect(await takeBack(sale, { clientId })).toEqual(first);
    const lines = [{ ...line(shop.kettle, 3), total: 290_000 }];
    expect(await sell({ lines, clientId: sale.clientId })).toEqual(sale);
    expect(await shop.stockOf(shop.kettle)).toBe(3);
  });

  test('bad input changes nothing', async () => {
    const twice = { lines: [...units(2).lines, ...units(2, false).lines] };
    expect(await tryReturn(sale, twice)).toMatchObject(refusal(409, 'over_return', { line: 1 }));
    expect(await tryReturn(sale, units(0.5))).toMatchObject(invalid('qty'));
    expect(await tryReturn(sale, { lines: [{ line: 1, qty: 1 }] })).toMatchObject(
      invalid('lines.0.line')
    );
    expect(await tryReturn(sale, { reason: ' ' })).toMatchObject(invalid('reason'));
    expect(await tryReturn({ id: randomUUID() })).toMatchObject(refusal(404, 'not_found'));
    expect(await tryReturn(sale, { amount: 1 })).toMatchObject(refusal(409, 'refund_changed'));
    expect(await shop.cashier.try.post('/returns', shop.returnOf(sale))).toMatchObject(
      refusal(403, 'forbidden', { reason: 'needsApproval' })
    );
    expect(await shop.owner.get(`/sales/${sale.id}`)).toEqual(sale);
    expect(await shop.stockOf(shop.kettle)).toBe(2);
  });

  test('an account that is short pays only if the owner allows it', async () => {
    const fromCard = { accountId: shop.cardUzs.id };
    expect(await tryReturn(sale, fromCard)).toMatchObject(refusal(409, 'insufficient_balance'));
    await takeBack(sale, { ...fromCard, allowOverdraft: true });
    expect(await shop.balanceOf(shop.cardUzs)).toBe(-96_667);
  });

  test('goods go where they are handed in, and faulty ones nowhere', async () => {
    const lines = [...units(2).lines, ...units(1, false).lines];
    expect((await takeBack(sale, { lines, warehouseId: shop.branch.id })).total).toBe(290_000);
    expect(await shop.stockOf(shop.kettle, shop.branch)).toBe(2);
    expect(await shop.list('/movements', { type: 'return' })).toMatchObject([
      { cause: 'faulty', qtyDelta: 0 },
      { cause: 'return', qtyDelta: 2 },
    ]);
  });

  test('it is voided or returned, never both', async () => {
    await takeBack(sale);
    const voiding = await shop.owner.try.post(`/sales/${sale.id}/void`, { reason: 'No' });
    expect(voiding).toMatchObject(refusal(409, 'has_return'));
    const voided = await late.voidSale(await sell());
    expect(await tryReturn(voided)).toMatchObject(refusal(409, 'sale_voided'));
  });

  test('of two queued returns of the same goods, the second is held', async () => {
    const send = () => shop.owner.post('/returns', shop.queued(shop.returnOf(sale, units(2))));
    expect(await send()).toMatchObject({ number: 1 });
    expect(await send()).toMatchObject({ held: true, reasons: ['over_return'] });
    expect(await shop.stockOf(shop.kettle)).toBe(4);
  });

  test('a return that arrives after a count leaves the count standing', async () => {
    const body = shop.queued(shop.returnOf(sale));
    shop.clock.advance(MINUTE);
    await late.count(shop.kettle, 3);
    await shop.owner.post('/returns', body);
    expect([await shop.stockOf(shop.kettle), await late.differences()]).toEqual([3, [0]]);
  });

  test.each([
    ['returns', { paidAmount: 1 }],
    ['returns', { total: 1 }],
    ['returnLines', { qty: 9000 }],
    ['returnLines', { restock: 0 }],
    ['sales', { returned: null }],
  ])('check finds %s changed to %j', async (table, changes) => {
    await takeBack(sale);
    const { database } = shop.server;
    const { db } = database.committed;
    const kept = await db.selectFrom(table).select(Object.keys(changes)).executeTakeFirst();
    await db.updateTable(table).set(changes).execute();
    expect(await checkBalances(database)).toContainEqual(
      expect.objectContaining({ kind: 'return' })
    );
    await db.updateTable(table).set(kept).execute();
  });
});

test('a restocked serial sells again, and a faulty one is written off', async () => {
  await takeBack(await sell({ lines: [shop.phoneLine('S1')] }));
  await takeBack(await sell({ lines: [shop.phoneLine('S1')] }), units(1, false));
  expect(await shop.stockOf(shop.phone)).toBe(2);
  expect(await shop.list('/serials', { writtenOff: true })).toMatchObject([{ code: 'S1' }]);
});

test('a unit that was bought back is not returned too, even once it is sold again', async () => {
  const sale = await late.post('/sales', shop.sale({ lines: [shop.phoneLine('S1')] }));
  const receipt = late.receiptOf(shop.phone, 1, ['S1']);
  await late.post('/batches', receipt);
  const isBack = refusal(409, 'over_return', { reason: 'unitIsBack' });
  expect(await tryReturn(sale)).toMatchObject(isBack);
  const resold = await sell({ lines: [shop.phoneLine('S1')] });
  expect(await tryReturn(sale)).toMatchObject(isBack);
  expect((await tryReturn(resold)).status).toBe(201);
});

test('a faulty unit is written off again when the receipt that brought it back is reversed', async () => {
  await takeBack(await sell({ lines: [shop.phoneLine('S1')] }), units(1, false));
  const receipt = await late.post('/batches', late.receiptOf(shop.phone, 1, ['S1']));
  await late.post(`/batches/${receipt.id}/reverse`, { reason: 'Another phone came' });
  expect(await shop.list('/serials', { writtenOff: true })).toMatchObject([{ code: 'S1' }]);
  expect(await shop.stockOf(shop.phone)).toBe(2);
});

test('a service comes back with no movement', async () => {
  const fitting = await shop.owner.post('/products', {
    name: 'Fitting',
    salePrice: 5000,
    service: true,
  });
  expect((await takeBack(await sell({ lines: [line(fitting)] }))).total).toBe(5000);
  expect(await shop.list('/movements', { type: 'return' })).toEqual([]);
});

describe('a $200 phone, returned once the rate has gone from 12,500 to 13,000', () => {
  test.each([
    ['cashUsd', 'cashUsd', 20_000],
    ['cashUzs', 'cashUzs', 2_500_000],
    ['cashUsd', 'cashUzs', 2_600_000],
    ['cashUzs', 'cashUsd', 19_231],
  ])('paid into %s, takes out of %s %d', async (into, outOf, amount) => {
    const lines = [{ ...shop.phoneLine('S1'), price: 20_000 }];
    const sale = await sell({ currency: 'USD', accountId: shop[into].id, lines });
    await shop.owner.put('/company/rate', { usdRate: 13_000 });
    await fill(shop[outOf]);
    expect(await takeBack(sale, { accountId: shop[outOf].id })).toMatchObject({
      total: 20_000,
      totalUzs: 2_500_000,
      paidOut: { amount },
    });
  });
});

describe('a credit of 300,000', () => {
  let customer, sale;
  const repay = amount => late.post('/payments', shop.payment('debt', customer.id, amount));
  beforeEach(async () => {
    customer = await shop.addCustomer();
    sale = await late.post('/sales', shop.creditSale(customer));
  });

  test('comes off the debt as far as that goes, and the rest is paid out', async () => {
    const payment = await repay(150_000);
    expect(await takeBack(sale)).toMatchObject({ offDebt: 100_000, paidOut: null });
    expect(await tryReturn(sale)).toMatchObject(invalid('accountId'));
    expect(await takeBack(sale, { accountId: shop.cashUzs.id })).toMatchObject({
      offDebt: 50_000,
      paidOut: { amount: 50_000 },
    });
    expect(await shop.debtOf(customer)).toBe(0);
    const reversal = await shop.owner.try.post(`/payments/${payment.id}/reverse`, { reason: 'No' });
    expect(reversal).toMatchObject(refusal(409, 'in_use'));
  });

  test("is left alone by the return of the same buyer's paid sale", async () => {
    expect(await takeBack(await sell({ customerId: customer.id }))).toMatchObject({ offDebt: 0 });
    expect(await shop.debtOf(customer)).toBe(300_000);
  });

  test('repaid while a return was offline, leaves the buyer owed until it is handed back', async () => {
    const body = shop.queued(shop.returnOf(sale, { amount: 0 }));
    await repay(270_000);
    const posted = await shop.owner.post('/returns', body);
    expect(posted).toMatchObject({ offDebt: 30_000, owedBack: 70_000, flags: ['refund_short'] });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(270_000);
    await late.resolve(posted, 'confirm', { correction: { accountId: shop.cashUzs.id } });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(200_000);
  });
});

test('a contract loses its last months first, and closes when nothing is owed', async () => {
  const sale = await shop.owner.post('/sales', shop.installmentSale(await shop.addCustomer()));
  const contract = () => shop.owner.get(`/contracts/${sale.contractId}`);
  const amounts = async () => (await contract()).schedule.map(({ amount }) => amount);
  await shop.owner.post('/payments', shop.payment('contract', sale.contractId, 200_000));
  expect(await takeBack(sale, units(2))).toMatchObject({ offDebt: 240_000, paidOut: null });
  expect(await amounts()).toEqual([166_000, 94_000, 0]);
  expect(await takeBack(sale, units(3))).toMatchObject({
    offDebt: 60_000,
    paidOut: { amount: 300_000 },
  });
  expect(await amounts()).toEqual([166_000, 34_000, 0]);
  expect(await contract()).toMatchObject({ status: 'closed', returned: 300_000 });
});

describe('an exchange of a Kettle that cost 100,000', () => {
  let first;
  const exchange = (fields, back) =>
    shop.owner.try.post('/sales', shop.sale({ ...fields, exchange: shop.returnOf(first, back) }));
  beforeEach(async () => {
    first = await sell();
  });

  test('for dearer goods takes only the difference', async () => {
    const { body } = await exchange({ lines: [shop.phoneLine('S1')] });
    expect(body).toMatchObject({
      tenders: [{ amount: 2_400_000 }],
      exchange: { amount: 100_000, paidOut: null },
    });
    expect(await shop.owner.get(`/sales/${body.id}`)).toEqual(body);
    expect(await shop.owner.get(`/returns/${body.exchange.returnId}`)).toMatchObject({
      exchange: { saleId: body.id, amount: 100_000 },
    });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(2_500_000);
    expect((await takeBack(body)).paidOut.amount).toBe(2_500_000);
  });

  test('for cheaper goods pays out only the difference, and cannot be voided', async () => {
    const { body } = await exchange({ lines: [line(shop.cable, 10)] });
    expect(body).toMatchObject({ tenders: [], exchange: { paidOut: { amount: 70_000 } } });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(30_000);
    const voiding = await shop.owner.try.post(`/sales/${body.id}/void`, { reason: 'No' });
    expect(voiding).toMatchObject(refusal(409, 'has_return'));
  });

  test('goes towards a down payment, or lowers a credit', async () => {
    const customer = await shop.addCustomer();
    const lines = [line(shop.kettle, 2, 120_000)];
    const onContract = { ...shop.installmentSale(customer, { downPayment: 130_000 }), lines };
    expect((await exchange(onContract)).body.tenders).toMatchObject([{ amount: 30_000 }]);
    first = await sell();
    expect((await exchange(shop.creditSale(customer, 2))).body.credit).toBe(100_000);
  });

  test('is saved whole or not at all', async () => {
    expect(await exchange({ lines: [line(shop.cable, 11)] })).toMatchObject(
      refusal(409, 'insufficient_stock')
    );
    expect(await exchange({}, units(2))).toMatchObject(refusal(409, 'over_return'));
    expect(await shop.list('/returns')).toEqual([]);
    expect(await shop.list('/sales')).toEqual([first]);
  });
});
