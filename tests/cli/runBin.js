import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const BIN = resolve(__dirname, '../../server/cli/main.js');
const folders = [];
const running = new Set();

jest.setTimeout(120_000);

afterAll(async () => {
  await Promise.all([...running].map(run => run.stop('SIGKILL')));
  folders.forEach(folder => rmSync(folder, { recursive: true, force: true }));
});

/** An empty folder that is removed when the file's tests end. */
export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'store-warehouse-'));
  folders.push(folder);
  return folder;
};

// The developer's own settings and home folder stay out of reach.
const cleanEnvironment = () => ({
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !name.startsWith('STORE_WAREHOUSE_'))
  ),
  HOME: scratchFolder(),
  npm_config_update_notifier: 'false',
});

const launch = (args, { input = '', env, cwd, command = [process.execPath, BIN] } = {}) => {
  const [program, ...leading] = command;
  const child = spawn(program, [...leading, ...args], {
    cwd,
    env: { ...cleanEnvironment(), ...env },
  });
  const run = { child, stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (run.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (run.stderr += text));
  child.stdin.on('error', () => {}).end(input);
  run.ended = new Promise(done => {
    child.on('close', (code, signal) => {
      running.delete(run);
      done({ code, signal, stdout: run.stdout, stderr: run.stderr });
    });
  });
  run.stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return run.ended;
  };
  running.add(run);
  return run;
};

/** Runs the real `store-warehouse` to its end: `{ code, stdout, stderr }`. */
export const runBin = (args, options) => launch(args, options).ended;

/** Starts `serve` or `demo` on a free port: `{ url, stdout, stderr, stop(signal) }`. */
export const startBin = (args, options) =>
  new Promise((started, failed) => {
    const run = launch([...args, '--port', '0'], options);
    run.child.stdout.on('data', () => {
      run.url = /^Listening on (\S+)\n/m.exec(run.stdout)?.[1];
      if (run.url) started(run);
    });
    run.ended.then(({ stderr }) => failed(new Error(`The server ended early: ${stderr}`)));
  });

/** A `command` for which no file can grow past a size, as on a disk that has filled up. */
export const withFileSizeLimit = kilobytes => [
  'sh',
  '-c',
  `ulimit -f ${kilobytes * 2} && exec "$0" "$@"`,
  process.execPath,
  BIN,
];
