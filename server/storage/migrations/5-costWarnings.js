import { createTables } from './createTables.js';

const TABLES = {
  // A product's latest cost, in the currency of its prices, if that was above its minimum.
  costWarnings: {
    text: ['productId', 'currency'],
    integer: ['tenant', 'cost', 'accepted'],
    key: ['tenant', 'productId'],
  },
};

/** Adds the table of products that a receipt left with a price under their cost. */
export const addCostWarnings = (db, dialect) => createTables(db, dialect, TABLES);
