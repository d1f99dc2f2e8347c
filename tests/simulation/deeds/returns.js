import { approvalStateAt } from '../../../domain/approvals.js';
import { askedOfOwner, planExchange } from '../../../src/till/exchange.js';
import { planReturn } from '../../../src/till/returnPlan.js';
import { PIN } from '../openShop.js';
import { anyBasket, saleOf } from './selling.js';

const qtyKept = ({ basket, returned = [] }, line) => basket[line].qty - (returned[line] ?? 0);

/** Some of one line of a sale that the phone has, which its buyer brings to a branch. */
const pickReturn = ({ world, random, shop, branch = random.pick(world.all('branch')) }) => {
  const lines = ['sell', 'exchangeGoods']
    .flatMap(world.done)
    .concat(world.all('pastSale'))
    .filter(({ sale }) => !sale.isVoided && !sale.isKept && shop.get('sale', sale.id))
    .flatMap(deed => deed.sale.basket.map((_, line) => ({ deed, line })));
  const { deed, line } =
    random.pick(lines.filter(each => qtyKept(each.deed.sale, each.line) > 0)) ?? {};
  if (!deed) return null;
  const kept = qtyKept(deed.sale, line);
  const [[paidInto]] = deed.sale.money;
  const account = world.named(`${paidInto.name.split(' ')[0]} ${branch.name}`);
  const qty = random.pick([kept, Math.min(1, kept)]);
  return { deed, line, qty, restock: random.chance(0.8), branch, account };
};

const requestFor = ({ line, qty, restock, branch, account }) => ({
  lines: [{ line, qty, restock }],
  reason: 'Brought back',
  warehouseId: branch.id,
  accountId: account.id,
});

const tillOf = ({ shop, employee }) => ({ shop, employee, now: shop.now() });

/**
 * What hands do for a `back` when the phone says that `amount` is paid out and `towards` pays for new
 * goods. The rest of the goods' price comes off the buyer's tab, so with no tab there must be none.
 */
const handsFor = ({ world, fail }, back, { id, amount, towards = 0 }) => {
  const { deed, line, qty, restock, branch, account } = back;
  const { sale } = deed;
  const { lines, rate, currency } = deed.command.body;
  const inSom = (sum, unit) => (unit === 'USD' ? (sum * rate) / 100 : sum);
  const rest = inSom(qty * lines[line].price, currency) - inSom(amount + towards, account.currency);
  if (!sale.tab && Math.abs(rest) > (account.currency === 'USD' ? inSom(1, 'USD') : 0)) {
    fail('return', `the refund for ${deed.clientId} is out by ${rest}`);
  }
  const { shelf, codes } = sale.basket[line];
  return {
    says: `takes back ${codes ?? qty} of ${deed.clientId} at ${branch.name}, ${restock ? 'to stock' : 'faulty'}, for ${amount}`,
    moves: [
      ...world.goodsMoves(world.shelf(shelf.product, branch), { qty, codes }, Number(restock)),
      [account, -amount],
      ...(sale.tab ? [[sale.tab, -rest]] : []),
    ],
    holds: [sale],
    undoes: deed,
    goodsBack: { id, tab: sale.tab },
    onDone: () => {
      sale.returned ??= [];
      sale.returned[line] = (sale.returned[line] ?? 0) + qty;
    },
  };
};

const returning = (scene, back, body) => {
  const id = scene.newId();
  const sale = scene.shop.get('sale', body.saleId);
  return {
    command: { kind: 'return', sale, body: { ...body, id } },
    ...handsFor(scene, back, { ...body, id }),
  };
};

const bodyFor = (scene, back) =>
  planReturn(scene.shop.get('sale', back.deed.sale.id), requestFor(back), tillOf(scene)).body;

/** New goods in the currency of the refund. The difference is paid exactly, either way. */
const exchanging = (scene, back) => {
  const { shop, newId } = scene;
  const atBranch = { ...scene, branch: back.branch };
  const bought = saleOf(atBranch, anyBasket(atBranch), { way: 'exactly' });
  if (bought?.command.body.currency !== back.account.currency) return null;

  const { body } = bought.command;
  const [[drawer, total]] = bought.sale.money;
  const sale = shop.get('sale', back.deed.sale.id);
  const cart = { ...body, exchange: { ...requestFor(back), id: newId(), sale } };
  const ways = [{ account: shop.get('account', back.account.id), currency: body.currency }];
  const { request } = planExchange(cart, { total, currency: body.currency }, ways, tillOf(scene));
  if (!request) return null;

  const hands = handsFor(scene, back, request);
  const takings = [drawer, total - request.towards];
  return {
    ...bought,
    ...hands,
    says: `${hands.says}, and ${bought.says}`,
    command: { kind: 'sale', sale, body: { ...body, exchange: request } },
    moves: [...hands.moves, ...bought.moves.filter(([place]) => place !== drawer), takings],
  };
};

export const takeReturn = scene => {
  const back = pickReturn(scene);
  const body = back && bodyFor(scene, back);
  return body && returning(scene, back, body);
};

export const exchangeGoods = scene => {
  const back = pickReturn(scene);
  return back && exchanging(scene, back);
};

/** A cashier asks the owner about a return or an exchange, while the buyer waits. */
export const askAboutReturn = scene => {
  const back = pickReturn(scene);
  const planned = back && bodyFor(scene, back);
  if (!planned) return null;
  const body = scene.random.chance(0.6)
    ? planned
    : askedOfOwner({ ...planned, sale: back.deed.sale });
  const asked = { back, body, by: scene.employee.id };
  return {
    says: `asks about a return of ${back.deed.clientId}`,
    write: ['POST', '/approvals', { command: 'return', body }],
    asked,
    next: scene.random.chance(0.8) ? enterPin : finishReturn,
    onDone: ({ id }) => Object.assign(asked, { id }),
  };
};

const requests = world => world.done('askAboutReturn').map(({ asked }) => asked);

const allowing = (asked, how, body) =>
  asked && {
    says: `has ${asked.id} allowed by ${how}`,
    write: ['POST', `/approvals/${asked.id}/${how}`, body],
    onDone: () => Object.assign(asked, { isAllowed: true }),
  };

const unanswered = world => requests(world).filter(({ isAllowed }) => !isAllowed);

export const allowReturn = ({ world }) =>
  allowing(unanswered(world)[0], 'decision', { allow: true });

/** The owner is beside the till. */
const enterPin = ({ world, employee }) => {
  const deed = allowing(
    unanswered(world).find(({ by }) => by === employee.id),
    'pin',
    { pin: PIN }
  );
  return deed && { ...deed, next: finishReturn };
};

/** The cashier does what the owner allowed, online or not, if the buyer still has the goods. */
export const finishReturn = scene => {
  const { world, shop, employee } = scene;
  const asked = requests(world).find(({ id }) => {
    const approval = shop.get('approval', id);
    return approval?.by === employee.id && approvalStateAt(approval, shop.now()) === 'allowed';
  });
  if (!asked) return null;
  const { back, body, id: approvalId } = asked;
  const { sale } = back.deed;
  const isGone = sale.isVoided || sale.isKept || qtyKept(sale, back.line) < back.qty;
  if (isGone || !shop.get('sale', sale.id)) return null;
  return body.forExchange
    ? exchanging(scene, back)
    : returning(scene, back, { ...body, approvalId });
};

/** The owner hands back from the safe what Review says that a return's buyer has yet to get. Once. */
export const settleReturn = ({ world }, deed) => {
  const { goodsBack } = deed;
  const safe = world.named('safe');
  return {
    body: { action: 'confirm', correction: { accountId: safe.id } },
    moves: goodsBack.tab
      ? [
          [goodsBack.tab, 0],
          [safe, 0],
        ]
      : [],
    undoes: deed,
    onDone: ({ resolution }) => {
      const due = (resolution.handedBack?.amount ?? 0) - (goodsBack.handedBack ?? 0);
      if (due <= 0) return;
      goodsBack.handedBack = resolution.handedBack.amount;
      world.move([[safe, -due], ...(goodsBack.tab ? [[goodsBack.tab, due]] : [])]);
    },
  };
};
