import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import { findWrite, sendOrFind } from '../../actions/writes.js';
import { useReloadWhileFocused } from '../../hooks/useReloadWhileFocused.js';

/** The lines of a draft whose products the saved record lacks, as the start of the next draft. */
const leftOver = ({ form, line }, record) => {
  const isUnsaved = ({ productId }) => !record.lines.some(saved => saved.productId === productId);
  const lines = form?.lines?.filter(isUnsaved) ?? [];
  const openLine = line && isUnsaved(line) ? line : null;
  return lines.length > 0 || openLine ? { form: { ...form, lines }, line: openLine } : null;
};

/**
 * Posts a draft to `path` once, and watches for one that was sent with no answer. Either way
 * `onSaved` gets the `record`, whether it `isFound` after the fact, whether it `isEarlier` than the
 * form's last changes, and whether the next draft `hasLeftOver` lines.
 */
export const useDraftSending = (draft, path, onSaved) => {
  const dispatch = useDispatch();
  const isAsking = useRef(false);

  const finish = (clientId, outcome) => {
    if (draft.get().clientId !== clientId) return;
    const next = outcome.isEarlier ? leftOver(draft.get(), outcome.record) : null;
    draft.restart(next);
    onSaved({ ...outcome, hasLeftOver: next !== null });
  };

  /** Resolves with whether the draft turns out to be saved, and rejects with no server. */
  const findOut = async () => {
    const { clientId } = draft.get();
    const record = draft.get().sent && (await dispatch(findWrite(clientId)));
    if (!record) return false;
    const { sent, line } = draft.get();
    finish(clientId, { record, isFound: true, isEarlier: sent === 'changed' || line !== null });
    return true;
  };

  const post = async body => {
    if (draft.get().sent === 'changed' && (await findOut())) return;
    const { clientId } = draft.get();
    await draft.update({ sent: 'asIs' });
    try {
      const outcome = await dispatch(sendOrFind('POST', path, { ...body, clientId }));
      finish(clientId, { ...outcome, isFound: outcome.isEarlier });
    } catch (error) {
      // These say nothing of what the server holds; any other refusal means that it holds nothing.
      const isInDoubt = ['offline', 'signed_out', 'client_id_reused'].includes(error.code);
      if (!isInDoubt) draft.update({ sent: null });
      throw error;
    }
  };

  const whileAsking = async work => {
    isAsking.current = true;
    try {
      await work();
    } finally {
      isAsking.current = false;
    }
  };

  const watch = useLatestCallback(() => isAsking.current || whileAsking(findOut).catch(() => {}));
  useReloadWhileFocused(watch, true);

  return { send: body => whileAsking(() => post(body)), findOut };
};
