import { signOut } from '../../src/actions/session.js';
import { DAY_MS, restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, report, balance, mismatches, ...steps } = restoreStepsOn(floor);
const { openShop, write, submit, submitOffline, receipt, syncInTurn } = steps;

describe('a sale after a restore', () => {
  it('is still void, and keeps its number, time and seller', async () => {
    const { owner, ali, bek, restore } = await openShop();
    const first = await submit(ali, floor.make.sale());
    const second = await submit(bek, floor.make.sale());
    const voided = await write(owner, 'POST', `/sales/${first.id}/void`, { reason: 'Mistake' });
    await restore();

    await syncInTurn(owner, bek, ali);

    expect(await floor.list('/sales')).toEqual([
      { ...second, resent: true },
      { ...voided, resent: true },
    ]);
    expect([await balance(), await mismatches()]).toEqual([100_000, []]);
  });

  it('keeps its number though another sale was made before it came back', async () => {
    const { ali, bek, restore } = await openShop();
    const sales = [await submit(bek, floor.make.sale()), await submit(ali, floor.make.sale())];
    await restore();

    await bek.sync();
    const meanwhile = await submit(bek, floor.make.sale());
    await ali.sync();

    const numbers = (await floor.list('/sales')).map(({ number }) => number);
    expect(numbers).toEqual([meanwhile.number, sales[1].number, sales[0].number]);
    expect(numbers).toEqual([10_001, 2, 1]);
    expect(await mismatches()).toEqual([]);
  });

  it('is void as soon as it is back from the queue, if its answer had been lost', async () => {
    const { owner, ali, restore } = await openShop();
    floor.standIn.set({ loseAnswers: true, offline: ({ path }) => path === '/changes' });
    await ali.submit(floor.make.sale());
    ali.disconnect();
    floor.standIn.set({ loseAnswers: false, offline: false });
    const [{ id }] = await floor.list('/sales');
    await write(owner, 'POST', `/sales/${id}/void`, { reason: 'Mistake' });
    await restore();
    await owner.sync();
    expect((await report()).waiting.count).toBe(1);

    await ali.reconnect();

    expect(await floor.list('/sales')).toMatchObject([{ id, status: 'voided' }]);
  });

  it('waits for the rate that valued it, if its own was never in force', async () => {
    const { owner, ali, restore } = await openShop();
    await write(owner, 'PUT', '/company/rate', { usdRate: 12_600 });
    const { id: customerId } = await submit(ali, floor.make.customer());
    const lines = [{ productId: floor.kettle.id, qty: 1, price: 4000 }];
    const terms = { payType: 'credit', customerId, currency: 'USD', rate: 1, lines };
    await submitOffline(ali, floor.make.sale(terms));
    await restore();

    await syncInTurn(ali, owner);

    expect((await call('GET', `/customers/${customerId}`)).creditBalance).toBe(504_000);
  });

  it('does not wait because its time was ahead', async () => {
    const { owner, restore } = await openShop();
    const at = new Date(floor.time + DAY_MS / 2).toISOString();
    const body = { ...floor.make.sale().body, queued: true, at };
    await write(owner, 'POST', '/sales', body);
    await restore();

    await owner.sync();

    expect(await floor.list('/sales')).toMatchObject([{ flags: ['implausible_time'] }]);
  });

  it('can be voided on any day, unlike one that was never lost', async () => {
    const { ali, restore } = await openShop();
    const lost = await submit(ali, floor.make.sale());
    await restore();
    await ali.sync();
    await call('POST', '/restore/finish');
    const kept = await submit(ali, floor.make.sale());
    floor.time += 3 * DAY_MS;

    const voidIt = ({ id }) => call('POST', `/sales/${id}/void`, { reason: 'Entered twice' });
    expect(await voidIt(lost)).toMatchObject({ status: 'voided' });
    await expect(voidIt(kept)).rejects.toMatchObject({ code: 'void_too_late' });
    expect(kept.number).toBe(2);
  });

  it('is voided with the same money, once the repayment from another phone is back', async () => {
    const { owner, ali, bek, restore } = await openShop();
    const customer = await submit(ali, floor.make.customer());
    const sale = await submit(ali, floor.make.sale({ payType: 'credit', customerId: customer.id }));
    await submit(bek, floor.make.payment('debt', customer.id, 40_000));
    const voided = await write(owner, 'POST', `/sales/${sale.id}/void`, { reason: 'Faulty' });
    await restore();

    await syncInTurn(ali, owner);
    expect((await report()).waiting.items).toMatchObject([{ route: 'POST /sales/:id/void' }]);
    await bek.sync();

    expect((await call('GET', `/sales/${sale.id}`)).void).toEqual(voided.void);
    expect(await balance()).toBe(0);
    expect(await floor.list('/reviews')).toEqual([]);
  });
});

describe("the owner's decisions after a restore", () => {
  it('stand, for a held expense and a flagged sale', async () => {
    const { owner, ali, bek, restore } = await openShop();
    await submitOffline(ali, floor.make.cashOp('expense', 30_000));
    await submitOffline(ali, floor.make.sale({ qty: 7 }));
    const [held, flagged] = await floor.list('/reviews');
    const confirm = { action: 'confirm', allowOverdraft: true };
    await write(owner, 'POST', `/reviews/${held.id}/resolve`, confirm);
    await write(owner, 'POST', `/reviews/${flagged.id}/resolve`, { action: 'reject' });
    await submit(bek, floor.make.cashOp('income', 500_000));
    await restore();

    await syncInTurn(bek, owner, ali, owner);

    expect(await floor.list('/reviews')).toEqual([]);
    expect(await floor.list('/sales')).toMatchObject([{ status: 'voided' }]);
    expect([await balance(), floor.kettlesOn(owner)]).toEqual([470_000, 5]);
    expect(await mismatches()).toEqual([]);
  });

  it('never replace a later edit or rate', async () => {
    const { owner, restore } = await openShop();
    const path = `/products/${floor.kettle.id}`;
    await write(owner, 'PATCH', path, { name: 'Old name', salePrice: 110_000 });
    await write(owner, 'POST', '/batches', receipt(1, { salePrice: 120_000 }));
    await write(owner, 'PUT', '/company/rate', { usdRate: 12_600 });
    await restore();
    await call('PATCH', path, { salePrice: 150_000 });
    await call('PUT', '/company/rate', { usdRate: 12_900 });

    await owner.sync();

    expect(await call('GET', path)).toMatchObject({ name: 'Old name', salePrice: 150_000 });
    expect((await call('GET', '/company')).usdRate).toBe(12_900);
    expect(floor.kettlesOn(owner)).toBe(6);
  });
});

describe('employees after a restore', () => {
  it('stay dismissed, and their sales come from whoever signs in on their phone', async () => {
    const { owner, ali, restore } = await openShop();
    const other = await floor.openPhone('ali');
    const sale = await submit(other, floor.make.sale());
    await other.dispatch(signOut());
    await write(owner, 'DELETE', `/employees/${floor.ali.id}`);
    await restore();

    await syncInTurn(owner, ali);
    await other.signIn('bek');

    expect(ali.phase()).toBe('signedOut');
    expect(await floor.list('/sales')).toEqual([{ ...sale, resent: true }]);
    await call('POST', '/restore/finish');
    expect(await call('GET', `/employees/${floor.ali.id}`)).toMatchObject({ active: false });
  });

  it('come back without their password, and their sales follow once it is set', async () => {
    const { owner, restore } = await openShop();
    const hire = { name: 'Olim', login: 'olim', role: 'cashier', password: 'first-password' };
    const { id } = await write(owner, 'POST', '/employees', hire);
    const olim = await floor.openPhone();
    await olim.signIn('olim', hire.password);
    const sale = await submit(olim, floor.make.sale());
    await restore();

    await syncInTurn(olim, owner);
    expect([...owner.controls.stored('outbox').values()].join()).not.toContain(hire.password);
    expect((await report()).needPasswords).toEqual([{ employeeId: id, name: 'Olim' }]);
    await expect(olim.signIn('olim', hire.password)).rejects.toMatchObject({
      code: 'wrong_password',
    });
    await write(owner, 'PATCH', `/employees/${id}`, { password: 'second-password' });
    await olim.signIn('olim', 'second-password');

    expect(await floor.list('/sales')).toEqual([{ ...sale, resent: true }]);
    expect((await report()).needPasswords).toEqual([]);
  });

  it('cannot use a password that was changed, unless they are an owner', async () => {
    const { owner, ali, restore } = await openShop();
    await write(owner, 'PATCH', `/employees/${floor.ali.id}`, { password: 'changed-password' });
    const { id } = await write(owner, 'PATCH', '/employees/me', { biometricEnabled: false });
    await write(owner, 'PATCH', `/employees/${id}`, { password: 'changed-password' });
    await restore();

    await owner.signIn('owner');
    await ali.sync();

    expect((await report()).needPasswords.map(({ name }) => name)).toEqual(['ali', 'Aziz']);
    expect((await floor.openPhone('owner')).phase()).toBe('ready');
    expect(ali.phase()).toBe('signedOut');
    await expect(ali.signIn('ali')).rejects.toMatchObject({ code: 'wrong_password' });
  });
});

describe('when a phone never comes back', () => {
  it('the owner stops waiting: sales go to Review, and what cannot post is listed', async () => {
    const { owner, ali, bek, restore } = await openShop();
    await call('POST', '/batches', receipt(10));
    await submit(ali, floor.make.sale({ qty: 12 }));
    const { id } = await submit(bek, floor.make.sale());
    await write(owner, 'POST', `/sales/${id}/void`, { reason: 'Mistake' });
    await restore();
    await syncInTurn(ali, owner);
    expect([(await report()).waiting.count, ali.pendingCount()]).toEqual([2, 0]);
    await expect(call('POST', '/restore/finish')).rejects.toMatchObject({ code: 'in_use' });

    await call('POST', '/restore/stop-waiting');

    expect(await floor.list('/reviews')).toMatchObject([{ reasons: ['insufficient_stock'] }]);
    expect((await report()).failed.items).toMatchObject([
      { route: 'POST /sales/:id/void', byName: 'Aziz', problem: { code: 'not_found' } },
    ]);
    await call('POST', '/restore/finish');
    expect(await report()).toBeNull();

    await bek.sync();
    expect((await report()).phones.map(({ name }) => name)).toContain('bek');
  });
});
