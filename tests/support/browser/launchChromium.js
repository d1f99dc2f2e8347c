import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    PROGRAM_NAMES.map(name => join(folder, name))
  );
  const program = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!program) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH.');
  return program;
};

const launchOptions = args => ({
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-background-networking', ...args],
});

/** Starts the system's Chromium, headless. */
export const launchChromium = (args = []) => chromium.launch(launchOptions(args));

/** Starts it on a profile that is kept in `home`, and gives that profile's context. */
export const launchProfile = (home, args, options) =>
  chromium.launchPersistentContext(join(home, 'profile'), {
    ...launchOptions(args),
    ...options,
    env: { ...process.env, HOME: home },
  });
