import assert from 'node:assert/strict';

import { PASSWORD } from '../../support/apiClient.js';

const ADDRESS = '192.168.1.10:8443';

export const signIn = async ({ fill, tap }, login) => {
  await fill('Login', login);
  await fill('Password', PASSWORD);
  await tap('Sign in');
};

export const JOINING = {
  'the address page says why it cannot connect': async ({ phone, fill, tap, see }) => {
    phone.finger = 'passes';
    phone.launch();
    await fill('Server address', 'http://shop.example.uz');
    await tap('Connect');
    await see('only over HTTPS');

    phone.trustsServer = false;
    await fill('Server address', ADDRESS);
    await tap('Connect');
    await see('does not trust');

    phone.trustsServer = true;
    phone.setNetwork('cellular');
    await tap('Connect');
    await see('mobile data');

    phone.setNetwork('wifi');
  },

  "joins by the server's QR code": async ({ phone, tap, find, until }) => {
    await tap(/QR/);
    await until('the camera', () => phone.showCamera);
    phone.showCamera([{ value: `http://${ADDRESS}/join`, format: 'qr-code', down: 0.5 }]);
    await find('Login');
  },

  'signs in, and loads more than 999 keys': async walk => {
    const { phone, tap, find, until } = walk;
    await signIn(walk, 'owner');
    await tap('Turn on');
    await find('tab-Sale');
    await until(
      'the whole load',
      () => phone.databases.copy.has('overflow') || phone.databases.copy.size > 999
    );
    await find('Sync: up to date');
  },

  'Home says when the phone has left the Wi-Fi for mobile data': async walk => {
    await walk.tap('tab-Home');
    walk.phone.setNetwork('cellular');
    await walk.see('mobile data');
    walk.phone.setNetwork('wifi');
    await walk.until('it to go', () => !walk.screenText().includes('mobile data'));
  },
};

const promptsToOpen = async ({ phone, find }, launch = phone.launch) => {
  phone.prompts = 0;
  await launch();
  await find('tab-Sale');
  return phone.prompts;
};

export const UNLOCKING = {
  "a finger unlocks it with one prompt, even just after the phone's PIN": async walk => {
    walk.phone.unlockedAt = walk.phone.timeline.now();
    assert.equal(await promptsToOpen(walk), 1);
  },

  'started in the background, it prompts once it is in front': async walk => {
    const { phone, pass } = walk;
    const prompts = await promptsToOpen(walk, async () => {
      Object.assign(phone, { isForeground: false, unlockedAt: 0 });
      phone.launch();
      await pass(10_000);
      phone.setForeground(true);
    });
    assert.equal(prompts, 1);
  },

  'a prompt that is cancelled, fails or never ends leads to the password': async walk => {
    const { phone, pass, find, control } = walk;
    const endings = ['cancelled', 'fails', ...(phone.platform === 'android' ? ['unheard'] : [])];
    for (const finger of endings) {
      Object.assign(phone, { finger, unlockedAt: phone.timeline.now() });
      phone.launch();
      await pass(1000);
      phone.setForeground(false);
      phone.setForeground(true);
      await find('Password');
      assert(!control('tab-Sale'));
    }
  },

  'the password opens it with no server': async walk => {
    walk.phone.isServerDown = true;
    await signIn(walk, 'owner');
    await walk.find('tab-Sale');
    walk.phone.isServerDown = false;
  },

  'a keychain that fails at the start is tried again': async ({ phone, tap, find }) => {
    Object.assign(phone, { finger: 'passes', isKeychainBroken: true });
    phone.launch();
    await find(/^(Retry|Try again)$/);
    phone.isKeychainBroken = false;
    await tap(/^(Retry|Try again)$/);
    await find('tab-Sale');
  },
};
