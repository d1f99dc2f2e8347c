import { RuleError } from '../../domain/errors.js';
import { createPagedRead } from '../../src/sync/pagedRead.js';

const startReading = () => {
  const server = { rows: ['c', 'b', 'a'], error: null, cachedAt: null };
  const read = createPagedRead(async (cursor = 0) => {
    if (server.error) throw new RuleError(server.error, server.error);
    const next = cursor + 1 < server.rows.length ? cursor + 1 : null;
    return { data: { items: [server.rows[cursor]], next }, cachedAt: server.cachedAt };
  });
  return { server, read, items: () => read.get().pages.flatMap(page => page.items) };
};

describe('a paged read', () => {
  it('reads each page once, and as many again on a reload', async () => {
    const { server, read, items } = startReading();
    await read.reload();
    await Promise.all([read.loadMore(), read.loadMore()]);
    expect(items()).toEqual(['c', 'b']);
    server.rows.unshift('d');
    await read.reload();
    expect(items()).toEqual(['d', 'c']);
  });

  it('is an error only with nothing to show, or when the server refuses', async () => {
    const { server, read, items } = startReading();
    server.error = 'offline';
    await read.reload();
    expect(read.get()).toMatchObject({ loading: false, error: { code: 'offline' } });

    Object.assign(server, { error: null, cachedAt: 5 });
    await read.reload();
    server.error = 'offline';
    await read.loadMore();
    expect([items(), read.get().error, read.get().cachedAt]).toEqual([['c'], null, 5]);

    server.error = 'forbidden';
    await read.reload();
    expect(read.get().error.code).toBe('forbidden');
  });
});
