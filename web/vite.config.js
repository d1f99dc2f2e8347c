import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath, transformWithOxc } from 'vite';

import { serviceWorkerPlugin } from './serviceWorkerPlugin.js';

const fromRoot = path => normalizePath(fileURLToPath(new URL(`../${path}`, import.meta.url)));

const isOurs = id => ['src/', 'web/'].some(folder => id?.startsWith(fromRoot(folder)));

const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && isOurs(id)
      ? transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } })
      : null,
};

// Our imports name their extension, so `resolve.extensions` never gets to choose the twin.
const deviceTwins = {
  name: 'device-twins',
  enforce: 'pre',
  async resolveId(source, importer) {
    if (!source.startsWith('.') || !isOurs(importer)) return null;
    const resolved = await this.resolve(source, importer);
    if (!resolved?.id.startsWith(fromRoot('src/device/'))) return resolved;
    const twin = resolved.id.replace(/\.js$/, '.web.js');
    return existsSync(twin) ? twin : resolved;
  },
};

// Libraries' `use client` lines, and the stack navigator's probe for an export that is gone.
const isHarmless = ({ code, message }) =>
  code === 'MODULE_LEVEL_DIRECTIVE' || message.includes('`InteractionManager`');

export default defineConfig(({ mode }) => ({
  root: fromRoot('web'),
  plugins: [jsxInJs, deviceTwins, serviceWorkerPlugin],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.js', '.web.mjs', '.js', '.mjs', '.json'],
  },
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  build: {
    outDir: fromRoot('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      onwarn: (warning, warn) => isHarmless(warning) || warn(warning),
    },
  },
}));
