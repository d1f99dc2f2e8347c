import NetInfo from '@react-native-community/netinfo';

import { adapters } from '../../src/device/adapters.js';
import { callNumber } from '../../src/device/dialer.js';
import { haptics } from '../../src/device/haptics.js';
import { shareText } from '../../src/device/share.js';
import { phone, setAppState, setConnected } from '../support/native/phone.js';

const { appState, network, openStorage, randomBytes } = adapters;

test('a call opens the dialer on the number', async () => {
  expect(await callNumber('+998901234567')).toBe('dialed');
  expect(phone.dialer.opened).toEqual(['tel:+998901234567']);
  expect(phone.clipboard).toBe('');
});

test('with no dialer, the number is copied', async () => {
  phone.dialer.present = false;
  expect(await callNumber('+998901234567')).toBe('copied');
  expect(phone.clipboard).toBe('+998901234567');
});

test.each([
  ['sharedAction', 'shared', ['Receipt 7'], ''],
  ['dismissedAction', 'dismissed', ['Receipt 7'], ''],
  ['absent', 'copied', [], 'Receipt 7'],
])('a share sheet that is %s gives "%s"', async (outcome, result, messages, clipboard) => {
  phone.shareSheet.outcome = outcome;
  expect(await shareText('Receipt 7')).toBe(result);
  expect(phone.shareSheet.messages).toEqual(messages);
  expect(phone.clipboard).toBe(clipboard);
});

test('netinfo probes no host', () => {
  const [[settings]] = NetInfo.configure.mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test('the network is reported once per change, and an unknown one is worth trying', async () => {
  const reports = [];
  const stop = network.watch(isConnected => reports.push(isConnected));
  for (const isConnected of [true, false, false, null]) await setConnected(isConnected);
  stop();
  await setConnected(false);

  expect(reports).toEqual([true, false, true]);
});

test('the foreground is reported until the watch is stopped', async () => {
  const reports = [];
  const stop = appState.watch(isForeground => reports.push(isForeground));
  await setAppState('background');
  await setAppState('active');
  stop();
  await setAppState('background');

  expect(reports).toEqual([false, true]);
});

test('a hit and a miss feel different', () => {
  haptics.hit();
  haptics.miss();
  expect(phone.haptics).toEqual(['impactMedium', 'notificationError']);
});

test('clearing one store leaves the others', async () => {
  await openStorage('queue').setItem('sale', 'kept');
  await openStorage('cache').clear();
  expect(await openStorage('queue').getItem('sale')).toBe('kept');
});

test('random bytes come in the length asked for, and differ each time', () => {
  expect(randomBytes(16)).toHaveLength(16);
  expect(randomBytes(16)).not.toEqual(randomBytes(16));
});
