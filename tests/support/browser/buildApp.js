import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

/** The folder of the browser build under test: `WEB_BUILD_DIR`, or else the package's own. */
export const buildFolder = () => resolve(process.env.WEB_BUILD_DIR ?? 'dist');

/** Builds the browser app as it ships. Like all of this harness, it runs from the project's root. */
export const buildApp = async ({ folder = buildFolder(), entry = 'web' } = {}) => {
  await promisify(execFile)('npm', ['run', 'build:web', '--', entry, '--outDir', folder], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
  return folder;
};
