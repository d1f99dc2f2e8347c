import { restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, report, balance, mismatches, ...steps } = restoreStepsOn(floor);
const { openShop, write, submit, submitOffline, syncInTurn } = steps;

/** A customer owes 100,000, as every phone knows. */
const openDebt = async () => {
  const shop = await openShop();
  const customer = await submit(shop.ali, floor.make.customer());
  await submit(shop.ali, floor.make.sale({ payType: 'credit', customerId: customer.id }));
  await shop.bek.sync();
  return { ...shop, pay: amount => floor.make.payment('debt', customer.id, amount) };
};

const reasons = async () => (await floor.list('/reviews')).map(review => review.reasons);

test("a phone's payments cross neither each other nor those that it had synced", async () => {
  const { ali, bek, pay } = await openDebt();
  await submit(ali, pay(1000));
  floor.time += 1000;
  await bek.sync();
  bek.disconnect();
  for (const amount of [2000, 3000]) await bek.submit(pay(amount));
  floor.time += 1000;
  await bek.reconnect();
  expect([await balance(), await reasons()]).toEqual([6000, []]);
});

test('a payment crosses one that was taken before it, but after its phone last synced', async () => {
  const { ali, bek, pay } = await openDebt();
  bek.disconnect();
  await submit(ali, pay(1000));
  await submitOffline(bek, pay(1000));
  expect(await reasons()).toEqual([['payment_crossed']]);
});

test("a payment crosses one that was taken while its phone's last sync was on its way", async () => {
  const { ali, bek, pay } = await openDebt();
  const { fetch } = floor.standIn;
  floor.standIn.fetch = async (...request) => {
    floor.standIn.fetch = fetch;
    const answer = await fetch(...request);
    await submit(ali, pay(1000));
    floor.time += 1000;
    return answer;
  };
  await bek.sync();
  await submitOffline(bek, pay(1000));
  expect(await reasons()).toEqual([['payment_crossed']]);
});

test('after a restore, payments that had not crossed come back in any order', async () => {
  const { ali, bek, pay, restore } = await openDebt();
  await submit(bek, pay(1000));
  await submit(ali, pay(2000));
  await restore();
  await syncInTurn(ali, bek);
  expect([await balance(), await reasons()]).toEqual([3000, []]);
  expect((await report()).waiting.count).toBe(0);
});

test('after a restore, an excess is handed back once', async () => {
  const { owner, ali, bek, pay, restore } = await openDebt();
  bek.disconnect();
  await submit(ali, pay(70_000));
  await submitOffline(bek, pay(50_000));
  const [{ id }] = await floor.list('/reviews');
  const correction = { accountId: floor.cashUzs.id };
  await write(owner, 'POST', `/reviews/${id}/resolve`, { action: 'confirm', correction });
  await restore();
  await syncInTurn(owner, bek, ali);
  expect([await balance(), await reasons(), await mismatches()]).toEqual([100_000, [], []]);
  expect((await report()).waiting.count).toBe(0);
});

test('a payment that was entered again after a restore is crossed by the lost one', async () => {
  const { ali, bek, pay, restore } = await openDebt();
  await submit(bek, pay(1000));
  await restore();
  await ali.sync();
  await submit(ali, pay(1000));
  await bek.sync();
  await call('POST', '/restore/stop-waiting', {});
  expect([await balance(), await reasons()]).toEqual([2000, [['payment_crossed']]]);
});

test('payments that bring no id of their own still know of each other', async () => {
  const { bek, pay } = await openDebt();
  bek.disconnect();
  for (const { kind, body } of [pay(2000), pay(3000)]) {
    await bek.submit({ kind, body: { ...body, id: undefined } });
  }
  await bek.reconnect();
  expect([await balance(), await reasons()]).toEqual([5000, []]);
});
