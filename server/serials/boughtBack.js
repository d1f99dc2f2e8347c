import { RuleError } from '../../domain/errors.js';

/** Throws if a unit of a sale has been bought back since, as a void would pay for it a second time. */
export const refuseIfBoughtBack = async (tables, { clientId, lines }) => {
  const ids = lines.map(line => line.serialId).filter(Boolean);
  const units = (await tables.findAll('serials', 'id', ids)).filter(unit => unit.batchId);
  if (units.length === 0) return;
  const sold = await tables.find('commands', { clientId });
  const batchIds = units.map(unit => unit.batchId);
  const batches = await tables.findByKey('batches', 'id', batchIds);
  const isBoughtBack = ({ id, batchId }) => {
    const { seq, earlier } = batches.get(batchId);
    return JSON.parse(earlier)?.units[id]?.status === 'sold' && seq > sold.seq;
  };
  const names = units.filter(isBoughtBack).map(unit => JSON.parse(unit.codes)[0]);
  if (names.length === 0) return;
  const message = `${names.join(', ')} has been bought back, so its sale stands`;
  throw new RuleError('has_return', message, { reason: 'boughtBack', names });
};
