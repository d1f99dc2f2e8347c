import { randomUUID } from 'node:crypto';

import { freshShop } from './shopFixture.js';

const shop = freshShop();

test("a write's answer can be read again by its sender alone, and only once it is saved", async () => {
  const clientId = randomUUID();
  const answerFor = async client => (await client.get('/writes', { clientId })).answer;

  await shop.storekeeper.try.post('/suppliers', { clientId, name: '' });
  expect(await answerFor(shop.storekeeper)).toBeNull();

  const supplier = await shop.storekeeper.post('/suppliers', { clientId, name: 'Roison' });
  expect(await answerFor(shop.storekeeper)).toEqual(supplier);
  expect(await answerFor(shop.cashier)).toBeNull();
});
