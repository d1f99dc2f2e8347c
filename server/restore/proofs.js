import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

import { hideSecrets } from '../../domain/protocol.js';
import { fingerprintOf } from '../commands/commandLog.js';

// A proof is the server's signed word that it accepted a write: what, from whom, when, and with what
// outcome. So a write that has a proof, and is not in the log, was lost to a restore.

const SIGNATURE_LENGTH = 22;
const MONEY_DIGEST_LENGTH = 8;

/** A new company's secret for signing its proofs. */
export const newProofKey = () => randomBytes(32).toString('base64url');

/** A company's signature of a text. */
export const sign = ({ proofKey }, text) =>
  createHmac('sha256', proofKey).update(text).digest('base64url').slice(0, SIGNATURE_LENGTH);

/** The fingerprint of a write as a phone keeps it. */
export const keptFingerprintOf = (route, id, parsed) =>
  fingerprintOf(route, id, hideSecrets(parsed));

const unlessEmpty = value => (Object.keys(value).length > 0 ? value : undefined);

/** What a re-sent write must do again: move the same `money`, and meet the same `reasons` for review. */
export const outcomeOf = ({ effects }) => {
  const moved = unlessEmpty([...effects.money].sort());
  return {
    money: moved && hash('sha256', moved.join(), 'base64url').slice(0, MONEY_DIGEST_LENGTH),
    reasons: unlessEmpty([...effects.reasons].sort()),
  };
};

/** How a proof vouches for an answer. */
export const digestOf = answer => hash('sha256', JSON.stringify(answer), 'base64url');

/** What the log must keep of a write, besides its own columns, to give its proof. Defaults are left out. */
export const firstRunOf = (context, route, { keptFingerprint, record }) => {
  const { id, actor, sender, statedAt, now, effects } = context;
  return {
    route: route.name,
    id,
    role: actor.role,
    makerId: actor.id === sender.id ? undefined : actor.id,
    at: statedAt === now ? undefined : statedAt,
    numbers: unlessEmpty(effects.numbers),
    refund: effects.refund || undefined,
    keptFingerprint,
    answer: route.againWith && digestOf(record),
    ...outcomeOf(context),
  };
};

/** The proof of a row of the log, or undefined if it has none. */
export const proofOf = (company, { seq, by, loggedAt, status, fingerprint, firstRun }) => {
  if (!firstRun) return undefined;
  const run = JSON.parse(firstRun);
  const claims = Buffer.from(JSON.stringify([seq, by, loggedAt, status, run])).toString(
    'base64url'
  );
  return `${claims}.${sign(company, `${claims} ${run.keptFingerprint ?? fingerprint}`)}`;
};

/** What a proof says, which counts only if it `isSigned`. Null if it is no proof at all. */
export const readProof = proof => {
  try {
    const claims = Buffer.from(proof.split('.')[0], 'base64url').toString();
    const [seq, by, now, status, run] = JSON.parse(claims);
    return { seq, by, now, status, run: { ...run } };
  } catch {
    return null;
  }
};

/** Whether this company gave this proof for a write with this fingerprint. */
export const isSigned = (company, proof, keptFingerprint) => {
  const [claims] = proof.split('.');
  const expected = `${claims}.${sign(company, `${claims} ${keptFingerprint}`)}`;
  return timingSafeEqual(Buffer.from(digestOf(proof)), Buffer.from(digestOf(expected)));
};
