import throttle from 'lodash.throttle';
import { useCallback, useEffect, useMemo, useState } from 'react';

/**
 * A search field's `text`, and the trimmed `query` that follows it at most once an interval. The
 * first change and the last always come through, the first in the same render as the text.
 */
export const usePacedText = intervalMs => {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const pace = useMemo(() => throttle(setQuery, intervalMs), [intervalMs]);
  useEffect(() => pace.cancel, [pace]);

  const type = useCallback(
    typed => {
      setText(typed);
      pace(typed.trim());
      if (!typed) pace.flush();
    },
    [pace]
  );

  return { text, query, type };
};
