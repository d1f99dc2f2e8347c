// A bare page around the browser's camera, which tests steer and read through `window.device`.
import { createElement, useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { CodeCamera, useCamera } from '../../../src/device/camera.web.js';

const device = { errors: [], frames: 0, codes: [] };
window.device = device;

const onCodes = codes => Object.assign(device, { codes, frames: device.frames + 1 });
const onError = error => device.errors.push(error.name);

const CameraProbe = () => {
  const { status, request } = useCamera();
  const [active, setActive] = useState(false);
  useEffect(() => {
    Object.assign(device, { status, request, setActive });
  }, [status, request]);
  return createElement(CodeCamera, { active, onCodes, onError, style: { height: 190 } });
};

createRoot(document.getElementById('root')).render(createElement(CameraProbe));
