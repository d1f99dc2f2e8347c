import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { PROOF_HEADER } from '../../domain/protocol.js';
import { checkBalances } from '../../server/check/checkBalances.js';
import { openSampleShop } from '../support/sampleShop.js';
import { createClient } from '../support/apiClient.js';
import { scratchPlace, startTestServer } from '../support/testServer.js';

test('what a restored dump lacks comes back by its proofs, in any order', async () => {
  const { place, drop } = await scratchPlace();
  const before = await startTestServer({ place });
  const { owner, warehouse, kettle, cashUzs } = await openSampleShop(before);
  const dump = execFileSync('pg_dump', ['--format', 'custom', place.databaseUrl]);
  const keep = async (method, path, fields) => {
    const body = { clientId: randomUUID(), ...fields };
    const { body: answer, headers } = await owner.try[method](path, body);
    return { body, answer, proof: headers[PROOF_HEADER] };
  };
  const sale = await keep('post', '/sales', {
    warehouseId: warehouse.id,
    currency: 'UZS',
    payType: 'cash',
    accountId: cashUzs.id,
    lines: [{ productId: kettle.id, qty: 1, price: 100_000 }],
  });
  const voiding = await keep('post', `/sales/${sale.answer.id}/void`, { reason: 'Mistake' });
  const edit = await keep('patch', `/products/${kettle.id}`, { name: 'Choynak' });
  await before.close();
  const flags = ['--clean', '--if-exists', '--single-transaction', '--dbname', place.databaseUrl];
  execFileSync('pg_restore', flags, { input: dump });

  const after = await startTestServer({ place });
  try {
    const again = createClient(after.request, owner);
    await again.post('/restore/writes', { writes: [voiding, edit] });
    const { waiting, phones } = (await again.get('/restore')).restore;
    expect([waiting.count, phones[0].writes.map(({ count }) => count)]).toEqual([1, [1, 1]]);
    const { items } = await again.get('/changes', { ask: voiding.body.clientId });
    expect(items.at(-1)).toMatchObject({ type: 'command', id: voiding.body.clientId });

    await again.post('/restore/writes', { writes: [sale] });

    expect(await again.get(`/sales/${sale.answer.id}`)).toMatchObject({ status: 'voided' });
    expect(await again.get(`/products/${kettle.id}`)).toEqual(edit.answer);
    expect(await checkBalances(after.database)).toEqual([]);
  } finally {
    await after.close();
    await drop();
  }
});
