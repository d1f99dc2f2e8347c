import { undoing } from './voids.js';

/** The deed that an entry of Review is about. */
export const deedOfReview = (world, review) =>
  world.deeds.find(({ clientId }) => clientId === review.body?.clientId);

/** For each line whose serial was gone, the unit that really left. */
const realSerials = ({ random }, { sale }, review) =>
  review.details
    .filter(({ code }) => code === 'serial_unavailable')
    .map(({ details: { line } }) => ({
      line,
      code: random.pick([sale.basket[line].codes[0], sale.mixedUpWith].filter(Boolean)),
    }));

const decisionOn = (scene, review, deed) => {
  if (deed?.sale?.isVoided && review.state === 'flagged') return null;
  if (deed?.sale?.isMistake) {
    const { onDone, ...hands } = undoing(scene.world, deed);
    return { body: { action: 'reject' }, ...hands, onDone: ({ record }) => onDone(record) };
  }
  if (deed?.kind === 'garbleExpense') return { body: { action: 'reject' } };
  const serials = deed?.sale ? realSerials(scene, deed, review) : [];
  const correction = { serials, rate: deed?.realRate };
  return { body: { action: 'confirm', allowOverdraft: true, correction } };
};

/** The owner asks what really happened, and confirms just that. */
export const decideReview = async scene => {
  const { world, random, read } = scene;
  const review = read && random.pick((await read('GET /reviews', { limit: 100 })).items);
  if (!review) return null;
  const deed = deedOfReview(world, review);
  // Its maker is still at it, and cannot yet say how it went.
  const decision = (!deed || deed.outcome) && decisionOn(scene, review, deed);
  if (!decision) return null;
  const { body, ...hands } = decision;
  const what = `${review.state} ${review.kind} ${deed?.clientId ?? ''} (${review.reasons})`;
  return {
    says: `${body.action}s the ${what}`,
    write: ['POST', `/reviews/${review.id}/resolve`, { note: 'Asked', ...body }],
    review,
    ...hands,
  };
};
