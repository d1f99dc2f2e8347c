const owedOnPhone = (shop, tab) => {
  if (tab.of === 'debt') return shop.get('customer', tab.id)?.creditBalance ?? 0;
  if (tab.of === 'supplier') return shop.get('supplier', tab.id).balance;
  const contract = shop.get('contract', tab.id);
  return contract?.nextDueDate
    ? contract.total - contract.downPayment - contract.paid - (contract.returned ?? 0)
    : 0;
};

const paymentOf = (tab, account, amount, rate) => ({
  kind: 'payment',
  body: { kind: tab.of, refId: tab.id, accountId: account.id, amount, rate },
});

/**
 * A buyer, or one of their family, pays up to what the phone says is owed. That can be more than
 * they owe by now, and the rest is then owed back.
 */
export const takePayment = ({ world, random, shop, branch }) => {
  const kinds = branch ? ['contract', 'debt'] : ['contract'];
  const tab = random.pick(
    world.all('tab').filter(each => kinds.includes(each.of) && owedOnPhone(shop, each) > 0)
  );
  if (!tab) return null;
  const where = random.pick(['drawer', 'drawer', 'terminal', 'dollars']);
  const account = world.named(branch ? `${where} ${branch.name}` : 'pocket');
  const most = Math.min(owedOnPhone(shop, tab), random.pick([50_000, 50_000, 200_000, 400_000]));
  const rate = account.currency === 'USD' ? shop.company().usdRate : undefined;
  const amount = rate ? Math.floor(most / rate) * 100 : most;
  const worth = rate ? (amount * rate) / 100 : amount;
  const board = world.named('board');
  if (amount === 0) return null;
  return {
    says: `takes ${worth} for ${tab.name} into ${account.name}`,
    command: paymentOf(tab, account, amount, rate),
    moves: [
      [account, amount],
      [tab, -worth],
    ],
    payment: { tab, account, amount, worth, handedBack: 0 },
    isAtPricesOfItsTime: !world.isHeld(board) && rate === board.usdRate,
    isAtOldRate: !world.isHeld(board) && rate < board.usdRate,
  };
};

export const paySupplier = ({ world, shop }) => {
  const [supplier, safe] = [world.named('supplier'), world.named('safe')];
  const amount = Math.min(owedOnPhone(shop, supplier), 100_000);
  if (amount <= 0) return null;
  return {
    says: `pays the supplier ${amount}`,
    command: paymentOf(supplier, safe, amount),
    moves: [
      [safe, -amount],
      [supplier, -amount],
    ],
    payment: { tab: supplier, account: safe, amount, worth: amount, handedBack: 0 },
  };
};

const moveToSafe = (world, from, amount) => {
  const safe = world.named('safe');
  const body = { type: 'transfer', accountId: from.id, toAccountId: safe.id, amount };
  return {
    says: `takes ${amount} from ${from.name} to the safe`,
    command: { kind: 'cashOp', body },
    moves: [
      [from, -amount],
      [safe, amount],
    ],
  };
};

/** Money leaves the drawer, or now and then enters it, with no sale. */
export const spend = ({ world, random, branch }) => {
  const drawer = world.named(`drawer ${branch.name}`);
  const amount = random.pick([10_000, 150_000, drawer.amount]);
  const type = random.pick(['expense', 'expense', 'transfer', 'income']);
  if (amount <= 0) return null;
  if (type === 'transfer') return moveToSafe(world, drawer, amount);
  return {
    says: `enters an ${type} of ${amount}`,
    command: { kind: 'cashOp', body: { type, accountId: drawer.id, amount, category: 'other' } },
    moves: [[drawer, type === 'income' ? amount : -amount]],
  };
};

export const handInTakings = ({ world }) => {
  const pocket = world.named('pocket');
  return pocket.amount > 0 ? moveToSafe(world, pocket, pocket.amount) : null;
};

/** A faulty app stores a command that no server can read. No money moved. */
export const garbleExpense = ({ world, branch, random }) => {
  const accountId = world.named(`drawer ${branch.name}`).id;
  const body = { type: 'expense', accountId, amount: 0.5, category: 'other' };
  if (random.chance(0.5)) return null;
  return { says: 'enters a garbled expense', command: { kind: 'cashOp', body }, breach: 'garbled' };
};
