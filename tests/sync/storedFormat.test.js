// storedPhone.json is what the first release leaves on a phone. Never regenerate it to pass a test: an
// update must keep reading that queue. Add a second file for a new format.
import { readScan } from '../../domain/codes.js';
import { signOut } from '../../src/actions/session.js';
import { until, withShopFloor } from './shopFloor.js';
import PATCHED from './storedPatches.json';
import STORED from './storedPhone.json';

const floor = withShopFloor();

const startOnStored = async (change = () => {}) => {
  const phone = await floor.openPhone();
  await phone.stop();
  for (const [name, entries] of Object.entries(STORED)) {
    const values = name === 'vault' ? phone.controls.secrets : phone.controls.stored(name);
    for (const [key, value] of Object.entries(entries)) values.set(key, value);
  }
  change(phone.controls);
  phone.disconnect();
  await phone.restart();
  return phone;
};

const withFormat = (text, format) => JSON.stringify({ ...JSON.parse(text), format });
const outline = entries =>
  entries
    .map(([key, text]) => {
      const value = JSON.parse(text);
      const fields = Array.isArray(value) ? [] : Object.keys(value);
      return [key.replace(/[\da-f-]{36}/g, 'id'), value.format, ...fields].join(' ');
    })
    .sort();

describe('what is stored on a phone', () => {
  it('is read after an update: the session, the copy and the queue', async () => {
    const phone = await startOnStored();
    const { product } = phone.shop.findCode(readScan('4780000123454'));
    const main = phone.shop.all('warehouse').find(({ name }) => name === 'Main');
    expect([phone.phase(), phone.pendingCount()]).toEqual(['ready', 2]);
    expect([phone.shop.stock(product.id, main.id), phone.shop.todayTotal()]).toEqual([2, 300_000]);
    expect(phone.shop.all('customer')).toMatchObject([{ creditBalance: 200_000 }]);
    expect(phone.shop.searchProducts('kettle', 1)).toEqual([product]);

    await phone.dispatch(signOut());
    await phone.signIn('ali', 'correct horse battery');
    expect(phone.phase()).toBe('ready');
  });

  it('is still written in that form, but for the copy', async () => {
    const phone = await floor.openPhone('ali');
    await phone.submit(floor.make.sale());
    await phone.sync();
    phone.disconnect();
    for (const command of [floor.make.customer(), floor.make.sale()]) await phone.submit(command);
    const written = name => outline([...phone.controls.stored(name)]);
    const pinned = name => outline(Object.entries(STORED[name]));
    // A command that lacks a proof is queued again after a restore. Nothing reads a preview.
    expect(written('outbox').map(line => line.replace(' proof', ''))).toEqual(
      pinned('outbox').map(line => line.replace(' preview', ''))
    );
    // A session that lacks this field reads it as false.
    expect([written('session')[0].replace(' isUnconfirmed', '')]).toEqual(pinned('session'));
  });

  it("keeps the first release's cursor, and none of its old chunks", async () => {
    const phone = await startOnStored();
    await phone.restart();
    const copy = phone.controls.stored('copy');
    expect(JSON.parse(copy.get('head')).cursor).toBe(JSON.parse(STORED.copy.head).cursor);
    const keys = [...copy.keys()];
    expect(keys.filter(key => !key.startsWith('chunk/'))).toEqual(['head']);
  });

  it('is read with the patches of format 2', async () => {
    const phone = await startOnStored(({ stored }) => {
      stored('outbox').clear();
      stored('copy').set('head', withFormat(STORED.copy.head, PATCHED.format));
      for (const [key, text] of Object.entries(PATCHED.copy)) stored('copy').set(key, text);
    });
    expect(phone.shop.all('stock').map(({ qty }) => qty)).toEqual([1, 3, 10]);
    expect(phone.shop.all('warehouse').map(({ name }) => name)).toEqual(['Main']);
    expect(phone.shop.all('account')).toHaveLength(3);
  });

  it('loses its passports at the first start, with nobody signed in and no network', async () => {
    const fields = ['id', 'name', 'phone', 'passport', 'creditBalance', 'searchKey'];
    const packed = (id, passport) => [[fields, [id, id, null, passport, 0, id]]];
    const head = JSON.parse(STORED.copy.head);
    const older = {
      head: { ...head, shapes: { ...head.shapes, customer: { size: 2, chunks: 1 } } },
      'table/customer/0': packed('anvar', 'AA1111111'),
      'table/customer/0/patch': [[], packed('bobur', 'AA2222222')],
      'part/0': [{ type: 'customer', record: { passport: 'AA3333333' } }],
      reads: ['customer'],
      'read/customer': { data: { passport: 'AA4444444' } },
    };
    const phone = await startOnStored(({ stored }) => {
      stored('session').clear();
      for (const [key, value] of Object.entries(older))
        stored('copy').set(key, JSON.stringify(value));
    });
    const copy = phone.controls.stored('copy');
    await until(() => JSON.parse(copy.get('head')).windows);
    expect([...copy.values()].join()).not.toMatch(/AA\d{7}/);

    phone.controls.stored('session').set('session', STORED.session.session);
    await phone.restart();
    expect(phone.shop.all('customer').map(({ name }) => name)).toEqual([
      'anvar',
      'bobur',
      expect.any(String),
    ]);
  });

  it('loses no command when the copy is of another format', async () => {
    const phone = await startOnStored(({ stored }) =>
      stored('copy').set('head', withFormat(STORED.copy.head, '0'))
    );
    expect([phone.phase(), phone.pendingCount()]).toEqual(['loading', 2]);
  });

  it("leaves a newer app's command untouched", async () => {
    const [key, text] = Object.entries(STORED.outbox).at(-1);
    const phone = await startOnStored(({ stored }) =>
      stored('outbox').set(key, withFormat(text, 2))
    );
    expect(phone.pendingCount()).toBe(1);
    expect(phone.controls.stored('outbox').get(key)).toBe(withFormat(text, 2));
  });
});
