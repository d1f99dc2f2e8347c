import { counting } from './goods.js';
import { settleReturn } from './returns.js';
import { undoing } from './voids.js';

/** The deed that an entry of Review is about, if it is about one. */
export const deedOfReview = (world, review) =>
  world.deeds.find(({ clientId }) => clientId === review.body.clientId);

const rejectMistake = ({ world }, deed) => {
  const { onDone, ...hands } = undoing(world, deed);
  return { body: { action: 'reject' }, ...hands, onDone: ({ record }) => onDone(record) };
};

/** Names the units that really left, and now and then counts a shelf that was short. */
const confirmSale = (scene, { sale, realRate }, { state, reasons, details }) => {
  const { random } = scene;
  const serials = details
    .filter(({ code }) => code === 'serial_unavailable')
    .map(({ details: { line } }) => ({
      line,
      code: random.pick([sale.basket[line].codes[0], sale.mixedUpWith].filter(Boolean)),
    }));
  const correction = { serials, rate: realRate };
  const [{ shelf, codes }] = sale.basket;
  const isShort = state === 'flagged' && reasons.includes('insufficient_stock');
  if (!isShort || codes || random.chance(0.7)) return { body: { action: 'confirm', correction } };
  const counts = [{ productId: shelf.product.id, qty: shelf.amount }];
  const body = { action: 'confirm', correction: { ...correction, counts } };
  return { body, ...counting(scene, shelf) };
};

/** Hands back what the app says was paid too much, or now and then the whole payment. Once. */
const decidePayment = ({ world, random }, { payment }) => {
  const { tab, account, amount, worth } = payment;
  const isSupplier = tab.of === 'supplier';
  const from =
    account.amount < amount && account.currency === 'UZS' ? world.named('safe') : account;
  const action = !isSupplier && random.chance(0.2) ? 'reject' : 'confirm';
  return {
    body: { action, correction: { accountId: from.id } },
    onDone: ({ resolution }) => {
      const due = Math.max(0, (resolution.handedBack?.amount ?? 0) - payment.handedBack);
      payment.handedBack += due;
      world.move([
        [from, isSupplier ? due : -due],
        [tab, (due * worth) / amount],
      ]);
      // Dollars cannot be handed back more finely than a cent.
      if (account.currency === 'USD') tab.leeway += worth / amount;
    },
  };
};

const decisionOn = (scene, review, deed) => {
  const isFlagged = review.state === 'flagged';
  // Its void is on its way back after a restore.
  if (deed?.sale?.isVoided && isFlagged) return null;
  // Reversing it ends its review.
  if (deed?.mistake && isFlagged) return null;
  if (review.kind === 'return' && isFlagged) return settleReturn(scene, deed);
  if (deed?.sale?.isMistake) return rejectMistake(scene, deed);
  if (deed?.sale) return confirmSale(scene, deed, review);
  if (deed?.payment && isFlagged) return decidePayment(scene, deed);
  return { body: { action: deed?.kind === 'garbleExpense' ? 'reject' : 'confirm' } };
};

/** The owner asks what really happened, and confirms just that. */
export const decideReview = async scene => {
  const { world, random, read, host } = scene;
  const review = read && random.pick((await read('GET /reviews', { limit: 100 })).items);
  // A decision that a restore lost is on its way back from the owner's phone.
  const isDecided = world.done('decideReview').some(each => each.review.id === review?.id);
  if (!review || (isDecided && host.restoring.isUnfinished)) return null;
  const deed = deedOfReview(world, review);
  // Its maker may still be at it, and cannot yet say how it went.
  const decision = (!deed || deed.outcome) && decisionOn(scene, review, deed);
  if (!decision) return null;
  const { body, ...hands } = decision;
  const what = `${review.state} ${review.kind} ${deed?.clientId ?? ''} (${review.reasons})`;
  const path = `/reviews/${review.id}/resolve`;
  return {
    says: `${body.action}s the ${what}`,
    write: ['POST', path, { note: 'Asked', allowOverdraft: true, ...body }],
    review,
    ...hands,
  };
};
