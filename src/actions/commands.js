import { COMMANDS } from '../../domain/commands/index.js';
import { selectLastSyncAt } from '../selectors/sync.js';

/**
 * Stores and sends `{ kind, body }`, a write that also works offline. Resolves with
 * `{ status: 'posted', record }` or `{ status: 'queued' }`. A rejection means that nothing was kept.
 */
export const submitCommand =
  command =>
  (dispatch, getState, { engine }) => {
    const { kind, body } = command;
    const syncedAt = new Date(selectLastSyncAt(getState())).toISOString();
    const stamp = COMMANDS[kind].stamp?.(body, engine.shop, syncedAt);
    return engine.submit({ ...command, body: { ...body, ...stamp } });
  };

/** A write that needs the server. Resolves with its record once the copy shows it. */
export const sendWrite =
  (method, path, body) =>
  (dispatch, getState, { engine, newId }) => {
    const content = { ...body, clientId: body?.clientId ?? newId() };
    return engine.write(method, path, method === 'DELETE' ? { query: content } : { body: content });
  };

/** Sends a set-aside command again, and rejects if it fails again. */
export const retryCommand =
  clientId =>
  (dispatch, getState, { engine }) =>
    engine.retry(clientId);

/** The owner sends the command of an employee who can no longer sign in. */
export const sendForMaker =
  clientId =>
  (dispatch, getState, { engine }) =>
    engine.sendForMaker(clientId);
