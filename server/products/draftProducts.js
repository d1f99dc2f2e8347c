import { barcodeKeysOf } from '../../domain/codes.js';
import { idTaken } from '../records/findRecord.js';
import { newNamedRow } from '../records/namedRecords.js';
import { findBarcodeHolders } from './barcodes.js';
import { productKindWith } from './productKind.js';

/**
 * Reads which ids and barcodes of some new products are taken. Gives `draft(product)`, which checks
 * one against those and the drafts before it, and gives its row for `saveDrafts`.
 */
export const prepareDrafts = async (context, products) => {
  const { tables } = context;
  const ids = products.map(each => each.id).filter(Boolean);
  const byId = await tables.findByKey('products', 'id', ids);
  const byBarcode = await findBarcodeHolders(tables, products.flatMap(barcodeKeysOf));
  const kind = productKindWith(() => byBarcode);
  return async product => {
    if (byId.has(product.id)) throw idTaken('product');
    const id = product.id ?? context.newId('product');
    const row = newNamedRow(kind, id, product.name, await kind.toColumns(context, product));
    byId.set(id, row);
    for (const key of barcodeKeysOf(product)) byBarcode.set(key, row);
    return row;
  };
};
