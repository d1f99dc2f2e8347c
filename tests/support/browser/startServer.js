import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { buildFolder } from './buildApp.js';
import { onClose, scratchFolder } from './cleanUp.js';

const BIN = 'server/cli/main.js';

// The developer's own settings could point the server at a real shop.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !name.startsWith('STORE_WAREHOUSE_'))
);

const serve = args =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, [BIN, ...args], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let output = '';
    child.stdout.setEncoding('utf8').on('data', text => {
      output += text;
      const url = /^Listening on (\S+)\n/m.exec(output)?.[1];
      if (url) resolve({ child, url, output });
    });
    child.on('exit', code => reject(new Error(`The server ended with code ${code}: ${output}`)));
  });

/**
 * Runs the real `store-warehouse serve` (or `demo`) as a child process, on a free port and a
 * scratch folder. `output` is what it printed as it started.
 */
export const startServer = async ({
  command = 'serve',
  webRoot = buildFolder(),
  flags = [],
} = {}) => {
  const dataDir = scratchFolder();
  const args = [command, '--data', dataDir, '--web-root', webRoot, ...flags];
  let running = await serve([...args, '--port', '0']);
  const { url, output } = running;

  const kill = async () => {
    if (running.child.kill('SIGKILL')) await once(running.child, 'exit');
  };
  onClose(kill);

  return {
    url,
    output,
    dataDir,
    /** Ends the server as `kill -9` does. */
    kill,
    /** Starts it again, on the same port and data, and gives what it printed. */
    restart: async (newFlags = []) => {
      await kill();
      running = await serve([...args, ...newFlags, '--port', new URL(url).port]);
      return running.output;
    },
    /** Runs `store-warehouse check`, and rejects if a balance differs from its ledger. */
    check: () => promisify(execFile)(process.execPath, [BIN, 'check', '--data', dataDir], { env }),
  };
};
