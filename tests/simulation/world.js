// The shop as it physically is. It imports nothing of the product and knows none of its rules: it
// records what hands did.

/**
 * Somewhere that holds an amount: a shelf, one unit's spot on it, a drawer, or a tab (what someone
 * owes, which is below 0 when it is owed back). Nobody has yet noticed what `vanished` from it, or
 * what is there `unrecorded`. A tab may be off by its `leeway`, after dollars were handed back,
 * and has `doubts` while wrong entries stand on it.
 */
const newPlace = fields => ({
  amount: 0,
  vanished: 0,
  unrecorded: 0,
  leeway: 0,
  doubts: 0,
  ...fields,
});

export const createWorld = () => {
  const things = new Map();
  const places = new Map();
  const inHand = new Set();

  const placeNamed = (name, fields) =>
    places.get(name) ?? places.set(name, newPlace({ name, ...fields })).get(name);
  const all = type => [...things.values()].filter(thing => thing.type === type);

  const touches = (deed, thing) => deed.moves.some(([place]) => place === thing);
  const isHeld = thing => [...inHand].some(deed => deed.holds.includes(thing));
  const isTouched = thing => [...inHand].some(deed => touches(deed, thing));
  const isPickedUp = ([place, amount]) => amount < 0 && place.type !== 'tab';
  const move = (moves, sign = 1) => {
    for (const [place, amount] of moves) place.amount += sign * amount;
  };

  const world = {
    /** Every deed that was begun, in order. */
    deeds: [],
    /** Adds something that has an id: a branch, product, till, tab, buyer, employee or shipment. */
    add: (type, fields) => things.set(fields.id, newPlace({ type, ...fields })).get(fields.id),
    get: id => things.get(id),
    nameOf: id => {
      const deed = world.deeds.findIndex(({ clientId }) => clientId === id);
      return deed < 0 ? things.get(id)?.name : `deed ${deed + 1}`;
    },
    all,
    named: name => [...things.values()].find(thing => thing.name === name),
    shelf: (product, branch) =>
      placeNamed(`${product.name} at ${branch.name}`, { type: 'shelf', product, branch }),
    /** Holds 1 while the unit with this code is on that shelf. */
    spot: (code, shelf) =>
      placeNamed(`${code} at ${shelf.branch.name}`, { type: 'spot', code, shelf }),
    shelves: () => [...places.values()].filter(({ type }) => type === 'shelf'),
    spotsOn: shelf => [...places.values()].filter(place => place.shelf === shelf),
    codesOn: shelf =>
      world
        .spotsOn(shelf)
        .filter(spot => spot.amount > 0)
        .map(spot => spot.code),
    /** The moves that add goods to a shelf, take them (a `sign` of -1), or only name them (0). */
    goodsMoves: (shelf, { qty, codes = [] }, sign = 1) => [
      [shelf, sign * qty],
      ...codes.map(code => [world.spot(code, shelf), sign]),
    ],
    done: kind => world.deeds.filter(deed => deed.kind === kind && deed.outcome === 'done'),
    isHeld,
    move,

    /**
     * Starts a deed, unless it cannot physically be done. Of its `moves`, each `[place, amount]`,
     * what is taken is picked up now. Nobody else touches what it `holds` until it ends.
     */
    begin: deed => {
      const isMissing = each => isPickedUp(each) && each[0].amount + each[1] < 0;
      if (deed.moves.some(each => isHeld(each[0]) || isMissing(each))) return false;
      if (deed.holds.some(thing => isHeld(thing) || isTouched(thing))) return false;
      if (deed.undoes && deed.moves.some(([place]) => place.doubts > 0)) return false;
      move(deed.moves.filter(isPickedUp));
      inHand.add(deed);
      world.deeds.push(deed);
      return true;
    },

    /** Hands over what a deed moves if it was `done`, and else puts back what was picked up. */
    end: (deed, outcome) => {
      inHand.delete(deed);
      deed.outcome = outcome;
      if (outcome === 'done') move(deed.moves.filter(each => !isPickedUp(each)));
      else move(deed.moves.filter(isPickedUp), -1);
    },

    /** Goods go from a shelf, or turn out to be on it, and nobody notes it. */
    slip: (shelf, goods, sign) => {
      const moves = world.goodsMoves(shelf, goods, sign);
      move(moves);
      for (const [place, amount] of moves) {
        place[sign < 0 ? 'vanished' : 'unrecorded'] += Math.abs(amount);
      }
    },
  };
  return world;
};
