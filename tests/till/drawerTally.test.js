import fc from 'fast-check';

import { addToCart, clearCart, parkCart, removeLine, resumeCart } from '../../src/actions/cart.js';
import { currencySet, paymentEdited, qtySet } from '../../src/reducers/cart.js';
import { selectParkedCarts } from '../../src/selectors/carts.js';
import { withShopFloor } from '../sync/shopFloor.js';
import { openCounter } from './counter.js';

// Buyers act on what the till shows, and the tally follows their money as hands move it. It knows
// none of the till's rules: cash goes into the drawer, a card to the terminal, and change comes
// out of the drawer that holds that currency.

const floor = withShopFloor();

const RATE = 12_650;
const CENT = RATE / 100;
const PRICES = [150, 990, 7300, 100_000, 1_322_575];

const anyNotes = step => fc.integer({ min: 1, max: 40 }).map(count => count * step);
const anyHandful = fc.record(
  { UZS: anyNotes(50_000), USD: anyNotes(1000), card: anyNotes(5000) },
  { requiredKeys: [] }
);
const anyStep = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(fc.constant('scan'), fc.nat(PRICES.length - 1)) },
  fc.tuple(fc.constant('count'), fc.constantFrom(2, 3, 7, 1000)),
  { weight: 5, arbitrary: fc.tuple(fc.constant('hand'), anyHandful) },
  { weight: 4, arbitrary: fc.tuple(fc.constant('pay'), fc.constantFrom('UZS', 'USD', 'card')) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('toggle'), fc.constantFrom('UZS', 'USD')) },
  fc.tuple(fc.constant('askChangeIn'), fc.constantFrom('UZS', 'USD')),
  {
    weight: 3,
    arbitrary: fc.tuple(fc.constantFrom('bin', 'bin', 'park', 'resume', 'network', 'restart')),
  }
);

const stockShelves = async () => {
  const { call } = floor.standIn;
  await call('PUT', '/company/rate', { usdRate: RATE });
  const products = PRICES.map(salePrice => ({ name: `At ${salePrice}`, salePrice, qty: 1e8 }));
  await call('POST', '/product-imports', { warehouseId: floor.warehouse.id, products });
  return (await floor.list('/products')).filter(({ name }) => name.startsWith('At '));
};

const openShop = async () => {
  const goods = await stockShelves();
  const till = await openCounter(floor);
  const { phone } = till;
  const tally = { UZS: 0, USD: 0, card: 0 };
  const wayIds = { UZS: 'UZS', USD: 'USD', card: floor.cardUzs.id };
  const counts = { sales: 0, withChange: 0, mixed: 0 };
  const newBuyer = () => ({ basket: new Map(), handed: {} });
  const waiting = [];
  let buyer = newBuyer();
  let isOnline = true;

  const lastProductId = () => [...buyer.basket.keys()].at(-1);
  // When the total changes, the buyer takes their money back and starts again.
  const changing = act => {
    const before = till.review().totalUzs;
    act();
    if (till.review().totalUzs !== before) buyer.handed = {};
  };
  const setAside = () => buyer.basket.size > 0 && waiting.push({ buyer, id: till.cart().clientId });

  const pay = async way => {
    const { rests, unpaid, change, refusal } = till.plan();
    const button = rests.find(rest => rest.way.id === wayIds[way]);
    if (buyer.basket.size === 0 || refusal || (unpaid && !button)) return;
    const moved = { UZS: 0, USD: 0, card: 0, ...buyer.handed };
    if (button) moved[way] += button.amount;
    if (change) moved[change.way.currency] -= change.amount;
    await till.complete(wayIds[way]);

    const charged = moved.UZS + moved.card + moved.USD * CENT;
    const price = [...buyer.basket].reduce(
      (sum, [id, qty]) => sum + qty * goods.find(product => product.id === id).salePrice,
      0
    );
    expect(charged - price).toBeLessThanOrEqual(buyer.basket.size * CENT);
    expect(price - charged).toBeLessThanOrEqual(CENT);
    for (const place of Object.keys(tally)) tally[place] += moved[place];
    counts.sales += 1;
    counts.withChange += Number(Boolean(change));
    counts.mixed += Number(Object.values(moved).filter(amount => amount > 0).length > 1);
    buyer = newBuyer();
  };

  const steps = {
    scan: at =>
      changing(() => {
        const { id } = goods[at];
        phone.dispatch(addToCart(goods[at]));
        buyer.basket.set(id, (buyer.basket.get(id) ?? 0) + 1);
      }),
    count: qty =>
      changing(() => {
        if (buyer.basket.size === 0) return;
        till.edit(qtySet({ lineId: lastProductId(), qty }));
        buyer.basket.set(lastProductId(), qty);
      }),
    bin: () =>
      changing(() => {
        phone.dispatch(removeLine(lastProductId()));
        buyer.basket.delete(lastProductId());
      }),
    toggle: currency => changing(() => till.edit(currencySet(currency))),
    // Typed on Payment. Any step but `pay` after it is a way back to the cart.
    hand: handful => {
      if (buyer.basket.size === 0) return;
      buyer.handed = handful;
      till.tender(
        Object.fromEntries(Object.entries(handful).map(([way, amount]) => [wayIds[way], amount]))
      );
    },
    askChangeIn: changeWayId => till.edit(paymentEdited({ changeWayId })),
    pay,
    park: () => {
      setAside();
      phone.dispatch(parkCart());
      buyer = newBuyer();
    },
    resume: () => {
      const next = waiting.shift();
      if (!next) return;
      setAside();
      phone.dispatch(resumeCart(next.id));
      ({ buyer } = next);
    },
    network: () => {
      isOnline = !isOnline;
      return isOnline ? phone.reconnect() : phone.disconnect();
    },
    restart: till.restart,
  };

  const inPlaces = read => ({
    UZS: read(floor.cashUzs.id),
    USD: read(floor.cashUsd.id),
    card: read(floor.cardUzs.id),
  });

  const play = async script => {
    for (const [name, detail] of script) {
      await steps[name](detail);
      expect(inPlaces(id => phone.shop.get('account', id).balance)).toEqual(tally);
    }
    isOnline = true;
    await phone.reconnect();
    const accounts = await floor.list('/accounts');
    expect(inPlaces(id => accounts.find(each => each.id === id).balance)).toEqual(tally);
    expect(phone.select(selectParkedCarts)).toHaveLength(waiting.length);
    phone.dispatch(clearCart());
    buyer = newBuyer();
  };
  return { play, counts };
};

test('whatever buyers do at the till, each account equals what is in its drawer or terminal', async () => {
  const { play, counts } = await openShop();
  const anyScript = fc.array(anyStep, { minLength: 20, maxLength: 40 });
  // The shop trades on from one script to the next, so a failing one cannot be shrunk.
  await fc.assert(fc.asyncProperty(anyScript, play), {
    seed: 11,
    numRuns: 150,
    endOnFailure: true,
  });
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(30);
});
