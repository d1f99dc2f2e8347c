import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { auditLayout } from './auditLayout.js';
import { onClose } from './cleanUp.js';
import { createFakeCamera } from './fakeCamera.js';
import { launchChromium, launchProfile } from './launchChromium.js';

export const LARGE_PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };

const ACTION_TIMEOUT_MS = 20_000;
const SETTLE_MS = 400;
// Chromium logs each failed request as an error, though the app handles it.
const FAILED_REQUEST = /^Failed to load resource/;

const cameraFlags = (access, file) => {
  if (access === 'absent') return ['--use-fake-device-for-media-stream=device-count=0'];
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
};

const failOnProblems = (context, urls) => {
  const origins = urls.map(url => new URL(url).origin);
  const problems = [];
  context.on('weberror', event => problems.push(`Page error: ${event.error().stack}`));
  context.on('console', message => {
    if (message.type() !== 'error' || FAILED_REQUEST.test(message.text())) return;
    problems.push(`Console error: ${message.text()}`);
  });
  context.on('request', request => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && !origins.includes(origin)) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
  onClose(() => {
    if (problems.length > 0) throw new Error([...new Set(problems)].join('\n'));
  });
};

const openContext = async (home, args, options) => {
  const opened = await (home ? launchProfile(home, args, options) : launchChromium(args));
  onClose(() => opened.close());
  return home ? opened : opened.newContext(options);
};

/**
 * Opens the app in a Chromium of its own, as on a new phone.
 * `camera` is 'granted', 'denied' or 'absent'. With a `home`, what it stores outlives it.
 * It may call the servers of `url` and `otherUrls` alone.
 */
export const openBrowser = async (
  url,
  { size = LARGE_PHONE, language = 'en', camera = 'granted', home, otherUrls = [] } = {}
) => {
  const fakeCamera = createFakeCamera();
  const flags = cameraFlags(camera, fakeCamera.file);
  const context = await openContext(home, flags, { viewport: size, locale: language });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Granting some permissions denies all the others.
  await context.grantPermissions([
    'clipboard-read',
    'clipboard-write',
    ...(camera === 'granted' ? ['camera'] : []),
  ]);
  failOnProblems(context, [url, ...otherUrls]);
  const page = await context.newPage();
  await page.goto(url);

  return {
    page,
    context,
    language,
    camera: fakeCamera,
    clipboard: () => page.evaluate('navigator.clipboard.readText()'),
    /** Resolves once the browser holds the whole app, so that a reload needs no server. */
    whenInstalled: () => page.waitForFunction(() => navigator.serviceWorker.controller),
    audit: async options => {
      await page.waitForTimeout(SETTLE_MS);
      return auditLayout(page, options);
    },
    /** Saves NAME.png in `SCREENSHOT_DIR`, or else in the system's temporary folder. */
    screenshot: async name => {
      const folder = process.env.SCREENSHOT_DIR ?? join(tmpdir(), 'store-warehouse-screenshots');
      mkdirSync(folder, { recursive: true });
      const path = join(folder, `${name}.png`);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path });
      return path;
    },
  };
};
