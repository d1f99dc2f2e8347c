import { screen } from '@testing-library/react-native';

import { phone, showFrame } from '../support/native/phone.js';
import { connectApp, launchApp, press, startSampleShop, type } from '../support/renderApp.js';

test("the first-use page takes the join page's QR code as an HTTPS address", async () => {
  const { standIn } = await startSampleShop();
  await launchApp(standIn);
  await press('Scan the QR code');
  await screen.findByTestId('camera');
  await showFrame(
    { value: '4780000123454', format: 'ean-13' },
    { value: 'http://192.168.1.10:8080/join', format: 'qr-code' }
  );

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(standIn.requests.map(({ url }) => url)).toEqual([
    'https://192.168.1.10:8080/api/v1/health',
  ]);
});

test('a new address where nothing answers leaves the phone with its server', async () => {
  const { standIn } = await startSampleShop();
  await connectApp(standIn);
  await press('Change server');
  standIn.set({ offline: true });
  await type('Server address', '192.168.1.99:8080');
  await press('Connect');
  await screen.findByText(/No connection|No shop server|Nothing answers/);
  await press('Close');

  expect(await screen.findByText(standIn.url)).toBeOnTheScreen();
});

test('a phone that does not trust the server yet is led to the join page', async () => {
  const fetch = () =>
    Promise.reject(new TypeError('Trust anchor for certification path not found.'));
  await launchApp({ fetch });
  await type('Server address', '192.168.1.10:8080');
  await press('Connect');
  await press('Install the certificate');

  expect(phone.dialer.opened).toEqual(['http://192.168.1.10:8080/join']);
});
