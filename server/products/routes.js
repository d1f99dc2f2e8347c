import { goodsOfScan, readScan } from '../../domain/codes.js';
import { GOODS_HANDLERS, OWNER, STOCK_KEEPERS } from '../../domain/roles.js';
import {
  productChangesSchema,
  productImportSchema,
  productSchema,
} from '../../domain/schemas/catalogue.js';
import { code, name, pageSchema, queryFlag } from '../../domain/schemas/fields.js';
import { command, lookup } from '../commands/defineRoute.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { nameKeyOf } from '../records/namedRecords.js';
import { whereGiven } from '../storage/companyTables.js';
import { findBarcodeHolders } from './barcodes.js';
import { acceptCostWarning, listCostWarnings } from './costWarnings.js';
import { importProducts } from './importProducts.js';
import { PRODUCT_KIND } from './productKind.js';

const idWithBarcode = async (tables, barcode) => {
  const { barcodeKeys, label } = readScan(barcode);
  const holders = await findBarcodeHolders(tables, barcodeKeys.concat(label?.barcodeKeys ?? []));
  const holderOf = keys => keys.map(key => holders.get(key)).find(Boolean);
  return goodsOfScan({ barcodeKeys, label }, holderOf)?.product.id ?? '';
};

const narrowProducts = async (rows, query, { tables }) =>
  rows.$call(
    whereGiven({
      id: query.barcode && (await idWithBarcode(tables, query.barcode)),
      nameKey: query.name && nameKeyOf(query.name),
      archived: query.archived ? undefined : 0,
    })
  );

export const PRODUCT_ROUTES = [
  ...namedRecordRoutes(PRODUCT_KIND, {
    readers: GOODS_HANDLERS,
    editors: STOCK_KEEPERS,
    schema: productSchema,
    changesSchema: productChangesSchema,
    filters: { barcode: code.optional(), name: name.optional(), archived: queryFlag.optional() },
    narrow: narrowProducts,
  }),
  lookup('GET /cost-warnings', {
    summary: 'List the products whose minimum price is under their latest cost',
    roles: OWNER,
    schema: pageSchema,
    run: listCostWarnings,
  }),
  command('DELETE /products/:id/cost-warning', {
    summary: "Keep a product's prices although they are under its cost",
    roles: OWNER,
    run: acceptCostWarning,
  }),
  command('POST /product-imports', {
    summary: 'Add many products, with their opening stock',
    roles: OWNER,
    schema: productImportSchema,
    run: importProducts,
  }),
];
