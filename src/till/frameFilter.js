import { readScan } from '../../domain/codes.js';

/** A code that has been out of view for this long is a new scan when it comes back. */
const HOLD_MS = 1200;

/** A box's other labels often come into focus first, so an unknown code waits for a known one. */
const UNKNOWN_WAIT_MS = 400;

/** Only time that the camera watched counts: a pause or a stall says nothing of what is in view. */
const LONGEST_FRAME_MS = 300;

const targetOf = ({ scan, found }) => {
  if (!found) return `unknown:${scan.text}`;
  if (found.qty) return `label:${scan.barcode}`;
  return found.serial ? `serial:${found.serial.id}` : `product:${found.product.id}`;
};

/**
 * Turns the camera's stream of frames into scans. The returned function takes one frame's
 * `{ value, format }` codes and gives the `{ scan, found }` that are new. All the labels of one box
 * are one scan: both IMEIs, the product's barcode beside them, and codes that the shop does not know.
 */
export const createFrameFilter = findCode => {
  const inView = new Map();
  let knownSeenAt = -Infinity;
  let lastFrameAt = -Infinity;
  let now = 0;

  const see = target => {
    const sighting = inView.get(target) ?? { since: now, isReported: false };
    sighting.lastAt = now;
    inView.set(target, sighting);
    return sighting;
  };

  return (codes, at) => {
    now += Math.min(Math.abs(at - lastFrameAt), LONGEST_FRAME_MS);
    lastFrameAt = at;
    for (const [target, { lastAt }] of inView) if (now - lastAt > HOLD_MS) inView.delete(target);
    const reads = codes
      .map(({ value, format }) => readScan(value, format))
      .filter(scan => !scan.misread && scan.text)
      .map(scan => ({ scan, found: findCode(scan) }));

    for (const { found } of reads) {
      if (found) knownSeenAt = now;
      if (found?.serial) see(`product:${found.product.id}`).isReported = true;
    }

    return reads.filter(read => {
      const sighting = see(targetOf(read));
      const mayBeOfAKnownBox =
        now - knownSeenAt <= HOLD_MS || now - sighting.since < UNKNOWN_WAIT_MS;
      if (sighting.isReported || (!read.found && mayBeOfAKnownBox)) return false;
      sighting.isReported = true;
      return true;
    });
  };
};
