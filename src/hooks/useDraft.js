import { createContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectSessionKey } from '../selectors/session.js';
import { useServices } from './useServices.js';

/** The draft of the form that a field or sheet is in. */
export const DraftContext = createContext(null);

/** The signed-in employee's draft of this name, or null while it is being read. */
export const useDraft = name => {
  const { drafts } = useServices();
  const key = `${useSelector(selectSessionKey)}/${name}`;
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    let isWanted = true;
    drafts.open(key).then(draft => isWanted && setOpened({ key, draft }));
    return () => {
      isWanted = false;
    };
  }, [drafts, key]);

  return opened?.key === key ? opened.draft : null;
};
