import { sendWrite } from '../../src/actions/commands.js';
import { checkBalances } from '../../server/check/checkBalances.js';

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Steps on a shop floor for tests of restores. Each write is a minute after the one before. */
export const restoreStepsOn = floor => {
  const call = (...request) => floor.standIn.call(...request);
  const report = async () => (await call('GET', '/restore')).restore;
  const balance = async () => (await call('GET', `/accounts/${floor.cashUzs.id}`)).balance;

  const aMinuteLater = step => {
    floor.time += MINUTE_MS;
    return step();
  };
  const write = (phone, ...request) => aMinuteLater(() => phone.dispatch(sendWrite(...request)));
  const submit = async (phone, command) => {
    const { record } = await aMinuteLater(() => phone.submit(command));
    await phone.sync();
    return record;
  };
  const submitOffline = async (phone, command) => {
    phone.disconnect();
    await aMinuteLater(() => phone.submit(command));
    await phone.reconnect();
  };

  const receipt = (qty, fields) => ({
    supplierId: floor.supplier.id,
    warehouseId: floor.warehouse.id,
    currency: 'UZS',
    lines: [{ productId: floor.kettle.id, qty, cost: 80_000, markupPct: 25, ...fields }],
  });

  /** Signs in the owner and two cashiers, and backs up. `restore()` goes back to that, a day later. */
  const openShop = async () => {
    const [owner, ali, bek] = [
      await floor.openPhone('owner'),
      await floor.openPhone('ali'),
      await floor.openPhone('bek'),
    ];
    const backup = await floor.standIn.backUp();
    const restore = () => {
      floor.time += DAY_MS;
      return floor.standIn.restore(backup);
    };
    return { owner, ali, bek, restore };
  };

  const syncInTurn = async (...phones) => {
    for (const phone of phones) await phone.sync();
  };

  const mismatches = () => checkBalances(floor.standIn.services().database);

  return {
    call,
    report,
    balance,
    write,
    submit,
    submitOffline,
    receipt,
    openShop,
    syncInTurn,
    mismatches,
  };
};
