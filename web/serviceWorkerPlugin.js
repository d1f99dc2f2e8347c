import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** A Vite plugin that writes the service worker, with the list of this build's files in it. */
export const serviceWorkerPlugin = {
  name: 'service-worker',
  enforce: 'post',
  generateBundle(_options, bundle) {
    const { 'index.html': page, ...assets } = bundle;
    const files = Object.keys(assets).map(name => `/${name}`);
    // Each asset's name holds a hash of its content.
    const id = createHash('sha256').update(page.source).update(files.join()).digest('hex');
    const code = readFileSync(new URL('serviceWorker.js', import.meta.url), 'utf8');
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const BUILD = ${JSON.stringify({ id, files })};\n${code}`,
    });
  },
};
