import { randomUUID } from 'node:crypto';

import { restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, report, openShop, write, submit, receipt, syncInTurn } = restoreStepsOn(floor);

describe('a proof', () => {
  const keptOn = (phone, { body }) => phone.store.services.outbox.find(body.clientId);
  const resend = (...writes) => call('POST', '/restore/writes', { writes });

  it('does nothing when there was no restore', async () => {
    const { ali } = await openShop();
    const sale = floor.make.sale();
    await submit(ali, sale);
    const { proof, body } = await keptOn(ali, sale);

    await resend({ proof, body });

    expect(await floor.list('/sales')).toHaveLength(1);
    expect(await report()).toBeNull();
  });

  it('is good only for the very write that it was given for', async () => {
    const { ali, restore } = await openShop();
    const sale = floor.make.sale();
    await submit(ali, sale);
    const { proof, body } = await keptOn(ali, sale);
    const [claims, signature] = proof.split('.');
    const asOwner = Buffer.from(claims, 'base64url').toString().replace('cashier', 'owner');
    await restore();

    const { received } = await resend(
      { proof, body: { ...body, clientId: randomUUID() } },
      { proof, body: { ...body, lines: [{ ...body.lines[0], price: 1 }] } },
      { proof: `${Buffer.from(asOwner).toString('base64url')}.${signature}`, body },
      { proof: 'nonsense', body },
      { proof, body: {} }
    );

    expect(received).toEqual([]);
    expect([await floor.list('/sales'), await report()]).toEqual([[], null]);
  });

  it('is not needed by a sale that an earlier release kept, which is queued again', async () => {
    const { ali, restore } = await openShop();
    await submit(ali, floor.make.sale());
    await ali.stop();
    const stored = ali.controls.stored('outbox');
    for (const [key, text] of stored) {
      stored.set(key, JSON.stringify({ ...JSON.parse(text), proof: undefined }));
    }
    await restore();

    await ali.restart();
    await ali.sync();

    expect(await floor.list('/sales')).toMatchObject([{ at: '2027-03-09T06:01:00.000Z' }]);
    expect(floor.standIn.requests.filter(({ body }) => body?.queued)).toHaveLength(1);
  });

  it('serves again when the server is restored a second time', async () => {
    const { owner, ali, restore } = await openShop();
    await write(owner, 'POST', '/batches', receipt(10));
    await submit(ali, floor.make.sale({ qty: 12 }));
    await restore();
    await ali.sync();
    await restore();

    await syncInTurn(owner, ali);

    expect(floor.kettlesOn(ali)).toBe(3);
  });

  it('is stored with a write in a form that later releases must read', async () => {
    const { owner } = await openShop();
    const body = { clientId: randomUUID(), usdRate: 12_600 };
    const { id: makerId, companyId } = owner.store.getState().session.employee;
    const { clientId } = body;
    const key = `settled/1/2027-03-09/${companyId}/${clientId}`;
    const kept = { format: 1, order: 1, clientId, companyId, makerId, bodies: [body] };
    const stored = () => Object.fromEntries(owner.controls.stored('outbox'));
    floor.standIn.set({ offline: true });
    await write(owner, 'PUT', '/company/rate', body).catch(() => {});
    expect(stored()).toEqual({ [key]: JSON.stringify(kept), [`unseen/${clientId}`]: '' });

    floor.standIn.set({ offline: false });
    const answer = await write(owner, 'PUT', '/company/rate', body);

    expect(Object.keys(stored())).toEqual([key]);
    const { proof, ...rest } = JSON.parse(stored()[key]);
    expect(rest).toEqual({ ...kept, answer });
    expect(JSON.parse(Buffer.from(proof.split('.')[0], 'base64url'))).toEqual([
      expect.any(Number),
      makerId,
      floor.time,
      200,
      { route: 'PUT /company/rate', role: 'owner' },
    ]);
  });
});
