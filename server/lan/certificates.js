import 'reflect-metadata';

import { createPrivateKey, KeyObject, randomBytes } from 'node:crypto';
import { isIP } from 'node:net';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';

import { PRIVATE_RANGES } from './addresses.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DAY_MS = 24 * 60 * 60 * 1000;
// Half a year each way bears a wrong clock, and stays within the 398 days that browsers take.
const VALID_AROUND_MS = 190 * DAY_MS;

// A kind of name with no entry here would be free, so mail and URIs get a domain that cannot exist.
const PERMITTED_NAMES = [
  ...PRIVATE_RANGES.map(iPAddress => ({ iPAddress })),
  { dNSName: 'localhost' },
  { rfc822Name: '.invalid' },
  { uniformResourceIdentifier: '.invalid' },
];

const nameConstraints = () => {
  const permittedSubtrees = new asn.GeneralSubtrees(
    PERMITTED_NAMES.map(name => new asn.GeneralSubtree({ base: new asn.GeneralName(name) }))
  );
  const value = AsnConvert.serialize(new asn.NameConstraints({ permittedSubtrees }));
  return new x509.Extension(asn.id_ce_nameConstraints, true, value);
};

const forServersOnly = () => new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

const newKeys = () => crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

const certificatePem = certificate => `${certificate.toString('pem')}\n`;

const keyPem = ({ privateKey }) =>
  KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' });

const certifyAuthority = async (subject, issuer, levelsBelow) =>
  certificatePem(
    await x509.X509CertificateGenerator.create({
      subject: subject.name,
      issuer: issuer.name,
      // Every phone would have to install its successor, so it outlasts them and any wrong clock.
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2080-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: subject.publicKey,
      signingKey: issuer.privateKey,
      extensions: [
        new x509.BasicConstraintsExtension(true, levelsBelow, true),
        new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
        forServersOnly(),
        nameConstraints(),
        await x509.SubjectKeyIdentifierExtension.create(subject.publicKey),
        await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
      ],
    })
  );

/**
 * A new authority, which can vouch only for servers at private addresses: the `cert` that phones
 * install, and the `signer` under it with its `key`, in PEM. Java ignores the constraints of an
 * installed certificate, so that one's key is never kept, and all must pass through the signer's.
 */
export const createAuthority = async () => {
  // The tag tells two shops' authorities apart on one phone.
  const name = `O=Store Warehouse, CN=Store Warehouse ${randomBytes(3).toString('hex').toUpperCase()}`;
  const root = { name, ...(await newKeys()) };
  const signer = { name: `${name} signer`, ...(await newKeys()) };
  return {
    cert: await certifyAuthority(root, root, 1),
    signer: await certifyAuthority(signer, root, 0),
    key: keyPem(signer),
  };
};

/** A server's `{ cert, key }` in PEM, for some IP addresses and host names. */
export const signCertificate = async (authority, names, now) => {
  const issuer = new x509.X509Certificate(authority.signer);
  const issuerKey = createPrivateKey(authority.key).export({ type: 'pkcs8', format: 'der' });
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=Store Warehouse server',
    issuer: issuer.subjectName,
    notBefore: new Date(now - VALID_AROUND_MS),
    notAfter: new Date(now + VALID_AROUND_MS),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: await crypto.subtle.importKey('pkcs8', issuerKey, ALGORITHM, false, ['sign']),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      forServersOnly(),
      new x509.SubjectAlternativeNameExtension(
        names.map(value => ({ type: isIP(value) ? 'ip' : 'dns', value }))
      ),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return { cert: certificatePem(certificate) + authority.signer, key: keyPem(keys) };
};
