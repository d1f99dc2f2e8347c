import { readScan } from '../../domain/codes.js';
import { createCompany } from '../../server/companies/createCompany.js';
import { signOut } from '../../src/actions/session.js';
import { selectEmployee } from '../../src/selectors/session.js';
import { selectFirstLoad, selectLastSyncAt, selectSyncProblem } from '../../src/selectors/sync.js';
import { until, withShopFloor } from './shopFloor.js';

const floor = withShopFloor();

const addProducts = async (from, to) => {
  for (let start = from; start < to; start += 500) {
    const products = Array.from({ length: 500 }, (_, index) => ({
      name: `Шуруп оцинкованный ${start + index}`,
      barcode: `SKU-${start + index}`,
      unit: 'pcs',
      priceCurrency: 'UZS',
      salePrice: 1000,
      minPrice: 1000,
      installmentPrice: 1000,
      qty: 10,
    }));
    await floor.standIn.call('POST', '/product-imports', {
      warehouseId: floor.warehouse.id,
      products,
    });
  }
};

const pulls = () => floor.standIn.requests.filter(({ path }) => path === '/changes');
const storedCopy = phone => [...phone.controls.stored('copy').values()].join();

describe('the local copy', () => {
  it('resumes a first load where it stopped, with progress', async () => {
    await addProducts(0, 6000);
    floor.standIn.set({ offline: ({ path }) => path === '/changes' && pulls().length >= 1 });
    const phone = await floor.openPhone('ali');
    const { done, total } = phone.select(selectFirstLoad);
    expect([phone.phase(), phone.select(selectSyncProblem), phone.shop.all('product')]).toEqual([
      'loading',
      'offline',
      [],
    ]);
    expect(done / total).toBeCloseTo(0.55, 1);

    await phone.restart();
    floor.standIn.set({ offline: false });
    await phone.sync();
    expect([phone.phase(), phone.shop.all('product').length]).toEqual(['ready', 6003]);
    expect(pulls().filter(({ url }) => !url.includes('cursor='))).toHaveLength(1);
  });

  it('finds nothing by a barcode that a product had only during the first load', async () => {
    await addProducts(0, 6000);
    const stopAfter = count =>
      floor.standIn.set({ offline: ({ path }) => path === '/changes' && pulls().length >= count });
    const setBarcode = barcode =>
      floor.standIn.call('PATCH', `/products/${floor.kettle.id}`, { barcode });
    stopAfter(1);
    const phone = await floor.openPhone('ali');
    await setBarcode('Z-MISTYPED');
    stopAfter(pulls().length + 1);
    await phone.sync();
    await setBarcode('Z-RIGHT');
    stopAfter(Infinity);
    await phone.sync();

    expect(phone.shop.get('barcode', 'Z-MISTYPED').owner).toBe(floor.kettle.id);
    expect(phone.shop.findCode(readScan('Z-MISTYPED'))).toBeNull();
    expect(phone.shop.findCode(readScan('Z-RIGHT')).product.id).toBe(floor.kettle.id);
  });

  it('starts offline with 10,000 products and 3 pending sales, and scans before it can search', async () => {
    await addProducts(0, 10_000);
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    for (const sale of [floor.make.sale(), floor.make.sale(), floor.make.sale()])
      await phone.submit(sale);
    floor.time += 60_000;
    await phone.restart();

    expect(phone.shop.findCode(readScan('sku-9999')).product.name).toBe('Шуруп оцинкованный 9999');
    expect([
      phone.shop.all('product').length,
      phone.pendingCount(),
      floor.kettlesOn(phone),
    ]).toEqual([10_003, 3, 2]);
    expect(phone.select(selectLastSyncAt)).toBe(floor.time - 60_000);
    await until(() => phone.shop.searchProducts('shurup 9999', 1)[0]?.barcode === 'SKU-9999');
  });

  it('writes no more for a sale in a catalogue of 8,000 than in one of 500', async () => {
    const phone = await floor.openPhone('ali');
    const writtenBySale = async () => {
      await phone.sync();
      const before = phone.controls.writtenLength;
      await phone.submit(floor.make.sale());
      await phone.sync();
      return phone.controls.writtenLength - before;
    };
    await addProducts(0, 500);
    const small = await writtenBySale();
    await addProducts(500, 8000);
    expect(await writtenBySale()).toBeLessThan(small * 1.1);
  });

  it('keeps no patch of the copy that a reload replaced', async () => {
    const phone = await floor.openPhone('ali');
    await phone.submit(floor.make.sale());
    await phone.sync();
    await phone.stop();
    await floor.standIn.call('POST', '/sales', floor.make.sale().body);
    const copy = phone.controls.stored('copy');
    const patches = () => [...copy].filter(([key]) => key.startsWith('patch/')).join();
    expect(patches()).toContain(floor.kettle.id);
    copy.set('head', JSON.stringify({ ...JSON.parse(copy.get('head')), cursor: 'e30' }));
    await phone.restart();
    await phone.sync();
    phone.disconnect();
    await phone.restart();
    expect([floor.kettlesOn(phone), patches()]).toEqual([3, '']);
  });

  it('follows a barcode to another product, and drops an archived one', async () => {
    const { kettle, handset, standIn, supplier, warehouse } = floor;
    const unit = { productId: handset.id, qty: 1, serials: [['S4', '356938035643809']] };
    const lines = [{ ...unit, cost: 1, markupPct: 0, salePrice: 20_000 }];
    await standIn.call('POST', '/batches', {
      supplierId: supplier.id,
      warehouseId: warehouse.id,
      lines,
    });
    const phone = await floor.openPhone('ali');
    const scanned = code => phone.shop.findCode(readScan(code))?.product.name;
    expect([scanned(`0${kettle.barcode}`), scanned('356938035643809')]).toEqual([
      'Kettle',
      'Phone',
    ]);
    expect(phone.shop.searchSerials('3809', 5)).toMatchObject([{ code: 'S4' }]);
    expect(phone.shop.searchProducts('kettle', 5)).toHaveLength(1);

    await standIn.call('PATCH', `/products/${kettle.id}`, { barcode: 'K-1' });
    await standIn.call('PATCH', `/products/${handset.id}`, { barcode: kettle.barcode });
    await phone.sync();
    expect([scanned(kettle.barcode), scanned('K-1')]).toEqual(['Phone', 'Kettle']);

    await standIn.call('DELETE', `/products/${kettle.id}`);
    await phone.sync();
    expect([scanned('K-1'), phone.shop.searchProducts('kettle', 5)]).toEqual([undefined, []]);
  });

  it('keeps selling while it cannot be written', async () => {
    const phone = await floor.openPhone('ali');
    phone.controls.failing.add('copy');
    await phone.submit(floor.make.sale());
    await phone.sync();
    expect([phone.select(selectSyncProblem), floor.kettlesOn(phone)]).toEqual([
      'storage_failed',
      4,
    ]);
    phone.controls.failing.clear();
    await phone.sync();
    expect([phone.select(selectSyncProblem), floor.kettlesOn(phone)]).toEqual([null, 4]);
  });

  it('opens the till after a reload even if the queue cannot be tidied', async () => {
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    await phone.submit(floor.make.sale());
    floor.standIn.set({ offline: ({ path }) => path === '/changes' });
    await phone.reconnect();
    await phone.stop();
    phone.controls.stored('copy').clear();
    phone.controls.failing.add('outbox');
    floor.standIn.set({ offline: false });
    await phone.restart();
    await phone.sync();
    expect([phone.phase(), floor.kettlesOn(phone)]).toEqual(['ready', 4]);
  });

  it('loads anew if a chunk is missing', async () => {
    const phone = await floor.openPhone('ali');
    await phone.stop();
    phone.controls.stored('copy').delete('table/stock/0');
    await phone.restart();
    await phone.sync();
    expect(floor.kettlesOn(phone)).toBe(5);
  });

  it('holds only what the present role may see', async () => {
    const phone = await floor.openPhone('owner');
    await phone.store.services.engine.read('/batches');
    await until(() => storedCopy(phone).includes('markupPct'));
    await phone.dispatch(signOut());
    await phone.signIn('ali');
    expect(storedCopy(phone)).not.toMatch(/Artel|markupPct/);

    await floor.standIn.call('PATCH', `/employees/${floor.ali.id}`, { role: 'collector' });
    await phone.sync();
    await until(
      () => phone.select(selectEmployee).role === 'collector' && phone.phase() === 'ready'
    );
    expect(storedCopy(phone)).not.toMatch(/Kettle|balance/);
  });

  it("shows another company neither this one's records nor its queue", async () => {
    const { standIn } = floor;
    await createCompany(standIn.services(), {
      name: 'Other',
      login: 'other',
      password: standIn.password,
    });
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    await phone.submit(floor.make.sale());
    await phone.dispatch(signOut());
    await phone.reconnect();
    await phone.signIn('other');
    expect([phone.pendingCount(), phone.shop.todayTotal(), phone.shop.all('product')]).toEqual([
      0,
      0,
      [],
    ]);

    await phone.dispatch(signOut());
    await phone.signIn('ali');
    expect(await floor.list('/sales')).toHaveLength(1);
  });
});

describe('a read from the server', () => {
  const readerOn = phone => phone.store.services.engine.read;

  it('falls back to its last answer, and says how old that is', async () => {
    const phone = await floor.openPhone('ali');
    await phone.submit(floor.make.sale());
    const fresh = await readerOn(phone)('/sales');
    await phone.sync();
    const readAt = floor.time;
    floor.time += 60_000;
    phone.disconnect();
    await phone.restart();

    expect(fresh).toMatchObject({ cachedAt: null, data: { items: [{ number: 1 }] } });
    expect(await readerOn(phone)('/sales')).toEqual({ data: fresh.data, cachedAt: readAt });
    await expect(readerOn(phone)('/cash-ops')).rejects.toMatchObject({ code: 'offline' });
  });

  it('keeps only the latest hundred', async () => {
    const phone = await floor.openPhone('ali');
    for (let limit = 1; limit <= 110; limit += 1) await readerOn(phone)('/sales', { limit });
    phone.disconnect();
    await expect(readerOn(phone)('/sales', { limit: 10 })).rejects.toMatchObject({
      code: 'offline',
    });
    expect((await readerOn(phone)('/sales', { limit: 11 })).cachedAt).toBe(floor.time);
    expect(
      [...phone.controls.stored('copy').keys()].filter(key => key.startsWith('read/'))
    ).toHaveLength(100);
  });
});
