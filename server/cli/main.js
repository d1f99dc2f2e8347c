#!/usr/bin/env node
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { explainFailure } from './explainFailure.js';
import { buildProgram } from './program.js';

// Every file and folder made from here on is for its owner alone.
process.umask(0o077);

// A closed pipe or a full disk under the output must not stop the work half way.
process.stdout.on('error', () => {});
process.stderr.on('error', () => {});

const program = buildProgram({
  version: createRequire(import.meta.url)('../../package.json').version,
  webRoot: fileURLToPath(new URL('../../dist', import.meta.url)),
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${explainFailure(error)}`);
  process.exitCode = 1;
}
