// Walks a release bundle on React's native renderer: node tests/phone/main.js android|ios BUNDLE
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';

import { startTestServer } from '../support/testServer.js';
import { createPhone } from './createPhone.js';
import { handsOn } from './hands.js';
import { createTimeline } from './native/timeline.js';
import { openBusyShop } from './openBusyShop.js';
import { JOINING, UNLOCKING } from './walk/access.js';
import { EVERY_SCREEN } from './walk/everyScreen.js';
import { OVERLAYS } from './walk/overlays.js';
import { SCANNING } from './walk/scanning.js';
import { SELLING } from './walk/selling.js';

const STEPS = { ...JOINING, ...SCANNING, ...SELLING, ...OVERLAYS, ...UNLOCKING, ...EVERY_SCREEN };

const [platform, filename] = process.argv.slice(2);
const timeline = createTimeline(Date.parse('2027-03-10T10:00+05:00'));
const server = await startTestServer({ place: { memory: true }, clock: timeline });
const shop = await openBusyShop(server, timeline);
const bundle = new Script(readFileSync(filename, 'utf8'), { filename });
const phone = createPhone({ platform, bundle, server: server.app, timeline });
const hands = handsOn(phone);

for (const [name, step] of Object.entries(STEPS)) {
  try {
    const note = await step({ phone, shop, ...hands });
    assert(phone.faults.length === 0, phone.faults.join('\n'));
    console.log(`${platform}: ${name}${note ? `: ${note}` : ''}`);
  } catch (error) {
    console.error(`${platform}: FAILED: ${name}\n${error.stack}`);
    process.exitCode = 1;
    break;
  }
}
await server.close();
