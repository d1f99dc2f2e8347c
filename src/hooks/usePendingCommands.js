import { useServices } from './useServices.js';
import { useShop } from './useShop.js';

const NONE = [];

/** The commands that the server is not known to have, oldest first; of one `kind` if given. */
export const usePendingCommands = kind => {
  const { engine } = useServices();
  return useShop(() => {
    const commands = engine
      .pending()
      .filter(({ command }) => !kind || command.kind === kind)
      .map(({ command, state }) => ({ problem: null, ...command, state }));
    return commands.length > 0 ? commands : NONE;
  }, [engine, kind]);
};
