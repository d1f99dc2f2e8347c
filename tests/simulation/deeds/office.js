import { PASSWORD, pricesFrom } from '../openShop.js';

/** The till where people come and go. Its first cashier stays. */
const SHARED_TILL = 'till2';

export const changeRate = ({ world }) => {
  const board = world.named('board');
  const usdRate = board.usdRate + 100;
  return {
    says: `sets the rate to ${usdRate}`,
    write: ['PUT', '/company/rate', { usdRate }],
    holds: [board],
    takesMinutes: true,
    onDone: () => Object.assign(board, { usdRate, rates: [...board.rates, usdRate] }),
  };
};

export const changePrice = ({ world, random }) => {
  const kettle = world.named('kettle');
  const prices = pricesFrom(random.between(8, 14) * 10_000);
  return {
    says: `prices the kettle at ${prices.salePrice}`,
    write: ['PATCH', `/products/${kettle.id}`, prices],
    holds: [kettle],
    takesMinutes: true,
    onDone: () => Object.assign(kettle, prices),
  };
};

const cashiers = world =>
  world.all('employee').filter(({ post, isDismissed }) => post.startsWith('till') && !isDismissed);

/** Their phone loads its copy anew, and work that waits on it may be outside their branch. */
export const moveCashier = ({ world, random }) => {
  const cashier = random.pick(cashiers(world));
  const branch = world.named(random.pick(['A', 'B', 'anywhere']));
  return {
    says: `moves ${cashier.name} to ${branch?.name ?? 'anywhere'}`,
    write: ['PATCH', `/employees/${cashier.id}`, { warehouseId: branch?.id ?? null }],
    moved: cashier,
  };
};

export const hire = ({ world }) => {
  const name = `new${world.deeds.length}`;
  const body = { name, login: name, password: PASSWORD, role: 'cashier' };
  if (world.done('hire').length > 0) return null;
  return {
    says: `hires ${name}`,
    write: ['POST', '/employees', { ...body, warehouseId: world.named('A').id }],
    onDone: ({ id }) => world.add('employee', { id, name, post: SHARED_TILL }),
  };
};

export const dismiss = ({ world, random }) => {
  const [, ...others] = cashiers(world).filter(({ post }) => post === SHARED_TILL);
  const cashier = random.pick(others);
  if (!cashier) return null;
  return {
    says: `dismisses ${cashier.name}`,
    write: ['PATCH', `/employees/${cashier.id}`, { active: false }],
    holds: [cashier],
    onDone: () => Object.assign(cashier, { isDismissed: true }),
  };
};
