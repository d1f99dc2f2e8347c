import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCamera } from '../../device/camera.js';

/** Whether a page's camera is open. `canScan` is false when it is denied or absent: hide the button. */
export const useCameraSwitch = () => {
  const { status, request } = useCamera();
  const [isWanted, setIsWanted] = useState(false);
  const canScan = status === 'ready' || status === 'unasked';

  const open = async () => {
    Keyboard.dismiss();
    setIsWanted(status === 'ready' || (await request()));
  };

  return { canScan, isOpen: isWanted && canScan, open, close: () => setIsWanted(false) };
};
