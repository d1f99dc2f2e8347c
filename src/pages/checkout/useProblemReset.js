import { useEffect } from 'react';

/** Takes back what `onProblem(field, text)` was told, once that field and its text are gone. */
export const useProblemReset = (field, onProblem) =>
  useEffect(() => () => onProblem(field, undefined), [field, onProblem]);
