import { sendWrite } from './commands.js';

/** The record that the employee's write saved, once the copy shows it, or null if it saved none. */
export const findWrite =
  clientId =>
  async (dispatch, getState, { engine }) => {
    const answer = await engine.findWrite(clientId);
    if (answer) await engine.syncNow();
    return answer;
  };

/**
 * Sends a write, and if no answer comes asks the server whether it arrived. Resolves with
 * `{ record, isEarlier }`, where `isEarlier` means that its clientId had already saved other content.
 */
export const sendOrFind =
  (method, path, body) =>
  async (dispatch, getState, { engine }) => {
    try {
      return { record: await dispatch(sendWrite(method, path, body)), isEarlier: false };
    } catch (error) {
      const isEarlier = error.code === 'client_id_reused';
      const isRefused = !isEarlier && error.code !== 'offline';
      // A refusal often means that the copy is behind, and the form must show what changed.
      if (isRefused) engine.syncNow();
      // After one timeout, nobody should wait out another.
      if (isRefused || error.details?.cause === 'timeout') throw error;
      const record = await dispatch(findWrite(body.clientId)).catch(() => null);
      if (!record) throw error;
      return { record, isEarlier };
    }
  };
