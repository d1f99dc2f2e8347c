import { issueFirstUseCode } from '../../server/companies/firstUse.js';
import {
  chooseServer,
  createCompany,
  declineBiometrics,
  enableBiometrics,
  signOut,
  startApp,
  unlockWithBiometrics,
} from '../../src/actions/session.js';
import {
  selectBiometricOffer,
  selectEmployee,
  selectServerUrl,
  selectSessionExpired,
  selectStartError,
} from '../../src/selectors/session.js';
import { until, withShopFloor } from './shopFloor.js';

describe('first use', () => {
  const floor = withShopFloor({ isEmpty: true });

  it('takes the address, then creates the company', async () => {
    const phone = await floor.openPhone();
    phone.device.defaultServerUrl = null;
    await phone.restart();
    expect(phone.phase()).toBe('needsServer');
    await phone.dispatch(chooseServer(`${floor.standIn.url}/`));
    await phone.restart();
    expect([phone.phase(), phone.select(selectServerUrl)]).toEqual([
      'needsCompany',
      floor.standIn.url,
    ]);

    const code = await issueFirstUseCode(floor.standIn.services().database);
    const fields = { name: 'Baraka', login: 'owner', password: 'a long password' };
    await expect(phone.dispatch(createCompany({ ...fields, code: 'WRONG' }))).rejects.toMatchObject(
      { details: { field: 'code' } }
    );
    await phone.dispatch(createCompany({ ...fields, code }));
    await until(() => phone.phase() === 'ready');
    expect(phone.shop.company().name).toBe('Baraka');
  });
});

describe('a session', () => {
  const floor = withShopFloor();

  const withBiometrics = async () => {
    const phone = await floor.openPhone();
    phone.controls.biometrics.isEnrolled = true;
    await phone.restart();
    await phone.signIn('ali');
    return phone;
  };

  const readableOn = ({ controls }) =>
    JSON.stringify(
      ['session', 'copy', 'outbox', 'carts']
        .map(controls.stored)
        .concat(controls.secrets)
        .map(map => [...map])
    );

  it('refuses a wrong password', async () => {
    const phone = await floor.openPhone();
    await expect(phone.signIn('ali', 'not it')).rejects.toMatchObject({ code: 'wrong_password' });
    expect(phone.phase()).toBe('signedOut');
  });

  it('does not wait for the password lock, but a sign-in with no server does', async () => {
    const phone = await floor.openPhone();
    const { vault } = phone.device;
    const { set } = vault;
    let finishLock;
    const lockMade = new Promise(resolve => (finishLock = resolve));
    vault.set = (key, value) =>
      key === 'passwordLock' ? lockMade.then(() => set(key, value)) : set(key, value);
    await phone.signIn('ali');
    expect([phone.phase(), phone.controls.secrets.has('passwordLock')]).toEqual(['ready', false]);

    phone.disconnect();
    await phone.dispatch(signOut());
    setTimeout(finishLock, 20);
    await phone.signIn('ali');
    expect(phone.phase()).toBe('ready');
  });

  it('returns to sign-in on a 401, with the queue intact', async () => {
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    await phone.submit(floor.make.sale());
    floor.standIn.set({ unauthorized: true });
    await phone.reconnect();
    expect([phone.phase(), phone.select(selectSessionExpired)]).toEqual(['signedOut', true]);

    floor.standIn.set({ unauthorized: false });
    await phone.restart();
    await phone.signIn('ali');
    expect(await floor.list('/sales')).toHaveLength(1);
  });

  it('neither queues a sale for a deactivated employee nor lets them in offline', async () => {
    const phone = await floor.openPhone('ali');
    await floor.standIn.call('PATCH', `/employees/${floor.ali.id}`, { active: false });
    await expect(phone.submit(floor.make.sale())).rejects.toMatchObject({ code: 'signed_out' });
    expect(phone.controls.stored('outbox').size).toBe(0);
    phone.disconnect();
    await expect(phone.signIn('ali')).rejects.toMatchObject({ code: 'offline' });
  });

  it('is revoked by signing out', async () => {
    const phone = await floor.openPhone('ali');
    const request = phone.store.services.client.pinned();
    await phone.dispatch(signOut());
    await floor.standIn.call('PUT', '/company/rate', { usdRate: 12_600 });
    await expect(request('GET', '/company')).rejects.toMatchObject({ status: 401 });
    await phone.restart();
    expect([phone.phase(), phone.shop.all('product')]).toEqual(['signedOut', []]);
  });

  it("opens offline with the last employee's password alone", async () => {
    const phone = await floor.openPhone('bek');
    await phone.dispatch(signOut());
    await phone.signIn('ali');
    phone.disconnect();
    await phone.dispatch(signOut());
    await phone.restart();

    await expect(phone.signIn('bek')).rejects.toMatchObject({ code: 'offline' });
    await expect(phone.signIn('ali', 'not it')).rejects.toMatchObject({ code: 'wrong_password' });
    await phone.signIn(' ALI ');
    await phone.submit(floor.make.sale());
    await phone.reconnect();
    expect(await floor.list('/sales')).toMatchObject([{ sellerName: 'ali' }]);
    expect(readableOn(phone)).not.toContain(floor.standIn.password);
  });

  describe('that was ended online and opened again offline', () => {
    const reopenOffline = async () => {
      const phone = await floor.openPhone('ali');
      await phone.dispatch(signOut());
      await floor.standIn.call('PUT', '/company/rate', { usdRate: 12_600 });
      phone.disconnect();
      await phone.signIn('ali');
      return phone;
    };
    const signInOffline = phone => {
      phone.disconnect();
      return phone.signIn('ali');
    };

    it('goes on when the network returns, and after a restart', async () => {
      const phone = await reopenOffline();
      const phases = new Set();
      phone.store.subscribe(() => phases.add(phone.phase()));
      await phone.submit(floor.make.sale());
      await phone.reconnect();
      expect(await phone.submit(floor.make.sale())).toMatchObject({ record: { number: 2 } });
      expect([...phases]).toEqual(['ready']);

      await phone.restart();
      await phone.sync();
      expect(phone.phase()).toBe('ready');
      expect(readableOn(phone)).not.toContain(floor.standIn.password);
    });

    it('keeps the password working offline if the app restarted in between', async () => {
      const phone = await reopenOffline();
      await phone.restart();
      await phone.reconnect();
      await signInOffline(phone);
      expect(phone.phase()).toBe('ready');
    });

    it('ends for good if the employee was deactivated meanwhile', async () => {
      const phone = await reopenOffline();
      await floor.standIn.call('PATCH', `/employees/${floor.ali.id}`, { active: false });
      await phone.reconnect();
      expect(phone.phase()).toBe('signedOut');
      await expect(signInOffline(phone)).rejects.toMatchObject({ code: 'offline' });
    });
  });

  it('sends no token to a new server address', async () => {
    const phone = await floor.openPhone('ali');
    await phone.dispatch(signOut());
    await phone.dispatch(chooseServer('http://shop.tset'));
    phone.disconnect();
    await expect(phone.signIn('ali')).rejects.toMatchObject({ code: 'offline' });
  });

  it('offers biometrics once, and only where they are enrolled', async () => {
    expect((await floor.openPhone('ali')).select(selectBiometricOffer)).toBe(false);
    const phone = await withBiometrics();
    expect(phone.select(selectBiometricOffer)).toBe(true);
    await phone.dispatch(declineBiometrics());
    await phone.restart();
    expect([phone.phase(), phone.select(selectBiometricOffer)]).toEqual(['ready', false]);
  });

  it('keeps the token only behind biometrics or the password once they are on', async () => {
    const phone = await withBiometrics();
    const [, token] = phone.controls.secrets.get('token').split(' ');
    await phone.dispatch(enableBiometrics());
    expect(readableOn(phone)).not.toContain(token);
    await until(() => phone.select(selectEmployee).biometricEnabled);

    await phone.restart();
    expect([phone.phase(), phone.select(selectEmployee)]).toEqual(['locked', null]);
    await phone.dispatch(unlockWithBiometrics('Unlock'));
    expect(phone.phase()).toBe('ready');
  });

  it('falls back to the password, offline too, when biometrics fail or are gone', async () => {
    const phone = await withBiometrics();
    await phone.dispatch(enableBiometrics());
    phone.disconnect();
    phone.controls.biometrics.passes = false;
    await phone.restart();
    await expect(phone.dispatch(unlockWithBiometrics('Unlock'))).rejects.toMatchObject({
      code: 'biometrics_failed',
    });
    await phone.signIn('ali');
    expect(phone.phase()).toBe('ready');

    phone.controls.biometrics.isEnrolled = false;
    await phone.restart();
    expect(phone.phase()).toBe('signedOut');
    await phone.signIn('ali');
    expect([phone.phase(), phone.controls.secrets.has('token')]).toEqual(['ready', false]);
  });

  it('does not start on a queue that it cannot read', async () => {
    const phone = await floor.openPhone('ali');
    const { openStorage } = phone.device;
    let isBroken = true;
    phone.device.openStorage = name => {
      const storage = openStorage(name);
      return {
        ...storage,
        getAllKeys: () => (isBroken ? Promise.reject(new Error('I/O')) : storage.getAllKeys()),
      };
    };
    await phone.restart();
    expect([phone.phase(), phone.select(selectStartError)]).toEqual(['starting', 'storage_failed']);
    isBroken = false;
    await phone.dispatch(startApp());
    expect(phone.phase()).toBe('ready');
  });
});
