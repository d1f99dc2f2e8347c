import assert from 'node:assert';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { RuleError } from '../../domain/errors.js';
import { createAuthority } from './certificates.js';

const FILES = { cert: 'ca.pem', signer: 'signer.pem', key: 'signer-key.pem' };

// The folder appears whole or not at all.
const saveAuthority = (folder, authority) => {
  const partial = `${folder}.partial`;
  mkdirSync(partial, { recursive: true });
  for (const [part, name] of Object.entries(FILES)) {
    writeFileSync(join(partial, name), authority[part], { mode: 0o600, flush: true });
  }
  renameSync(partial, folder);
};

/** A data folder's authority, with its `fingerprint`. It is made on first use. */
export const openAuthority = async dataDir => {
  const folder = join(dataDir, 'lan');
  if (!existsSync(folder)) saveAuthority(folder, await createAuthority());
  try {
    const read = part => readFileSync(join(folder, FILES[part]), 'utf8');
    const [cert, signer, key] = ['cert', 'signer', 'key'].map(read);
    const [root, signing] = [cert, signer].map(pem => new X509Certificate(pem));
    assert(signing.verify(root.publicKey) && signing.checkPrivateKey(createPrivateKey(key)));
    return { cert, signer, key, fingerprint: root.fingerprint256 };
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
