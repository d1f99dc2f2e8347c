import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { cameraAccess, openCameraTrack } from './browserCamera/cameraAccess.js';

// Decoding runs on the page's own thread, so taps and painting get a turn between frames.
const FRAME_GAP_MS = 60;

const request = async () => {
  try {
    (await openCameraTrack()).stop();
    return true;
  } catch {
    return false;
  }
};

/** The back camera's status ('ready', 'unasked', 'denied', 'absent'); `request` resolves to whether it may be used. */
export const useCamera = () => ({
  ...useSyncExternalStore(cameraAccess.subscribe, cameraAccess.read),
  request,
});

const scan = async (video, { signal, onTrack, onCodes }) => {
  const track = await openCameraTrack();
  if (signal.aborted) return track.stop();
  signal.addEventListener('abort', () => track.stop());
  onTrack(track);
  video.srcObject = new MediaStream([track]);
  const [{ readCodes }] = await Promise.all([import('./browserCamera/readCodes.js'), video.play()]);
  while (!signal.aborted) {
    const codes = await readCodes(video);
    if (!signal.aborted) onCodes(codes);
    await new Promise(resolve => setTimeout(resolve, FRAME_GAP_MS));
  }
};

/** The live picture. Calls `onCodes([{ value, format }])` with those in view in each frame, or none. */
export const CodeCamera = ({ active, torch, onCodes, onError, style }) => {
  const video = useRef(null);
  const [track, setTrack] = useState(null);
  const { hasTorch } = useCamera();
  const reportCodes = useEffectEvent(onCodes);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!active) return undefined;
    const stopper = new AbortController();
    const { signal } = stopper;
    scan(video.current, { signal, onTrack: setTrack, onCodes: codes => reportCodes(codes) }).catch(
      error => signal.aborted || reportError(error)
    );
    return () => stopper.abort();
  }, [active]);

  useEffect(() => {
    if (!hasTorch || track?.readyState !== 'live') return;
    track
      .applyConstraints({ advanced: [{ torch: Boolean(torch) }] })
      .catch(error => reportError(error));
  }, [hasTorch, torch, track]);

  return (
    <View style={[styles.frame, style]}>
      <video ref={video} muted playsInline aria-hidden style={VIDEO_STYLE} />
    </View>
  );
};

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
