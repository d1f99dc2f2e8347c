import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { App } from '../../src/App.js';
import { adapters } from '../../src/device/adapters.js';
import { PASSWORD, signInClient } from './apiClient.js';
import { openSampleShop } from './sampleShop.js';
import { createStandIn } from './standIn.js';

const QUICK_PASSWORD_COST = 1;

// Screens wait on the real server's logic, which a busy machine slows.
configure({ asyncUtilTimeout: 15_000 });

const standIns = [];
const printError = console.error;

// Sync and navigation run on real timers, so the app changes between a test's steps by design.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
    if (!String(message).includes('was not wrapped in act')) printError(message, ...rest);
  });
});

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
  const signIn = login => signInClient(request, login);
  return { standIn, ...(await openSampleShop({ services: standIn.services(), signIn })) };
};

const takesTaps = element =>
  !element ||
  (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' && takesTaps(element.parent));

/** Waits until a control is there and takes taps. Of several, the last is on top. */
export const findControl = (name, role = 'button') =>
  waitFor(() => {
    const control = screen.getAllByRole(role, { name, busy: false }).at(-1);
    if (!takesTaps(control)) throw new Error(`Takes no taps: ${name}`);
    return control;
  });

/** Taps a control, once it is there and not busy. */
export const press = async (name, role) => {
  const control = await findControl(name, role);
  // The handler's promise is not awaited: it may be waiting on a question.
  await act(async () => void fireEvent.press(control));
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

// A failing `expect` would print the element's whole fiber at every try, which takes seconds.
export const waitUntilGone = text =>
  waitFor(() => {
    if (screen.queryAllByText(text).length > 0) throw new Error(`Still on the screen: ${text}`);
  });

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
