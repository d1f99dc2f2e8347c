import { act, fireEvent, screen } from '@testing-library/react-native';

import { OLDEST_APP, PROTOCOL_HEADER } from '../../domain/protocol.js';
import { answerOf } from '../support/answers.js';
import { setAppState, setConnected } from '../support/native/phone.js';
import {
  connectApp,
  openSection,
  press,
  renderApp,
  signIn,
  startSampleShop,
  type,
  waitForHome,
} from '../support/renderApp.js';
import { chooseCustomer, KETTLE, nextSale, scan } from './atTheCounter.js';

const sellKettle = async () => {
  await openSection('Sale');
  await scan(KETTLE);
  await press('Pay');
  await press(/^Cash: /);
  await nextSale();
};
const goHome = () => act(async () => fireEvent.press(screen.getByTestId('tab-Home')));
const syncAgain = async () => {
  await setAppState('background');
  await setAppState('active');
};

/** The sample shop behind a `fetch` that `line.answer(url, init)` can step into. */
const openBehind = async (login = 'cashier') => {
  const shop = await startSampleShop();
  const line = { answer: null };
  const fetch = async (url, init) =>
    (await line.answer?.(url, init)) ?? shop.standIn.fetch(url, init);
  const standIn = { ...shop.standIn, fetch };
  if (login) await renderApp(standIn, login);
  const salesCount = async () => (await shop.owner.get('/sales')).items.length;
  return { ...shop, standIn, line, salesCount };
};

const withoutProtocol = standIn => async (url, init) => {
  const answer = await standIn.handle({ url, ...init });
  const get = name => (name === PROTOCOL_HEADER ? null : answer.headers.get(name));
  return { ...answer, headers: { get } };
};

test('a server that fails one command is not called offline', async () => {
  const { line } = await openBehind();
  line.answer = (url, { method }) => (method === 'POST' ? answerOf(500, 'internal') : null);
  await sellKettle();
  await syncAgain();
  await press('Sync: sync problem, 1 pending');
  expect(await screen.findByText(/^The server is in reach, but failed/)).toBeTruthy();
  expect(screen.queryByText('Offline')).toBeNull();
});

describe('versions', () => {
  test('an older server is named, is sent nothing, and gets the work once it is updated', async () => {
    const { standIn, line, salesCount } = await openBehind();
    line.answer = withoutProtocol(standIn);
    await syncAgain();
    await sellKettle();
    await goHome();
    await screen.findByText('update the server, 1 pending');
    expect(await salesCount()).toBe(0);

    line.answer = null;
    await syncAgain();
    await screen.findAllByLabelText('Sync: up to date');
    expect(await salesCount()).toBe(1);
  });

  test('an app that is too old for the server says so, and keeps its work', async () => {
    const { standIn, line, salesCount } = await openBehind();
    line.answer = (url, init) =>
      standIn.handle({
        url,
        ...init,
        headers: { ...init.headers, [PROTOCOL_HEADER]: String(OLDEST_APP - 1) },
      });
    await sellKettle();
    await syncAgain();
    await goHome();
    await screen.findByText('update the app, 1 pending');
    expect(await salesCount()).toBe(0);
  });

  test('a new phone is told at the server’s address', async () => {
    const { standIn, line } = await openBehind(null);
    line.answer = withoutProtocol(standIn);
    await connectApp(standIn);
    expect(await screen.findByText(/Update the server$/)).toBeTruthy();
  });
});

describe('a change of shift with no network', () => {
  const goOffline = async (standIn, isOffline = true) => {
    standIn.set({ offline: isOffline });
    await setConnected(!isOffline);
  };
  const handOver = async (standIn, login) => {
    await goHome();
    await press('Sign out');
    await screen.findByText(/only you can sign in on this phone/);
    await press('Sign out');
    await screen.findByText(/^Unsent work on this phone: 1\. .*Aziz\.$/);
    await goOffline(standIn, false);
    await signIn(login);
    await waitForHome();
  };

  test('warns, says whose work waits, and shows none of it to the next employee', async () => {
    const { standIn } = await openBehind('owner');
    await goOffline(standIn);
    await sellKettle();
    await handOver(standIn, 'collector');
    await press('1 pending');
    expect(await screen.findByText("Another employee's entry")).toBeTruthy();
    expect(screen.queryByText(/100\s000/)).toBeNull();
  });

  test('a sale that needs the last employee’s work says whom it waits for', async () => {
    const { standIn } = await openBehind('owner');
    await goOffline(standIn);
    await openSection('Sale');
    await press('Customer');
    await press('New customer');
    await type('Name', 'Olim');
    await press('Save');
    await handOver(standIn, 'cashier');
    await openSection('Sale');
    await chooseCustomer('Olim');
    await scan(KETTLE);
    await press('Pay');
    await press(/^Cash: /);
    expect(await screen.findByText(/which waits for Aziz$/)).toBeTruthy();
  });
});
