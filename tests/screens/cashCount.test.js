import { screen } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type } from '../support/renderApp.js';

const daysAgo = days => new Date(Date.now() - days * 24 * 60 * 60 * 1000).toISOString();

test("a summary reaches past the phone's history, and a count by banknotes keeps what was typed", async () => {
  const { standIn, owner, cashUzs } = await startSampleShop();
  const made = (days, path, body) =>
    owner.post(path, { accountId: cashUzs.id, ...body, queued: true, at: daysAgo(days) });
  await owner.post('/accounts', { name: 'Safe', currency: 'UZS', kind: 'safe' });
  await made(22, '/cash-ops', { type: 'income', amount: 300_000, category: 'Float' });
  await made(21, '/cash-counts', { counted: 300_000 });
  await made(20, '/cash-ops', { type: 'expense', amount: 40_000, category: 'Taxi' });
  await made(0, '/cash-ops', { type: 'expense', amount: 5000, category: 'Taxi' });
  await renderApp(standIn, 'cashier', 'Cash');

  await press(/^Cash-UZS/);
  expect(await screen.findByText("Taxi: 45 000 so'm")).toBeOnTheScreen();
  expect(screen.getByText("300 000 so'm")).toBeOnTheScreen();
  await press('Today', 'radio');
  expect(await screen.findByText("260 000 so'm")).toBeOnTheScreen();

  await press('Count');
  await press('Count note by note');
  await type("200 000 so'm", '1');
  await type("10 000 so'm", '5');
  await type('Hand over to the safe', '250001');
  await press('Save');
  expect(await screen.findByText('This is more than you counted')).toBeOnTheScreen();
  expect(screen.getByText("Short by 5 000 so'm")).toBeOnTheScreen();
  await press('All');
  await press('Save');
  expect(await screen.findByText('Handed over: Safe')).toBeOnTheScreen();
  expect(await owner.get(`/accounts/${cashUzs.id}`)).toMatchObject({ balance: 0 });
});
