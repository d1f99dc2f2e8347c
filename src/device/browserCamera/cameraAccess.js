import { createListeners } from '../../utilities/listeners.js';

const BACK_CAMERA = {
  video: { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } },
};
const STATUS_BY_PERMISSION = { granted: 'ready', prompt: 'unasked', denied: 'denied' };
const STATUS_BY_FAILURE = { NotAllowedError: 'denied', NotFoundError: 'absent' };

const listeners = createListeners();
let access = { status: 'absent', hasTorch: false };

const update = change => {
  access = { ...access, ...change };
  listeners.notify();
};

const findCamera = async () => {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!devices.some(device => device.kind === 'videoinput')) return;
  update({ status: 'unasked' });
  // Some browsers cannot be asked about this permission; there the first use tells.
  const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  if (!permission) return;
  permission.onchange = () => update({ status: STATUS_BY_PERMISSION[permission.state] });
  permission.onchange();
};

// A page served over plain HTTP from another computer is offered no camera at all.
if (navigator.mediaDevices) findCamera();

/** What is known of the browser's camera, in the shape that `useSyncExternalStore` takes. */
export const cameraAccess = {
  read: () => access,
  subscribe: listeners.subscribe,
};

/** Starts the back camera, asking for it if need be, and resolves with its video track. */
export const openCameraTrack = async () => {
  try {
    const [track] = (await navigator.mediaDevices.getUserMedia(BACK_CAMERA)).getVideoTracks();
    update({ status: 'ready', hasTorch: Boolean(track.getCapabilities?.().torch) });
    return track;
  } catch (error) {
    if (error.name in STATUS_BY_FAILURE) update({ status: STATUS_BY_FAILURE[error.name] });
    throw error;
  }
};
