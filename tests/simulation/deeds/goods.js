import { pricesFrom } from '../openShop.js';
import { anyProduct, pickGoods, unitOnPhone } from './selling.js';

const COST = 20_000;
const NOTHING = { qty: 0, codes: [] };

const anyShelf = scene => {
  const { world, random } = scene;
  return world.shelf(anyProduct(scene), world.named(random.pick(['A', 'A', 'B'])));
};

const idsOf = (shop, codes) => codes?.map(code => unitOnPhone(shop, code)?.id);

export const addProduct = ({ world }) => {
  const body = { name: `rice ${world.deeds.length}`, unit: 'kg', ...pricesFrom(60_000) };
  if (world.done('addProduct').length > 0) return null;
  return {
    says: `adds ${body.name}`,
    write: ['POST', '/products', body],
    onDone: ({ id }) => world.add('product', { ...body, id }),
  };
};

/** Goods go on the shelf once their receipt is saved, with the price that it sets. */
export const receiveGoods = scene => {
  const { world, random, shop } = scene;
  const shelf = anyShelf(scene);
  const { product, branch } = shelf;
  const { id: productId, serialTracked } = product;
  const salePrice = shop.get('product', productId)?.salePrice;
  if (!salePrice) return null;
  const qty = serialTracked ? 1 : random.between(1, 4);
  const codes = serialTracked ? [`N${world.deeds.length}`] : undefined;
  const supplier = world.named('supplier');
  const lines = [{ productId, qty, cost: COST, markupPct: 0, salePrice, serials: codes }];
  return {
    says: `receives ${codes ?? qty} ${shelf.name}`,
    write: ['POST', '/batches', { supplierId: supplier.id, warehouseId: branch.id, lines }],
    moves: [...world.goodsMoves(shelf, { qty, codes }), [supplier, qty * COST]],
    holds: [product],
    onDone: () => Object.assign(product, { salePrice }),
  };
};

/** Now and then less goes into the van than was typed, and the rest stays on the shelf. */
export const sendGoods = scene => {
  const { world, random, shop } = scene;
  const from = anyShelf(scene);
  const typed = pickGoods(scene, from);
  if (!typed) return null;
  const to = world.shelf(from.product, world.named(from.branch.name === 'A' ? 'B' : 'A'));
  const fewer = typed.qty > 1 ? { qty: typed.qty - 1 } : NOTHING;
  const packed = random.chance(0.4) ? fewer : typed;
  const line = { productId: from.product.id, qty: typed.qty, serialIds: idsOf(shop, typed.codes) };
  const name = `shipment ${world.deeds.length}`;
  return {
    says: `sends ${typed.codes ?? typed.qty} ${from.name}, and packs ${packed.qty}`,
    write: ['POST', '/transfers', { fromWh: from.branch.id, toWh: to.branch.id, lines: [line] }],
    moves: [...world.goodsMoves(from, packed, -1), ...world.goodsMoves(from, typed, 0)],
    onDone: ({ id }) => world.add('shipment', { id, name, from, to, typed, packed }),
  };
};

const unload = ({ world, random }, shipment) => {
  if (!shipment) return null;
  const { id, name, from, to, typed, packed } = shipment;
  const onDone = () => Object.assign(shipment, { isUnloaded: true });
  const nothingChangedHands = packed.qty === 0;
  if ((packed === typed || nothingChangedHands) && random.chance(0.25)) {
    return {
      says: `cancels ${name}, which ${nothingChangedHands ? 'never left' : 'comes back'}`,
      write: ['POST', `/transfers/${id}/cancel`, { nothingChangedHands }],
      moves: world.goodsMoves(from, packed),
      onDone,
    };
  }
  const short = { lines: [{ productId: from.product.id, qty: packed.qty }], note: 'Not packed' };
  return {
    says: `accepts ${packed.qty} of ${name}`,
    write: ['POST', `/transfers/${id}/accept`, packed === typed ? {} : short],
    moves: [...world.goodsMoves(to, packed), [from, 0]],
    onDone,
  };
};

const onTheRoad = world => world.all('shipment').filter(({ isUnloaded }) => !isUnloaded);

export const unloadGoods = scene => unload(scene, scene.random.pick(onTheRoad(scene.world)));

/** A shipment that is as it was typed may stay on the road to the end. */
export const unloadShortShipment = scene =>
  unload(
    scene,
    scene.random.pick(onTheRoad(scene.world).filter(each => each.packed !== each.typed))
  );

const unitsToCorrect = async ({ world, read }, shelf) => {
  const query = { productId: shelf.product.id, warehouseId: shelf.branch.id, limit: 100 };
  const listed = (await read('GET /serials', query)).items.filter(
    unit => unit.status === 'in_stock'
  );
  const there = world.codesOn(shelf);
  return {
    listedIds: listed.map(({ id }) => id),
    serialIds: listed.filter(({ code }) => !there.includes(code)).map(({ id }) => id),
    serials: there.filter(code => !listed.some(unit => unit.code === code)),
  };
};

/** Nobody takes from a shelf until its count is saved, and then nothing about it is unnoticed. */
export const counting = ({ world, timeline }, shelf) => ({
  holds: [shelf],
  takesMinutes: true,
  counted: shelf,
  onDone: () => {
    for (const place of [shelf, ...world.spotsOn(shelf)]) {
      Object.assign(place, { vanished: 0, unrecorded: 0, countedAt: timeline.now() });
    }
  },
});

export const countShelf = async scene => {
  if (!scene.read) return null;
  const shelf = anyShelf(scene);
  const { product, branch, amount: qty } = shelf;
  const units = product.serialTracked ? await unitsToCorrect(scene, shelf) : {};
  const body = { productId: product.id, warehouseId: branch.id, qty, reason: 'Count', ...units };
  return {
    says: `counts ${qty} ${shelf.name}`,
    write: ['POST', '/stock-adjustments', body],
    ...counting(scene, shelf),
  };
};

/** With nobody looking, goods vanish from a shelf, or more are on it than were ever entered. */
export const slip = (run, sign) => {
  const { world, random, note } = run;
  const shelf = anyShelf(run);
  if (world.isHeld(shelf) || (sign < 0 && shelf.amount < 1)) return;
  const code = () => (sign < 0 ? random.pick(world.codesOn(shelf)) : `X${random.digits(6)}`);
  const goods = { qty: 1, codes: shelf.product.serialTracked ? [code()] : undefined };
  note(`${goods.codes ?? 1} ${shelf.name} ${sign < 0 ? 'vanishes' : 'was never entered'}`);
  world.slip(shelf, goods, sign);
};
