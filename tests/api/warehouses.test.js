import { freshShop, refusal } from './shopFixture.js';

const shop = freshShop();
const deleteBranch = () => shop.owner.try.delete(`/warehouses/${shop.branch.id}`);
const pathOf = ({ employee }) => `/employees/${employee.id}`;

test('a warehouse with employees or accounts is not deleted, and they are named', async () => {
  const warehouseId = shop.branch.id;
  const staff = [shop.storekeeper, shop.cashier];
  for (const each of staff) await shop.owner.patch(pathOf(each), { warehouseId });
  await shop.owner.patch(`/accounts/${shop.cashUzs.id}`, { warehouseId });
  const hasEmployees = refusal(409, 'in_use', {
    reason: 'hasEmployees',
    names: ['Dilnoza', 'Sardor'],
  });
  expect(await deleteBranch()).toMatchObject(hasEmployees);
  expect(await shop.owner.try.patch(`/warehouses/${warehouseId}`, { active: false })).toMatchObject(
    hasEmployees
  );

  for (const each of staff) await shop.owner.patch(pathOf(each), { warehouseId: null });
  expect(await deleteBranch()).toMatchObject(
    refusal(409, 'in_use', { reason: 'hasAccounts', names: ['Cash-UZS'] })
  );
  await shop.owner.delete(`/accounts/${shop.cashUzs.id}`);
  expect((await deleteBranch()).status).toBe(200);
});

test('an employee is not restored into a warehouse that was archived meanwhile', async () => {
  const path = pathOf(shop.cashier);
  await shop.owner.patch(path, { warehouseId: shop.branch.id, active: false });
  await deleteBranch();
  expect(await shop.owner.try.patch(path, { active: true })).toMatchObject(
    refusal(404, 'archived', { reason: 'warehouseArchived', names: ['Branch'] })
  );
  expect(
    await shop.owner.patch(path, { active: true, warehouseId: shop.warehouse.id })
  ).toMatchObject({ active: true });
});
