import { act, render, renderHook } from '@testing-library/react-native';

import { CodeCamera, useCamera } from '../../src/device/camera.js';
import { phone, showFrame } from '../support/native/phone.js';

const ignore = () => {};
const camera = props => <CodeCamera active onCodes={ignore} onError={ignore} {...props} />;

test.each([
  [{ permission: 'authorized' }, 'ready'],
  [{ permission: 'not-determined' }, 'unasked'],
  [{ permission: 'denied' }, 'denied'],
  [{ permission: 'restricted' }, 'denied'],
  [{ present: false }, 'absent'],
])('a camera with %j is %s', (state, status) => {
  Object.assign(phone.camera, state);
  expect(renderHook(useCamera).result.current.status).toBe(status);
});

test.each([
  [true, 'ready'],
  [false, 'denied'],
])('asking for the camera, when the answer is %s, leaves it %s', async (grants, status) => {
  Object.assign(phone.camera, { permission: 'not-determined', grants });
  const { result } = renderHook(useCamera);

  expect(await act(() => result.current.request())).toBe(grants);
  expect(result.current.status).toBe(status);
});

test('each frame is reported whole, less the codes that hold no text', async () => {
  const onCodes = jest.fn();
  const barcode = { value: '4780000123454', format: 'ean-13' };
  const marking = { value: '\x1d010478000012345421Ab3\x1d91UZF0', format: 'data-matrix' };
  render(camera({ onCodes }));

  await showFrame(barcode, { value: undefined, format: 'qr-code' }, marking);
  await showFrame();

  expect(onCodes.mock.calls).toEqual([[[barcode, marking]], [[]]]);
});

test('a code above or below the strip that is shown is left out', async () => {
  const onCodes = jest.fn();
  render(camera({ onCodes }));
  await showFrame(...[100, 450, 470, 810, 830].map(along => ({ value: `at ${along}`, along })));

  expect(onCodes.mock.lastCall[0].map(({ value }) => value)).toEqual(['at 470', 'at 810']);
});

test('the scanner keeps one list of formats, as a new list would restart it', () => {
  const { rerender } = render(camera());
  const { barcodeFormats } = phone.camera.live.outputs[0];
  rerender(camera({ torch: true }));

  expect(phone.camera.live.outputs[0].barcodeFormats).toBe(barcodeFormats);
});

test('the torch is set only on a running camera that has one', () => {
  const { rerender } = render(camera({ torch: true }));
  expect(phone.camera.live.torchMode).toBe('on');

  rerender(camera({ torch: false }));
  expect(phone.camera.live.torchMode).toBe('off');

  rerender(camera({ torch: true, active: false }));
  expect(phone.camera.live.torchMode).toBeUndefined();

  phone.camera.hasTorch = false;
  rerender(camera({ torch: true }));
  expect(phone.camera.live.torchMode).toBeUndefined();
});

test('with no back camera, the view is empty and does not throw', () => {
  phone.camera.present = false;
  expect(render(camera()).toJSON()).toBeNull();
});
