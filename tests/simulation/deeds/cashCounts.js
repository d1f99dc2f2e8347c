/**
 * Someone counts an account, from which a note may just have gone astray, and may take some of it to
 * the safe. Meanwhile nobody reaches into it, and nor does the owner, who can refund from any.
 */
const countOf = ({ world, random, timeline }, account) => {
  const lost = account.amount > 1000 ? random.pick([0, 0, 0, 1000, -500]) : 0;
  const counted = account.amount - lost;
  if (counted < 0) return null;
  const safe = world.named('safe');
  const amount = account.name.startsWith('drawer') ? random.pick([0, counted, counted >> 1]) : 0;
  const handOver = amount > 0 ? { toAccountId: safe.id, amount } : null;
  return {
    says: `counts ${counted} in ${account.name}, which lost ${lost}, and hands over ${amount}`,
    command: { kind: 'cashCount', body: { accountId: account.id, counted, handOver } },
    moves: [[account, -lost - amount], ...(handOver ? [[safe, amount]] : [])],
    holds: [account, world.named('owner')],
    takesMinutes: true,
    cashCount: { account, difference: 0 - lost },
    onDone: () => Object.assign(account, { countedAt: timeline.now() }),
  };
};

export const closeDrawer = scene => {
  const { world, random, branch } = scene;
  const name = `${random.pick(['drawer', 'drawer', 'dollars'])} ${branch.name}`;
  const deed = countOf(scene, world.named(name));
  return deed && { ...deed, breach: deed.command.body.handOver && 'a hand-over' };
};

export const countAccount = scene => countOf(scene, scene.random.pick(scene.world.all('account')));
