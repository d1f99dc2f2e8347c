import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from './useServices.js';

/** Calls `reload` on focus, then after each pull that brings something or finds the read stale. */
export const useReloadWhileFocused = (reload, isStale) => {
  const { engine } = useServices();
  const stale = useRef(isStale);
  useEffect(() => {
    stale.current = isStale;
  }, [isStale]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return engine.onPulled(hasNews => (hasNews || stale.current) && reload());
    }, [engine, reload])
  );
};
