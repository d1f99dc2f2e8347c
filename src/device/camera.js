import { useRef, useState } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { CODE_FORMATS } from './codeFormats.js';
import { isInView } from './inView.js';

const IS_IOS = Platform.OS === 'ios';
// A Pro iPhone's lens is sharp only from 20 cm, and a zoomed picture makes the hand keep that far.
const ZOOM = IS_IOS ? 2 : undefined;
// iOS shrinks 'preview' frames to a size that it does not tell. Its 'full' ones are about 720p.
const RESOLUTION = IS_IOS ? 'full' : 'preview';

/** The sensor lies on its side. Android turns a code's box upright, and iOS does not. */
const isShown = ({ boundingBox: box }, sensor, view) => {
  if (!sensor || !view) return false;
  const screen = Dimensions.get('screen');
  const frame =
    screen.width > screen.height ? sensor : { width: sensor.height, height: sensor.width };
  const upright = IS_IOS
    ? { left: box.top, right: box.bottom, top: box.left, bottom: box.right }
    : box;
  return isInView(upright, frame, view);
};

const statusOf = (device, { hasPermission, canRequestPermission }) => {
  if (!device) return 'absent';
  if (hasPermission) return 'ready';
  return canRequestPermission ? 'unasked' : 'denied';
};

/** The back camera's status ('ready', 'unasked', 'denied', 'absent'); `request` resolves to whether it may be used. */
export const useCamera = () => {
  const device = useCameraDevice('back');
  const permission = useCameraPermission();
  return {
    status: statusOf(device, permission),
    hasTorch: Boolean(device?.hasTorch),
    request: permission.requestPermission,
  };
};

/** The live picture. Calls `onCodes([{ value, format }])` with those in view in each frame, or none. */
export const CodeCamera = ({ active, torch, onCodes, onError, style }) => {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const view = useRef(null);
  const scanner = useBarcodeScannerOutput({
    barcodeFormats: CODE_FORMATS,
    outputResolution: RESOLUTION,
    onBarcodeScanned: barcodes =>
      onCodes(
        barcodes
          .filter(code => code.rawValue && isShown(code, scanner.currentResolution, view.current))
          .map(code => ({ value: code.rawValue, format: code.format }))
      ),
    onError,
  });
  if (!device) return null;

  // Android fails any torch call, even "off", on a camera that is stopped or has no torch.
  const canSetTorch = active && isRunning && device.hasTorch;
  const torchMode = torch ? 'on' : 'off';
  return (
    <View style={style} onLayout={event => (view.current = event.nativeEvent.layout)}>
      <Camera
        device={device}
        isActive={active}
        outputs={[scanner]}
        torchMode={canSetTorch ? torchMode : undefined}
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onError={onError}
        enableNativeTapToFocusGesture
        allowHapticsAndSystemSoundsPlayback
        orientationSource="interface"
        zoom={ZOOM}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};
