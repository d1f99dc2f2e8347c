import { actAs } from '../../../server/commands/actAs.js';

/** What goes on at the server: the owner's changes, and its restarts, backups and restores. */
export const createOwner = ({ timeline, random, faults, fixture, note }, server, opening) => {
  let backup = opening;
  let downUntil = 0;

  const changes = {
    rate: call => call('PUT /company/rate', { usdRate: random.between(124, 128) * 100 }),
    price: call => {
      const salePrice = random.between(95, 115) * 1000;
      return call('PATCH /products/:id', { salePrice, minPrice: salePrice - 5000 }, fixture.kettle);
    },
    // This makes the cashier's phone load its copy anew.
    warehouse: call => {
      const warehouseId = random.pick([fixture.warehouseId, null]);
      return call('PATCH /employees/:id', { warehouseId }, random.pick(fixture.cashierIds));
    },
  };

  const bringBack = async image => {
    downUntil = timeline.now() + random.between(1000, 8000);
    await server.restore(image);
  };

  const act = async () => {
    if (faults.strikes('serverRestart', 'server')) await bringBack(await server.backUp());
    else if (faults.strikes('restore', 'server')) await bringBack(backup);
    else if (random.chance(0.2)) backup = await server.backUp();
    else if (random.chance(0.4)) {
      const change = random.pick(Object.keys(changes));
      note(`the owner changes a ${change}`);
      await changes[change]((await actAs(server.services(), 'owner')).call);
    }
  };

  return { act, isServerUp: () => timeline.now() >= downUntil };
};
