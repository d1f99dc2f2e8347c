import { createListeners } from '../utilities/listeners.js';
import { oneAtATime } from '../utilities/mutex.js';

const DRAFT_FORMAT = 1;

/**
 * Unfinished forms, each under its own key. A draft holds:
 * - `clientId`, its own from the start, so that it posts once however often the app is killed
 * - `form` and `line`, the values of the form and of a line that is open in its sheet, or null
 * - `sent`, null until it is sent with no answer, then `asIs` or, after an edit, `changed`
 * - `at`, when it was last stored
 */
export const createDrafts = ({ storage, clock, newId }) => {
  const blank = () => ({ clientId: newId(), form: null, line: null, sent: null, at: null });

  const read = async key => {
    const { format, ...content } = (await storage.readJson(key)) ?? { format: DRAFT_FORMAT };
    if (format !== DRAFT_FORMAT) throw new Error(`A draft is stored in format ${format}`);
    return { ...blank(), ...content };
  };

  const write = (key, content) =>
    content.form || content.line
      ? storage.write({ [key]: JSON.stringify({ format: DRAFT_FORMAT, ...content }) })
      : storage.remove([key]);

  const open = async key => {
    // The form still works, and what could not be read is not written over.
    const stored = await read(key).catch(() => null);
    const health = createListeners();
    let content = stored ?? blank();
    let isStorable = stored !== null;

    const store = oneAtATime(async () => {
      if (!stored) return;
      isStorable = await write(key, content).then(
        () => true,
        () => false
      );
      health.notify();
    });

    const update = changes => {
      content = { ...content, ...changes, at: new Date(clock.now()).toISOString() };
      return store();
    };

    return {
      get: () => content,
      /** Resolves once the changes are stored, or have failed to be. */
      update,
      /** Ends this draft and starts the next, which may begin with a `form` and `line`. */
      restart: start => update({ ...blank(), ...start }),
      isStorable: () => isStorable,
      onStored: health.subscribe,
    };
  };

  return { open };
};
