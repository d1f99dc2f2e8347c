import { readFileSync } from 'node:fs';

import { inert } from './runtime.js';

const SENSOR = { width: 1280, height: 720 };
const NITRO = JSON.parse(readFileSync('node_modules/react-native-nitro-modules/package.json'));

/** Android gives a code's box upright, and iOS as the sensor lies: on its side. */
const boxAt = (platform, share) => {
  const [from, to] = [share * SENSOR.width - 40, share * SENSOR.width + 40];
  return platform === 'android'
    ? { left: 200, right: 520, top: from, bottom: to }
    : { left: from, right: to, top: 200, bottom: 520 };
};

/** The camera's Nitro objects. While it runs, `phone.showCamera(codes)` gives it one frame. */
export const cameraModules = (phone, { answer, global }) => {
  const lens = inert({ id: 'back', position: 'back', hasTorch: true, physicalDevices: [] });
  let scanner;

  // A code is `{ value, format, down }`, where `down` is its share of the way down the frame.
  const show = codes =>
    scanner.onBarcodeScanned(
      codes.map(({ value, format, down }) => ({
        rawValue: value,
        format,
        boundingBox: boxAt(phone.platform, down),
      }))
    );

  const done = () => answer(() => {});
  const session = inert({
    configure: () => answer(() => [inert({ setZoom: done, setTorchMode: done, configure: done })]),
    start: () => answer(() => void (phone.showCamera = show)),
    stop: () => answer(() => void (phone.showCamera = null)),
  });

  const HYBRID_OBJECTS = {
    CameraFactory: inert({
      cameraPermissionStatus: 'authorized',
      createDeviceFactory: () =>
        answer(() => inert({ cameraDevices: [lens], getDefaultCamera: () => lens })),
      createCameraSession: () => answer(() => session),
      createPreviewOutput: () => inert(),
      createOrientationManager: () => inert({ currentOrientation: 'up' }),
      createTapToFocusGestureController: () => inert(),
    }),
    BarcodeScannerFactory: {
      createBarcodeScannerOutput: options => (scanner = { ...options, currentResolution: SENSOR }),
    },
  };

  return {
    NitroModules: {
      install: () => {
        global.NitroModulesProxy = inert({
          version: NITRO.version,
          buildType: 'release',
          createHybridObject: name => HYBRID_OBJECTS[name] ?? inert(),
        });
      },
    },
  };
};
