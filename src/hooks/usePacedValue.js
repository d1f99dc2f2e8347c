import throttle from 'lodash.throttle';
import { useEffect, useMemo, useState } from 'react';

/** `value`, changing at most once an interval. The first change and the last always come through. */
export const usePacedValue = (value, intervalMs) => {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => throttle(setSettled, intervalMs), [intervalMs]);
  useEffect(() => void settle(value), [settle, value]);
  useEffect(() => settle.cancel, [settle]);
  return settled;
};
