import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { actAs } from '../../server/commands/actAs.js';
import { DAY, freshShop, line } from './shopFixture.js';

describe('a stored sale', () => {
  const shop = freshShop();

  test('is repeated with its first answer, however it has changed and however late', async () => {
    const body = shop.sale({ clientId: randomUUID() });
    const sale = await shop.cashier.post('/sales', body);
    const expectFirstAnswer = async () => {
      const cashier = await shop.server.signIn('cashier');
      expect(await cashier.post('/sales', body)).toEqual(sale);
      expect((await cashier.get('/writes', { clientId: body.clientId })).answer).toEqual(sale);
    };
    await expectFirstAnswer();
    await shop.owner.post(`/sales/${sale.id}/void`, { reason: 'Mistake' });
    await shop.owner.patch(`/products/${shop.kettle.id}`, { name: 'Teapot' });
    expect(await shop.list('/sales')).toMatchObject([{ status: 'voided' }]);
    shop.clock.advance(900 * DAY);
    await expectFirstAnswer();
  });

  test.each([
    `update sales set "sellerId" = 'nobody'`,
    `update "saleLines" set "productId" = 'nothing'`,
    `update "saleTenders" set "accountId" = 'nowhere'`,
    `delete from sales`,
  ])('refuses `%s`, which would leave a reference to nothing', async damage => {
    await shop.cashier.post('/sales', shop.sale());
    const damaging = sql.raw(damage).execute(shop.server.database.committed.db);
    await expect(damaging).rejects.toHaveProperty('message', expect.stringMatching(/foreign key/i));
  });
});

describe('the embedded database', () => {
  const shop = freshShop({ place: { memory: true } });

  test('grows by at most 3.5 kB for a sale of three lines', async () => {
    const SALES = 200;
    const { call } = await actAs(shop.server.services, 'owner');
    const lines = [];
    for (const name of ['Guruch Lazer 1 kg', 'Choy Ahmad 100 g', 'Yog Oleina 1 l']) {
      const product = await call('POST /products', { name, salePrice: 25_000 });
      const received = { productId: product.id, qty: SALES, cost: 20_000, markupPct: 25 };
      await call('POST /batches', shop.batch([received]));
      lines.push(line(product));
    }
    const size = () => shop.server.database.sqlite.serialize().length;
    const before = size();
    for (let sold = 0; sold < SALES; sold += 1) await call('POST /sales', shop.sale({ lines }));
    expect((size() - before) / SALES).toBeLessThanOrEqual(3500);
  });
});
