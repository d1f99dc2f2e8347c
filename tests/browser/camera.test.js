import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildApp } from '../support/browser/buildApp.js';
import { openBrowser } from '../support/browser/openBrowser.js';
import { startServer } from '../support/browser/startServer.js';

const GS = '\x1d';
const MARKING = `010478000012345421Ab3-xY9&kLm2?Qr7TzP0${GS}91UZF0${GS}92${'k'.repeat(43)}=`;

// What is printed, and what is read where that differs: a UPC code comes in its 13-digit form.
const SYMBOLS = [
  [{ format: 'ean-13', value: '4780000123454' }],
  [{ format: 'ean-8', value: '96385074' }],
  [
    { format: 'upc-a', value: '036000291452' },
    { format: 'ean-13', value: '0036000291452' },
  ],
  [
    { format: 'upc-e', value: '01234565' },
    { format: 'upc-e', value: '0012345000065' },
  ],
  [{ format: 'code-128', value: 'RF8N12ABC' }],
  [{ format: 'qr-code', value: 'Oʻchoq №1' }],
  [
    { format: 'data-matrix', value: GS + MARKING },
    { format: 'data-matrix', value: MARKING },
  ],
];

const webRoot = mkdtempSync(join(tmpdir(), 'store-warehouse-'));

beforeAll(() => buildApp({ entry: 'tests/browser/devicePage', folder: webRoot }));
afterAll(() => rmSync(webRoot, { recursive: true }));

const openProbe = async (camera, status) => {
  const server = await startServer({ webRoot });
  const browser = await openBrowser(server.url, { camera });
  await browser.page.waitForFunction(wanted => window.device?.status === wanted, status);
  return browser;
};

const readFrameOf = async (page, count) => {
  const found = await page.waitForFunction(
    length => window.device.codes.length === length && JSON.stringify(window.device.codes),
    count
  );
  return JSON.parse(await found.jsonValue());
};

test('each of the seven formats is read from the camera, a marking code with its separators', async () => {
  const { page, camera } = await openProbe('granted', 'ready');
  await page.evaluate('device.setActive(true)');

  for (const [printed, read = printed] of SYMBOLS) {
    camera.show(printed);
    expect(await readFrameOf(page, 1)).toEqual([read]);
    camera.show();
    await readFrameOf(page, 0);
  }
});

test('a box with four barcodes gives all four in one frame', async () => {
  const box = ['356938035643809', '356938035643817', '4780000999998', 'S1'];
  const { page, camera } = await openProbe('granted', 'ready');
  camera.show(...box);
  await page.evaluate('device.setActive(true)');

  expect((await readFrameOf(page, 4)).map(code => code.value).sort()).toEqual(box);
});

test('a barcode in the part of the frame that is not shown is not read', async () => {
  const { page, camera } = await openProbe('granted', 'ready');
  camera.showAside('4780000123454');
  await page.evaluate('device.setActive(true)');
  await page.waitForFunction(() => window.device.frames > 2);
  expect(await page.evaluate('device.codes')).toEqual([]);

  await page.evaluate(() => (document.querySelector('video').parentNode.style.height = '600px'));
  await readFrameOf(page, 1);
});

test('the decoder loads when the camera opens, and the camera is let go when it closes', async () => {
  const { page } = await openProbe('granted', 'ready');
  const hasDecoder = () =>
    page.evaluate(() =>
      performance.getEntriesByType('resource').some(file => file.name.endsWith('.wasm'))
    );
  expect(await hasDecoder()).toBe(false);

  await page.evaluate('device.setActive(true)');
  await page.waitForFunction(() => window.device.frames > 0);
  expect(await hasDecoder()).toBe(true);

  await page.evaluate('device.setActive(false)');
  await page.waitForFunction(() => !document.querySelector('video').srcObject.active);
  expect(await page.evaluate('device.errors')).toEqual([]);
});

test.each(['denied', 'absent'])('a camera that is %s says so, and is not opened', async status => {
  const { page } = await openProbe(status, status);

  expect(await page.evaluate('device.request()')).toBe(false);
  expect(await page.evaluate('device.status')).toBe(status);
});
