// A deed with a `mistake` enters more than hands moved. The owner reverses that entry and, if
// something did happen, enters the `right` one in its place.
import { counting, receiveGoods } from './goods.js';
import { spend, takePayment } from './money.js';

const TOO_MANY_ZEROS = 10;

const unmoved = moves => moves.map(([place]) => [place, 0]);

/** Nobody paid. Until that is mended, the owner settles no sale with this buyer. */
export const enterPaymentTwice = scene => {
  const { says, command, moves, payment } = takePayment(scene) ?? {};
  if (!payment) return null;
  const { tab } = payment;
  return {
    says: `by mistake ${says}`,
    command,
    moves: unmoved(moves),
    holds: [tab],
    mistake: { path: '/payments', tab },
    onDone: () => (tab.doubts += 1),
  };
};

export const mistypeCashOp = scene => {
  const { says, command, moves } = spend(scene) ?? {};
  if (!command) return null;
  const { kind, body } = command;
  const didHappen = scene.random.chance(0.6);
  const right = replaces => ({
    command: { kind, body: { ...body, replaces, allowOverdraft: true } },
  });
  return {
    says: `${says}, ${didHappen ? 'with a zero too many' : 'by mistake'}`,
    command: { kind, body: { ...body, amount: body.amount * (didHappen ? TOO_MANY_ZEROS : 1) } },
    moves: didHappen ? moves : unmoved(moves),
    mistake: { path: '/cash-ops', right: didHappen && right },
  };
};

export const mistypeReceipt = scene => {
  const deed = receiveGoods(scene);
  if (!deed) return null;
  const [method, path, body] = deed.write;
  const [[shelf]] = deed.moves;
  const [line] = body.lines;
  const didCome = !line.serials && scene.random.chance(0.6);
  const receiptOf = (qty, fields) => {
    const lines = [{ ...line, qty, salePrice: shelf.product.salePrice }];
    return { write: [method, path, { ...body, lines, ...fields }], holds: deed.holds };
  };
  const id = scene.newId();
  const right = replaces => receiptOf(line.qty, { replaces });
  return {
    says: `${deed.says}, ${didCome ? 'with a zero too many' : 'by mistake'}`,
    ...receiptOf(line.qty * (didCome ? TOO_MANY_ZEROS : 1), { id }),
    moves: didCome ? deed.moves : unmoved(deed.moves),
    mistake: { path, id, shelf, right: didCome && right },
  };
};

const previewOf = ({ read }, path, id) =>
  read?.(`GET ${path}/:id/reverse-preview`, {}, id).catch(() => null);

/** Goods that were never entered have been sold as the mistaken ones, so a count must settle it. */
const countFirst = (scene, shelf) => {
  const { product, branch, amount: qty } = shelf;
  const body = { productId: product.id, warehouseId: branch.id, qty, reason: 'Count' };
  return {
    says: `counts ${qty} ${shelf.name}, to reverse its receipt`,
    write: ['POST', '/stock-adjustments', body],
    ...counting(scene, shelf),
  };
};

const nextStepOf = async (scene, { mistake, clientId, moves }) => {
  const { path, id = clientId, right, tab, shelf, isReversed } = mistake;
  const preview = !isReversed && (await previewOf(scene, path, id));
  if (!isReversed && !preview) return null;
  if (right && (isReversed || preview.refusal)) {
    return {
      says: `enters the right one for ${clientId}`,
      ...right(id),
      moves: unmoved(moves),
      onDone: () => Object.assign(mistake, { right: null }),
    };
  }
  if (preview.refusal) return countFirst(scene, shelf);
  return {
    says: `reverses ${clientId}`,
    write: ['POST', `${path}/${id}/reverse`, { reason: 'Mistyped' }],
    moves: unmoved(moves),
    onDone: () => {
      mistake.isReversed = true;
      if (tab) tab.doubts -= 1;
    },
  };
};

export const mendMistake = async scene => {
  const open = scene.world.deeds.filter(
    ({ mistake, outcome }) =>
      outcome === 'done' && mistake && (!mistake.isReversed || mistake.right)
  );
  for (const deed of scene.random.shuffled(open)) {
    const step = await nextStepOf(scene, deed);
    if (step) return step;
  }
  return null;
};

/** A payment was real, and the payer gets it back. */
export const givePaymentBack = async scene => {
  const paid = scene.world.done('takePayment').filter(({ payment }) => payment.handedBack === 0);
  const { payment, clientId } = scene.random.pick(paid) ?? {};
  if (!payment || !(await previewOf(scene, '/payments', clientId))) return null;
  const { tab, account, amount, worth } = payment;
  const body = { reason: 'Asked back', nothingChangedHands: false };
  return {
    says: `gives ${clientId} back`,
    write: ['POST', `/payments/${clientId}/reverse`, body],
    moves: [
      [account, -amount],
      [tab, worth],
    ],
    onDone: () => Object.assign(payment, { handedBack: amount }),
  };
};
