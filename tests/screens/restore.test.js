import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { PROOF_HEADER } from '../../domain/protocol.js';
import { PASSWORD } from '../support/apiClient.js';
import { press, renderApp, startSampleShop } from '../support/renderApp.js';

/** Posts as the owner, and gives the answer with what a phone would keep to send it again. */
const keeperOn = async standIn => {
  const post = async (path, body, token) =>
    standIn.handle({
      url: `${standIn.url}/api/v1${path}`,
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
  const { token } = await (await post('/sessions', { login: 'owner', password: PASSWORD })).json();
  return async (path, fields) => {
    const body = { clientId: randomUUID(), ...fields };
    const response = await post(path, body, token);
    return { answer: await response.json(), body, proof: response.headers.get(PROOF_HEADER) };
  };
};

test('the owner sees what came back, stops waiting for a lost phone, and finishes', async () => {
  const { standIn, owner, warehouse, kettle, cashUzs } = await startSampleShop();
  const post = await keeperOn(standIn);
  const backup = await standIn.backUp();
  const sell = () =>
    post('/sales', {
      warehouseId: warehouse.id,
      currency: 'UZS',
      payType: 'cash',
      accountId: cashUzs.id,
      lines: [{ productId: kettle.id, qty: 1, price: 100_000 }],
    });
  const [sale, onLostPhone] = [await sell(), await sell()];
  const voiding = await post(`/sales/${onLostPhone.answer.id}/void`, { reason: 'Mistake' });
  const olim = { name: 'Olim', login: 'olim', role: 'cashier', password: PASSWORD };
  const hire = await post('/employees', olim);
  await standIn.restore(backup);
  const writes = [sale, voiding, { ...hire, body: { ...hire.body, password: true } }];
  await owner.post('/restore/writes', { writes });

  await renderApp(standIn, 'owner');
  await press(/^The server was restored from a backup/);
  expect(await screen.findByText('Back from the phone of Aziz')).toBeOnTheScreen();
  expect(screen.getByText('Need a new password')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for another phone: 1')).toBeOnTheScreen();

  await press('Stop waiting');
  await press('Post now');
  expect(await screen.findByText('Could not come back: 1')).toBeOnTheScreen();

  await press('Everything is back');
  await press('Finish');
  expect(await screen.findByText('The restore is finished')).toBeOnTheScreen();
  expect(await owner.get('/restore')).toEqual({ restore: null });
});
