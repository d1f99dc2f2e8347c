import { randomUUID } from 'node:crypto';

import { TIME_HEADER } from '../../domain/protocol.js';
import { MINUTE, line } from './shopFixture.js';

export const MISTAKE = { nothingChangedHands: true };

/** Steps of a sample shop whose work may arrive late. Each gives its answer a minute later. */
export const lateWorkIn = shop => {
  const thenWait = async sending => {
    const answer = await sending;
    shop.clock.advance(MINUTE);
    return answer;
  };
  const steps = {
    post: (path, body) => thenWait(shop.owner.post(path, body)),
    /** A live request that was sent at `at`, and that the network delivers only now. */
    deliver: (at, path, body, { token } = shop.owner) =>
      shop.server.request('POST', path, {
        token,
        body: { clientId: randomUUID(), ...body },
        headers: { [TIME_HEADER]: new Date(at).toISOString() },
      }),
    /** Rings up a sale with no network, and gives the function that sends it. */
    ringUp: lines => {
      const body = shop.queued(shop.sale({ lines }));
      shop.clock.advance(MINUTE);
      return () => thenWait(shop.cashier.post('/sales', body));
    },
    sell: qty => steps.post('/sales', shop.sale({ lines: [line(shop.kettle, qty)] })),
    countOf: (product, qty, fields) => ({
      productId: product.id,
      warehouseId: shop.warehouse.id,
      qty,
      reason: 'Count',
      ...fields,
    }),
    count: (...count) => steps.post('/stock-adjustments', steps.countOf(...count)),
    receiptOf: ({ id: productId, salePrice }, qty, serials) =>
      shop.batch([{ productId, qty, cost: 1, markupPct: 0, salePrice, serials }]),
    voidSale: (sale, fields) => steps.post(`/sales/${sale.id}/void`, { reason: 'No', ...fields }),
    reviews: async kind => (await shop.list('/reviews')).filter(review => review.kind === kind),
    differences: async () => (await steps.reviews('count')).map(({ body }) => body.difference),
    resolve: async (sale, action, fields) => {
      const { id } = (await shop.list('/reviews')).find(({ refId }) => refId === sale.id);
      return steps.post(`/reviews/${id}/resolve`, { action, ...fields });
    },
  };
  return steps;
};
