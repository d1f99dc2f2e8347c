import { lruMemoize } from '@reduxjs/toolkit';

import { searchKey } from '../../../domain/searchKey.js';

/** The archived ones of any type of record. Products and customers say so with `deleted`. */
export const archivedAmong = lruMemoize(records =>
  records.filter(record => record.deleted || record.active === false)
);

/** The records whose name has every typed word. The search index leaves archived ones out. */
export const namedLike = (records, query) => {
  if (!query.trim()) return records;
  const words = searchKey(query).split(' ');
  return records.filter(record => {
    const name = record.searchKey ?? searchKey(record.name);
    return words.every(word => word && name.includes(word));
  });
};
