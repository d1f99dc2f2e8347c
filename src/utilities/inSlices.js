import { inBatches } from '../../domain/inBatches.js';

const RECORDS_PER_SLICE = 1024;

/** Calls `work` for each item, which stands for `weight` records, and lets a long list be drawn over. */
export const inSlices = async (items, work, weight = 1) => {
  const slices = inBatches(items, Math.ceil(RECORDS_PER_SLICE / weight));
  for (const slice of slices) {
    if (slice !== slices[0]) await new Promise(resolve => setTimeout(resolve, 0));
    slice.forEach(work);
  }
};
