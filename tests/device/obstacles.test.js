import { createClient } from '../../src/api/client.js';
import { findServer } from '../../src/api/findServer.js';
import { network } from '../../src/device/network.js';
import { systemClock } from '../../src/utilities/systemClock.js';
import { phone } from '../support/native/phone.js';

const CLEARTEXT = 'CLEARTEXT communication to shop.test not permitted by network security policy';
const NO_ANCHOR = 'CertPathValidatorException: Trust anchor for certification path not found.';

test.each([
  ['http://shop.test', 'wifi', null, 'plainHttp'],
  ['shop.test', 'wifi', 'Unable to parse TLS packet header', 'plainHttp'],
  ['shop.test', 'wifi', NO_ANCHOR, 'untrusted'],
  ['shop.test', 'wifi', 'Сертификат для данного сервера недействителен.', 'untrusted'],
  ['shop.test', 'cellular', 'Failed to connect to shop.test', undefined],
  ['192.168.1.10:8443', 'cellular', 'Failed to connect to /192.168.1.10:8443', 'mobileData'],
  ['172.32.1.10', 'cellular', 'Failed to connect to /172.32.1.10:443', undefined],
  ['till.local', 'wifi', 'The Internet connection appears to be offline.', 'localNetwork'],
])(
  '%s on %s, where HTTPS fails with %j, meets the obstacle %s',
  async (address, type, words, is) => {
    network.watch(() => {});
    phone.networkListeners.forEach(listener => listener({ type, isConnected: true }));
    const fetch = url => Promise.reject(new Error(url.startsWith('https') ? words : CLEARTEXT));
    const client = createClient({ fetch, network, clock: systemClock });

    const { code, details } = await findServer(client, address).catch(error => error);
    expect([code, details.obstacle]).toEqual(['offline', is]);
  }
);
