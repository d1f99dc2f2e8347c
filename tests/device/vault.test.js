import { biometrics } from '../../src/device/biometrics.js';
import { vault } from '../../src/device/vault.js';
import { phone } from '../support/native/phone.js';

test('a plain secret is kept under its key until it is removed, with no prompt', async () => {
  await vault.set('first', 'one');
  await vault.set('second', 'two');
  await vault.remove('first');

  expect([await vault.get('first'), await vault.get('second')]).toEqual([null, 'two']);
  expect(phone.biometrics.prompts).toEqual([]);
});

describe('with a face enrolled', () => {
  beforeEach(async () => {
    phone.biometrics.enrolled = true;
    await vault.setGuarded('token', 'secret');
  });

  test('a guarded secret is released after a prompt in our words', async () => {
    expect(await vault.getGuarded('token', 'Unlock the till')).toBe('secret');
    expect(phone.biometrics.prompts).toEqual(['Unlock the till']);
  });

  test('a failed prompt releases nothing, and neither does a plain read', async () => {
    phone.biometrics.passes = false;
    await expect(vault.getGuarded('token', 'Unlock')).rejects.toThrow('Authentication failed');
    expect(await vault.get('token')).toBeNull();
  });

  test('a secret that is gone is a failure, not an empty value', async () => {
    await vault.removeGuarded('token');
    await expect(vault.getGuarded('token', 'Unlock')).rejects.toThrow('no such guarded entry');
  });
});

test.each([
  ['nothing is enrolled', { enrolled: false }],
  ['the sensor is too weak to guard it', { enrolled: true, strong: false }],
])('no guarded secret is stored when %s', async (_when, sensor) => {
  Object.assign(phone.biometrics, sensor);

  expect(await biometrics.isEnrolled()).toBe(false);
  await expect(vault.setGuarded('token', 'secret')).rejects.toThrow('No face or finger');
  expect(phone.keychain.size).toBe(0);
});
