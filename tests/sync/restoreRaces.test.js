import { randomUUID } from 'node:crypto';

import { restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, mismatches, openShop, write, submit, receipt, syncInTurn } = restoreStepsOn(floor);

test('a write that is saved again, as its answer was lost, is not refused by a restored server', async () => {
  const { owner, ali, restore } = await openShop();
  const sale = await submit(ali, floor.make.sale());
  const body = { clientId: randomUUID(), reason: 'Brought back' };
  const voidIt = () => write(owner, 'POST', `/sales/${sale.id}/void`, body);
  floor.standIn.set({ loseAnswers: true });
  await expect(voidIt()).rejects.toMatchObject({ code: 'offline' });
  floor.standIn.set({ loseAnswers: false });
  await owner.sync();
  await restore();

  expect(await voidIt()).toMatchObject({ status: 'voided' });

  await syncInTurn(ali, owner);
  expect(await floor.list('/sales')).toMatchObject([{ status: 'voided' }]);
});

test('a proof that could not be stored is stored by the next sync, even with no network', async () => {
  const { owner, restore } = await openShop();
  const before = (await floor.list('/batches')).length;
  owner.controls.failing.add('outbox');
  await write(owner, 'POST', '/batches', receipt(10));
  owner.controls.failing.clear();
  owner.disconnect();
  await owner.sync();
  await restore();

  await owner.restart();
  await owner.reconnect();

  expect(await floor.list('/batches')).toHaveLength(before + 1);
});

test.each([12_600, 1])(
  'a dollar credit at %d that arrives before the rate is back is owed at that rate once confirmed',
  async rate => {
    const { owner, ali, restore } = await openShop();
    const customer = await submit(ali, floor.make.customer());
    await write(owner, 'PUT', '/company/rate', { usdRate: 12_600 });
    await ali.sync();
    ali.disconnect();
    floor.time += 1000;
    const credit = { payType: 'credit', customerId: customer.id };
    await ali.submit(floor.make.sale({ ...credit, currency: 'USD', rate, price: 1000 }));
    await restore();
    await ali.reconnect();
    await owner.sync();

    const [{ id }] = await floor.list('/reviews');
    await write(owner, 'POST', `/reviews/${id}/resolve`, { action: 'confirm' });

    expect(await call('GET', `/customers/${customer.id}`)).toMatchObject({
      creditBalance: 126_000,
    });
    expect(await floor.list('/sales')).toMatchObject([{ rate: 12_600, totalUzs: 126_000 }]);
    expect(await mismatches()).toEqual([]);
  }
);

test('a void hands back the same repayment, though its buyer has taken more on credit since', async () => {
  const { owner, ali, restore } = await openShop();
  const { id: customerId } = await submit(ali, floor.make.customer());
  const sellOnCredit = () => submit(ali, floor.make.sale({ payType: 'credit', customerId }));
  const sale = await sellOnCredit();
  await submit(ali, floor.make.payment('debt', customerId, 40_000));
  const voided = await write(owner, 'POST', `/sales/${sale.id}/void`, { reason: 'Faulty' });
  await sellOnCredit();
  await restore();

  await syncInTurn(ali, owner);

  expect((await call('GET', `/sales/${sale.id}`)).void).toEqual(voided.void);
  expect((await call('GET', `/customers/${customerId}`)).creditBalance).toBe(100_000);
  expect(await mismatches()).toEqual([]);
});
