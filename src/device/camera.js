import { useState } from 'react';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { CODE_FORMATS } from './codeFormats.js';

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

/** The live picture. Calls `onCodes([{ value, format }])` for each frame read, empty ones too. */
export const CodeCamera = ({ active, torch, onCodes, onError, style }) => {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const scanner = useBarcodeScannerOutput({
    barcodeFormats: CODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onCodes(
        barcodes
          .filter(barcode => barcode.rawValue)
          .map(barcode => ({ value: barcode.rawValue, format: barcode.format }))
      ),
    onError,
  });
  if (!device) return null;

  // Android fails any torch call, even "off", on a camera that is stopped or has no torch.
  const canSetTorch = active && isRunning && device.hasTorch;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      device={device}
      isActive={active}
      outputs={[scanner]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      enableNativeTapToFocusGesture
      style={style}
    />
  );
};
