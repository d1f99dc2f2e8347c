import { useState } from 'react';

import { DraftContext, useDraft } from '../../hooks/useDraft.js';
import { SavedDraft } from './SavedDraft.js';
import { UnsavedDraft } from './UnsavedDraft.js';

/**
 * A long `ShopForm` that posts to `path`, and is kept on the phone as `name` until it is saved or
 * discarded. `describeSaved(record)` gives the `{ text, hint, another }` that then take its place,
 * unless there is an `onSaved` to move on with and the answer held no surprise.
 */
export const DraftForm = ({ name, describeSaved, onSaved, ...formProps }) => {
  const draft = useDraft(name);
  const [saved, setSaved] = useState(null);
  const [restarts, setRestarts] = useState(0);

  const restart = () => {
    setSaved(null);
    setRestarts(restarts + 1);
  };

  const finish = outcome =>
    onSaved && !outcome.isFound ? onSaved(outcome.record) : setSaved(outcome);

  if (!draft) return null;
  if (saved) return <SavedDraft {...saved} {...describeSaved(saved.record)} onAnother={restart} />;
  return (
    <DraftContext value={draft}>
      <UnsavedDraft
        {...formProps}
        key={restarts}
        draft={draft}
        onSaved={finish}
        onDiscarded={restart}
      />
    </DraftContext>
  );
};
