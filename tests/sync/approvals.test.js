import { restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const PIN = '48291375';

const floor = withShopFloor();
const { report, openShop, write, submit, syncInTurn } = restoreStepsOn(floor);

const ANSWERS = {
  'from their own phone': ({ owner }, id) =>
    write(owner, 'POST', `/approvals/${id}/decision`, { allow: true }),
  'with the PIN': ({ ali }, id) => write(ali, 'POST', `/approvals/${id}/pin`, { pin: PIN }),
};

const setPin = ({ owner }) => write(owner, 'PUT', '/employees/me/pin', { pin: PIN });

const approvedSale = async (phones, answer) => {
  const { kind, body } = floor.make.sale({ price: 85_000 });
  const { id } = await write(phones.ali, 'POST', '/approvals', { command: kind, body });
  await answer(phones, id);
  return { kind, body: { ...body, approvalId: id } };
};

const expectOneApprovedSale = async () => {
  expect(await floor.list('/sales')).toMatchObject([
    { sellerName: 'ali', total: 85_000, flags: [], overrides: [{ byName: 'Aziz' }] },
  ]);
  expect(await floor.list('/reviews')).toEqual([]);
};

describe.each(Object.entries(ANSWERS))('a sale that the owner allowed %s', (name, answer) => {
  it('waits out an outage, and arrives unflagged', async () => {
    const phones = await openShop();
    await setPin(phones);
    const sale = await approvedSale(phones, answer);
    phones.ali.disconnect();
    expect(await phones.ali.submit(sale)).toEqual({ status: 'queued' });
    expect(floor.kettlesOn(phones.ali)).toBe(4);
    floor.time += 5 * 60 * 60_000;

    await phones.ali.reconnect();

    await expectOneApprovedSale();
  });

  it.each(['owner', 'ali'])('is as it was after a restore, if %s is back first', async first => {
    const phones = await openShop();
    await setPin(phones);
    await submit(phones.ali, await approvedSale(phones, answer));
    await phones.restore();

    await syncInTurn(phones[first], phones.owner, phones.ali);

    await expectOneApprovedSale();
    expect(await report()).toMatchObject({ waiting: { count: 0 }, failed: { count: 0 } });
  });

  it('keeps its approval when the restore comes while it is queued', async () => {
    const phones = await openShop();
    await setPin(phones);
    const sale = await approvedSale(phones, answer);
    phones.ali.disconnect();
    await phones.ali.submit(sale);
    await phones.restore();

    await phones.owner.sync();
    await phones.ali.reconnect();

    await expectOneApprovedSale();
  });
});

it('keeps no PIN on a phone, so a restore leaves none rather than an older one', async () => {
  await floor.standIn.call('PUT', '/employees/me/pin', { pin: '7391' });
  const phones = await openShop();
  await setPin(phones);
  await approvedSale(phones, ANSWERS['with the PIN']);
  for (const { controls } of [phones.owner, phones.ali]) {
    const stored = JSON.stringify([...controls.stored('outbox')]);
    expect(stored).toContain('pin');
    expect(stored).not.toContain(PIN);
  }
  await phones.restore();

  await syncInTurn(phones.owner, phones.ali);

  expect((await floor.list('/employees')).filter(({ hasPin }) => hasPin)).toEqual([]);
});
