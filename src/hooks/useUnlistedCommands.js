import { useState } from 'react';

import { useServices } from './useServices.js';
import { useShop } from './useShop.js';

const NONE = [];

/**
 * This phone's commands that a `query` read with `adds` is not sure to show, oldest first; of one
 * `kind` if given. Each is `pending` until the server has it, and stays until a read has it too.
 */
export const useUnlistedCommands = (query, kind) => {
  const { engine } = useServices();
  // A query that is still loading has no mark, and what was on the screen stays meanwhile.
  const [mark, setMark] = useState(engine.takeMark);
  if (query.mark && query.mark !== mark) setMark(query.mark);

  return useShop(() => {
    const commands = engine.commandsAfter(mark).filter(command => !kind || command.kind === kind);
    return commands.length > 0 ? commands : NONE;
  }, [engine, mark, kind]);
};
