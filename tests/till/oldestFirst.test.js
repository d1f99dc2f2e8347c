import { activeOldestFirst } from '../../src/till/drawers.js';
import { freshShop } from '../api/shopFixture.js';

const shop = freshShop();

test.each([
  ['warehouse', {}],
  ['account', { currency: 'UZS' }],
])('a till lists each %s after those made before it, whatever their ids', async (type, fields) => {
  const names = ['Z', 'Y', 'X', 'W', 'V', 'U', 'T', 'S'];
  const made = [];
  for (const name of names) made.push(await shop.owner.post(`/${type}s`, { name, ...fields }));
  await shop.owner.patch(`/${type}s/${made[0].id}`, { name: 'Z' });

  const { items } = await shop.owner.get(`/${type}s`);
  const listed = activeOldestFirst({ all: () => items }, type).map(({ name }) => name);
  expect(listed.slice(-names.length)).toEqual(names);
});
