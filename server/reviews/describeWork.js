import { COMMANDS } from '../../domain/commands/index.js';
import { describeCommand } from '../../domain/commands/storedCommands.js';
import { contractRows } from '../contracts/contracts.js';
import { tableOf } from '../records/findRecord.js';

const findNamed = async (tables, type, id) => {
  if (type !== 'contract') return tables.find(tableOf(type), { id });
  const row = await contractRows(tables).where('contracts.id', '=', id).executeTakeFirst();
  return row && { customer: row };
};

/** A command as lists name it, for a phone that may lack its records. Null for any other kind. */
export const describeWork = async (tables, command) => {
  if (!COMMANDS[command.kind]) return null;
  const wanted = [];
  describeCommand(command, (...key) => void wanted.push(key));
  const found = new Map();
  for (const [type, id] of wanted) {
    if (id) found.set(`${type} ${id}`, await findNamed(tables, type, id));
  }
  return describeCommand(command, (type, id) => found.get(`${type} ${id}`));
};
