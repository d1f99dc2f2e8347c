// All that can be proved of the phone app with neither Gradle nor Xcode.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject, checkIosProject } from './checkNativeProjects.js';

const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const scratch = mkdtempSync(join(tmpdir(), 'store-warehouse-phone-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

const readManifest = folder => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
const run = (program, args) => {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
  if (status === 0) return stdout;
  console.error(`Failed: ${program} ${args.join(' ')}\n${error?.message ?? stdout + stderr}`);
  return process.exit(1);
};
const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

const nativeLibraries = Object.keys(readManifest('.').devDependencies).filter(
  name =>
    readdirSync(join('node_modules', name)).some(file => file.endsWith('.podspec')) &&
    name !== 'react-native'
);

const checkAutolinking = () => {
  const { project, dependencies } = JSON.parse(reactNative('config'));
  for (const platform of PLATFORMS) {
    assert(project[platform], `The ${platform} project was not found`);
    const unlinked = nativeLibraries.filter(name => !dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinked, [], `Not autolinked on ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`autolinking: ${nativeLibraries.length} native libraries on both platforms`);
};

const checkCodegen = platform => {
  const output = join(scratch, `codegen-${platform}`);
  reactNative('codegen', '--platform', platform, '--outputPath', output);
  const generated = readdirSync(output, { recursive: true }).join('\n');
  const specs = nativeLibraries
    .flatMap(name => readManifest(join('node_modules', name)).codegenConfig ?? [])
    .filter(config => !config.includesGeneratedCode)
    .map(config => config.name);
  const missing = specs.filter(name => !generated.includes(name));
  assert.deepEqual(missing, [], `No code was generated on ${platform} for: ${missing.join(', ')}`);
  console.log(`${platform}: codegen for ${specs.length} libraries`);
};

const checkBundle = platform => {
  const bundle = join(scratch, `${platform}.jsbundle`);
  const bytecode = join(scratch, `${platform}.hbc`);
  const release = ['--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  reactNative('bundle', '--platform', platform, ...release, '--bundle-output', bundle);
  run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  ]);
  console.log(
    `${platform}: release bundle, ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`
  );
  process.stdout.write(run(process.execPath, ['tests/phone/main.js', platform, bundle]));
};

checkAndroidProject();
checkIosProject();
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkBundle);
