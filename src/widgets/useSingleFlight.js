import { useRef, useState } from 'react';

/**
 * Wraps an action so that calls are ignored while its promise is unsettled. The guard is a ref,
 * because two taps in one frame would both see the old state.
 */
export const useSingleFlight = action => {
  const inFlight = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const run = async () => {
    if (inFlight.current) return;
    const result = action();
    if (!result?.then) return;
    inFlight.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      inFlight.current = false;
      setIsRunning(false);
    }
  };

  return [run, isRunning];
};
