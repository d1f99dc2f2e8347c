import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { phone } from './phone.js';

export const useCameraDevice = () =>
  phone.camera.present ? { hasTorch: phone.camera.hasTorch } : undefined;

export const useCameraPermission = () => {
  const [status, setStatus] = useState(phone.camera.permission);
  return {
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission: async () => {
      phone.camera.permission = phone.camera.grants ? 'authorized' : 'denied';
      setStatus(phone.camera.permission);
      return phone.camera.grants;
    },
  };
};

export const Camera = props => {
  const { isActive, onStarted, onStopped } = props;
  useEffect(() => {
    const { camera } = phone;
    camera.live = props;
    return () => {
      camera.live = null;
    };
  });
  useEffect(() => (isActive ? onStarted() : onStopped()), [isActive, onStarted, onStopped]);
  return <View testID="camera" />;
};
