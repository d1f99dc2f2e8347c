import { screen } from '@testing-library/react-native';

import { issueFirstUseCode } from '../../server/companies/firstUse.js';
import { phone, setConnected } from '../support/native/phone.js';
import {
  connectApp,
  launchApp,
  press,
  renderApp,
  signIn,
  startSampleShop,
  startStandIn,
  type,
  waitForHome,
} from '../support/renderApp.js';
import { PASSWORD } from '../support/apiClient.js';

const HOME = "Today's sales";

describe('first use', () => {
  test('an address where no server answers is refused and kept', async () => {
    const standIn = await startStandIn();
    standIn.set({ offline: true });
    await connectApp(standIn);

    expect(await screen.findByText(/No connection|No shop server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(standIn.url);

    standIn.set({ offline: false });
    await press('Connect');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('an empty server takes only its own code, and the new company opens in Setup', async () => {
    const standIn = await startStandIn({ isEmpty: true });
    const code = await issueFirstUseCode(standIn.services().database);
    await connectApp(standIn);
    await type('One-time code', 'guess');
    await type('Shop name', 'Baraka');
    await type('Your name', 'Aziz');
    await type('Login', 'aziz');
    await type('Password', PASSWORD);
    await press('Create shop');
    expect(
      await screen.findByText('This is not the code that the server printed')
    ).toBeOnTheScreen();

    await type('One-time code', code);
    await press('Create shop');
    expect(await screen.findByRole('button', { name: 'Add warehouse' })).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('a wrong password says so and keeps what was typed', async () => {
    const { standIn } = await startSampleShop();
    await connectApp(standIn);
    await signIn('cashier', 'not the password');

    expect(await screen.findByText('Wrong login or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('Login')).toHaveDisplayValue('cashier');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the password');
  });

  test('a first load that is cut off says so, and resumes', async () => {
    const { standIn } = await startSampleShop();
    standIn.set({ offline: ({ path }) => path === '/changes' });
    await connectApp(standIn);
    await signIn('cashier');
    expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();

    standIn.set({ offline: false });
    await press('Try again');
    expect(await screen.findByText(HOME)).toBeOnTheScreen();
  });

  test('a 401 returns to sign-in, says why and remembers the login', async () => {
    const { standIn } = await startSampleShop();
    await renderApp(standIn, 'cashier');
    standIn.set({ unauthorized: true });
    await press(/^Sync:/);
    await press('Sync now');

    expect(await screen.findByText('Your session has ended. Sign in again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Login')).toHaveDisplayValue('cashier');
  });

  test("after a sign-out the next employee has none of the last one's screens", async () => {
    const { standIn } = await startSampleShop();
    await renderApp(standIn, 'owner');
    await press('Sign out');
    await signIn('collector');

    expect(await screen.findByTestId('tile-Collection')).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-Setup')).toBeNull();
  });

  test('a chosen language shows at once and outlives a relaunch', async () => {
    const { standIn } = await startSampleShop();
    await connectApp(standIn);
    await type('Login', 'cashier');
    await press('Русский', 'radio');
    expect(await screen.findByLabelText('Логин')).toHaveDisplayValue('cashier');

    await launchApp(standIn);
    expect(await screen.findByRole('button', { name: 'Войти' })).toBeOnTheScreen();
  });
});

describe('biometric unlock', () => {
  const signInAndAnswerOffer = async answer => {
    const { standIn } = await startSampleShop();
    phone.biometrics.enrolled = true;
    await connectApp(standIn);
    await signIn('cashier');
    await press(answer);
    await waitForHome();
    return standIn;
  };

  test('acceptance check 12: relaunch and fail biometrics, and the password prompt appears', async () => {
    const standIn = await signInAndAnswerOffer('Turn on');
    phone.biometrics.passes = false;
    await launchApp(standIn);

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(phone.biometrics.prompts).toHaveLength(1);
    expect(screen.getByText('Not recognised. Enter your password')).toBeOnTheScreen();
    expect(screen.queryByText(HOME)).toBeNull();

    await type('Password', PASSWORD);
    await press('Sign in');
    expect(await screen.findByText(HOME)).toBeOnTheScreen();
  });

  test('a recognised face opens Home with no password', async () => {
    const standIn = await signInAndAnswerOffer('Turn on');
    await launchApp(standIn);

    expect(await screen.findByText(HOME)).toBeOnTheScreen();
    expect(phone.biometrics.prompts).toHaveLength(1);
  });

  test('with no network the fallback takes the right password and no other', async () => {
    const standIn = await signInAndAnswerOffer('Turn on');
    phone.biometrics.passes = false;
    standIn.set({ offline: true });
    await setConnected(false);
    await launchApp(standIn);

    await signIn('cashier', 'not the password');
    expect(await screen.findByText('Wrong login or password')).toBeOnTheScreen();
    await signIn('cashier');
    expect(await screen.findByText(HOME)).toBeOnTheScreen();
  });

  test('a declined offer is not made again, and Home has the switch', async () => {
    const standIn = await signInAndAnswerOffer('Not now');
    await press('Sign out');
    await signIn('cashier');
    await press('Face or fingerprint unlock', 'switch');
    await screen.findByRole('switch', { checked: true });

    await launchApp(standIn);
    await waitForHome();
    expect(phone.biometrics.prompts).toHaveLength(1);
  });

  test('a phone with nothing enrolled is offered nothing', async () => {
    const { standIn } = await startSampleShop();
    await renderApp(standIn, 'cashier');
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
