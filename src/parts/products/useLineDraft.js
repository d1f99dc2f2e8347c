import { useContext } from 'react';

import { DraftContext } from '../../hooks/useDraft.js';

/** The values of the open line that its draft has `kept`, and the props that keep its form there. */
export const useLineDraft = () => {
  const draft = useContext(DraftContext);
  const kept = draft.get().line;
  return {
    kept,
    formProps: { isResumed: kept !== null, onValues: line => draft.update({ line }) },
  };
};
