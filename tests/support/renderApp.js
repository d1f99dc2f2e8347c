import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App.js';
import { adapters } from '../../src/device/adapters.js';
import { openSampleShop } from './sampleShop.js';
import { createStandIn } from './standIn.js';
import { createClient, PASSWORD } from './testServer.js';

const QUICK_PASSWORD_COST = 1;

// Screens wait on the real server's logic, which a busy machine slows.
configure({ asyncUtilTimeout: 15_000 });

const standIns = [];

afterEach(async () => {
  await Promise.all(standIns.splice(0).map(standIn => standIn.close()));
});

/** A stand-in server that closes when the test ends. */
export const startStandIn = async options => {
  const standIn = await createStandIn(options);
  standIns.push(standIn);
  return standIn;
};

/** The sample shop's records and API clients, and the `standIn` that holds it. */
export const startSampleShop = async () => {
  const standIn = await startStandIn({ isEmpty: true });
  const request = async (method, path, { token, body, query } = {}) => {
    const answer = await standIn.handle({
      url: `${standIn.url}/api/v1${path}?${new URLSearchParams(query)}`,
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    return { status: answer.status, body: await answer.json() };
  };
  const signIn = async login => {
    const session = await request('POST', '/sessions', { body: { login, password: PASSWORD } });
    return createClient(request, session.body);
  };
  return { standIn, ...(await openSampleShop({ services: standIn.services(), signIn })) };
};

/** Waits until a control is there and not busy, then taps it. */
export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name, busy: false });
  await act(async () => fireEvent.press(control));
};

/** Replaces the text of the input with this label. */
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Opens a section from its tile on Home, by its route's name. */
export const openSection = async route => {
  fireEvent.press(await screen.findByTestId('tab-Home'));
  const tile = await screen.findByTestId(`tile-${route}`);
  await act(async () => fireEvent.press(tile));
};

export const waitForHome = () => screen.findByTestId('tab-Home', { includeHiddenElements: true });

export const waitUntilGone = text => waitFor(() => expect(screen.queryByText(text)).toBeNull());

/** Fills in and sends the sign-in form. */
export const signIn = async (login, password = PASSWORD) => {
  await type('Login', login);
  await type('Password', password);
  await press('Sign in');
};

/** Starts the app on the pretend phone. Called again, it is a relaunch: storage and keychain stay. */
export const launchApp = async standIn => {
  if (!screen.isDetached) await act(async () => screen.unmount());
  const device = { ...adapters, fetch: standIn.fetch, passwordCost: QUICK_PASSWORD_COST };
  render(<App adapters={device} />);
  await act(async () => {});
};

/** A new phone, connected to the stand-in and at its sign-in or first-use page. */
export const connectApp = async standIn => {
  await launchApp(standIn);
  await type('Server address', standIn.url);
  await press('Connect');
};

/** The whole app on its native code paths, signed in as `login`, and in `section` if one is given. */
export const renderApp = async (standIn, login, section) => {
  await connectApp(standIn);
  await signIn(login);
  await waitForHome();
  if (section) await openSection(section);
};
