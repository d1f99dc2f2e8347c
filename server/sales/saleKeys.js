import { serialKey } from '../../domain/codes.js';
import { numberIn } from '../records/numberIn.js';
import { findSerialId, toSerial } from '../serials/serials.js';
import { precompiled } from '../storage/store.js';

const addKey = precompiled((db, $) =>
  db
    .insertInto('saleKeys')
    .values({ tenant: $.tenant, key: $.key, number: $.number })
    .onConflict(conflict => conflict.doNothing())
);

const referenceKey = text => text.replace(/[\s#-]/g, '').toUpperCase();

/** Makes a sale findable by its reference, and by each of its serials. */
export const indexSale = async (store, { number, reference, lines }) => {
  const codes = lines.map(line => line.serialCode).filter(Boolean);
  for (const key of [referenceKey(reference), ...codes.map(serialKey)]) {
    await store.run(addKey, { key, number });
  }
};

/** Makes a unit's sales findable by its new first code. The one on their receipts still finds them. */
export const reindexSalesOfUnit = async (store, { id, code }, newCode) => {
  const numbers = store.from('saleKeys').select('number').where('key', '=', serialKey(code));
  const lines = store.from('saleLines').select('saleNumber').where('saleNumber', 'in', numbers);
  for (const { saleNumber } of await lines.where('serialId', '=', id).execute()) {
    await store.run(addKey, { key: serialKey(newCode), number: saleNumber });
  }
};

/** The keys under which `text` may have been indexed. Any of a unit's codes finds its sales. */
const saleKeysFor = async ({ store, now }, text) => {
  const id = await findSerialId(store, text);
  const code = id ? toSerial(await store.find('serials', { id }), now).code : text;
  return [referenceKey(text), serialKey(code)];
};

/** A subquery of the numbers of the sales that `text` names by number, reference or serial. */
export const numbersNamedBy = async (context, text) => {
  const { store } = context;
  const number = numberIn(text);
  return store
    .from('saleKeys')
    .select('number')
    .where('key', 'in', await saleKeysFor(context, text))
    .$if(number !== null, found =>
      found.unionAll(store.from('sales').select('number').where('number', '=', number))
    );
};
