import { X509Certificate } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';

import { RuleError } from '../../domain/errors.js';
import { createAuthority } from './certificates.js';

const FILES = { cert: 'ca.pem', key: 'ca-key.pem' };

// The folder appears whole or not at all.
const saveAuthority = (folder, authority) => {
  const partial = `${folder}.partial`;
  mkdirSync(partial, { recursive: true });
  for (const [part, name] of Object.entries(FILES)) {
    writeFileSync(join(partial, name), authority[part], { mode: 0o600, flush: true });
  }
  renameSync(partial, folder);
};

/** The `{ cert, key, fingerprint }` of a data folder's authority, which is made on first use. */
export const openAuthority = async dataDir => {
  const folder = join(dataDir, 'lan');
  if (!existsSync(folder)) saveAuthority(folder, await createAuthority());
  try {
    const read = part => readFileSync(join(folder, FILES[part]));
    const authority = { cert: read('cert'), key: read('key') };
    createSecureContext(authority);
    const certificate = new X509Certificate(authority.cert);
    return { ...authority, cert: String(certificate), fingerprint: certificate.fingerprint256 };
  } catch (error) {
    if (error.code === 'EACCES') throw error;
    // A new one made unasked would lock out every phone.
    throw new RuleError(
      'invalid',
      `The certificate authority in ${folder} is damaged. Put a copy of that folder back, ` +
        'or delete it and install the new certificate on every phone.'
    );
  }
};
