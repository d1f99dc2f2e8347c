import { COPY_TABLES, chunksOf } from '../../domain/chunks.js';
import { GOODS_HANDLERS } from '../../domain/roles.js';
import { searchKey } from '../../domain/searchKey.js';

// A first load in the form that a phone stores. Making that form takes a phone many times longer.

export const RECORDS_IN_PACKED_PAGE = 10_000;

const codeSource = (type, codes) => ({
  type,
  key: ['id'],
  rows: tables => tables.db.selectFrom(codes(tables).as('codes')).selectAll(),
  toRecord: row => row,
});

const CODE_SOURCES = [
  codeSource('barcode', tables =>
    tables
      .from('products')
      .select(['barcodeKey as id', 'id as owner'])
      .where('barcodeKey', 'is not', null)
      .unionAll(tables.from('moreBarcodes').select(['key as id', 'productId as owner']))
  ),
  codeSource('serialCode', tables =>
    tables.from('serialCodes').select(['key as id', 'serialId as owner'])
  ),
];

/** What a packed load walks after the records: which product or unit each code finds. */
export const codeSourcesFor = role => (GOODS_HANDLERS.includes(role) ? CODE_SOURCES : []);

/** A page's `items`, with names ready to search. If it `isWalk`, its live records become `chunks`. */
export const packItems = (items, { isWalk }) => {
  const walked = new Map();
  const others = [];
  // A walk meets records that its reader may not see, such as another branch's request to the owner.
  for (const item of items.filter(({ type, record }) => record || !isWalk || !COPY_TABLES[type])) {
    const { type, record } = item;
    if (record && ['product', 'customer'].includes(type)) record.searchKey = searchKey(record.name);
    if (!isWalk || !COPY_TABLES[type]) others.push(item);
    else if (walked.has(type)) walked.get(type).push(record);
    else walked.set(type, [record]);
  }
  return { items: others, chunks: [...walked].flatMap(table => chunksOf(...table)) };
};
