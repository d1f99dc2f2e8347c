import { fireEvent, screen } from '@testing-library/react-native';

import { OURS, answerOf, responseOf } from '../support/answers.js';
import {
  connectApp,
  launchApp,
  openSection,
  renderApp,
  signIn,
  startSampleShop,
  waitUntilGone,
} from '../support/renderApp.js';

const DAMAGED =
  /^The shop's data on the server is damaged.* Last good backup: 10\.03\.2027 10:00\.$/;

const statusWith = (problem, lastGoodAt = '2027-03-10T05:00:00.000Z') =>
  responseOf(200, OURS, JSON.stringify({ backup: { lastGoodAt, problem } }));

/** The sample shop's server, on which a function in `answers` answers in place of its route. */
const startServer = async answers => {
  const { standIn } = await startSampleShop();
  const fetch = async (url, init) =>
    answers[new URL(url).pathname.replace('/api/v1', '')]?.() ?? standIn.fetch(url, init);
  return { ...standIn, fetch };
};

const comeBackHome = async () => {
  await openSection('Stock');
  fireEvent.press(await screen.findByTestId('tab-Home'));
};

test("the owner's Home says what is wrong with backups, until it is mended", async () => {
  const answers = { '/status': () => statusWith('folder_missing', null) };
  await renderApp(await startServer(answers), 'owner');
  const notice = /^The backup disk or folder is missing.* No good backup is known\.$/;
  expect(await screen.findByRole('alert', { name: notice })).toBeOnTheScreen();

  delete answers['/status'];
  await comeBackHome();
  await screen.findByText("Today's sales");
  await waitUntilGone(notice);
});

test('damage is shown even though it fails the sync, or the status itself', async () => {
  const answers = {};
  const server = await startServer(answers);
  await renderApp(server, 'owner');
  answers['/changes'] = () => answerOf(500, 'internal');
  answers['/status'] = () => statusWith('damaged');
  await launchApp(server);
  expect(await screen.findByText(DAMAGED)).toBeOnTheScreen();

  answers['/status'] = () => answerOf(500, 'internal');
  await comeBackHome();
  expect(await screen.findByText(/^The server cannot read the shop's data/)).toBeOnTheScreen();
});

test('a new phone that cannot load a damaged shop tells its owner why', async () => {
  const answers = {
    '/changes': () => answerOf(500, 'internal'),
    '/status': () => statusWith('damaged'),
  };
  await connectApp(await startServer(answers));
  await signIn('owner');
  expect(await screen.findByText(DAMAGED)).toBeOnTheScreen();
});

test("a cashier's phone does not ask", async () => {
  const answers = { '/status': jest.fn() };
  await renderApp(await startServer(answers), 'cashier');
  await screen.findByText("Today's sales");
  expect(answers['/status']).not.toHaveBeenCalled();
});
