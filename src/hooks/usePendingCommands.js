import { useServices } from './useServices.js';
import { useShop } from './useShop.js';

/** The commands that the server is not known to have, oldest first; of one `kind` if given. */
export const usePendingCommands = kind => {
  const { engine } = useServices();
  return useShop(
    () =>
      engine
        .pending()
        .filter(({ command }) => !kind || command.kind === kind)
        .map(({ command, state }) => ({ problem: null, ...command, state })),
    [engine, kind]
  );
};
