const standingSales = world =>
  world.deeds.filter(({ sale, outcome }) => sale && outcome === 'done' && !sale.isVoided);

const findOnServer = async ({ random, read }, deeds) => {
  const deed = read && random.pick(deeds);
  const isThere = deed && (await read('GET /sales/:id', {}, deed.sale.id).catch(() => null));
  return isThere ? deed : null;
};

/**
 * Besides the sale's own money, the owner hands back the repayments that the void's record names.
 * The buyer then owes that much again. Dollars count at any rate that the shop has had.
 */
const handBackRepayments = (world, sale, handedBack) => {
  const { rates } = world.named('board');
  for (const account of world.all('account')) {
    const said = handedBack
      .filter(({ accountId }) => accountId === account.id)
      .reduce((sum, each) => sum + each.amount, 0);
    const amount = said - (sale.money.find(([place]) => place === account)?.[1] ?? 0);
    if (amount === 0 || !sale.tab) continue;
    const [least, most] = [rates[0], rates.at(-1)].map(rate => rate / 100);
    const isDollars = account.currency === 'USD';
    world.move([
      [account, -amount],
      [sale.tab, isDollars ? amount * least : amount],
    ]);
    if (isDollars) sale.tab.leeway += amount * (most - least) + most;
  }
};

/** What hands do when a sale is undone. For a mistake nothing moves back, as nothing moved. */
export const undoing = (world, deed) => {
  const { sale } = deed;
  const moves = [
    ...sale.basket.flatMap(goods => world.goodsMoves(goods.shelf, goods)),
    ...sale.money.map(([account, amount]) => [account, -amount]),
    ...(sale.tab ? [[sale.tab, -sale.owed]] : []),
  ];
  return {
    moves: sale.isMistake ? moves.map(([place]) => [place, 0]) : moves,
    holds: [sale],
    undoes: deed,
    onDone: record => {
      sale.isVoided = true;
      // A held sale was never on the books, so rejecting it voids nothing.
      if (record?.void) handBackRepayments(world, sale, record.void.handedBack);
    },
  };
};

const voidOf = (world, deed, reason) =>
  deed && {
    says: `voids the sale ${deed.clientId}: ${reason}`,
    write: [
      'POST',
      `/sales/${deed.sale.id}/void`,
      { reason, nothingChangedHands: deed.sale.isMistake },
    ],
    ...undoing(world, deed),
  };

export const takeGoodsBack = async scene => {
  const { world } = scene;
  const sales = standingSales(world).filter(
    ({ kind, sale }) => kind === 'sell' && !sale.isKept && !sale.returned
  );
  return voidOf(world, await findOnServer(scene, sales), 'brought back');
};

export const voidMistake = async scene => {
  const mistakes = standingSales(scene.world).filter(({ sale }) => sale.isMistake);
  return voidOf(scene.world, await findOnServer(scene, mistakes), 'a mistake');
};
