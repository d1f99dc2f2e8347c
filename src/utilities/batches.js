/** A list cut into lists of at most `size`. */
export const inBatches = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size)
  );

const RECORDS_PER_SLICE = 4096;

/** Calls `work` for each item, which stands for `weight` records, and lets a long list be drawn over. */
export const inSlices = async (items, work, weight = 1) => {
  const slices = inBatches(items, Math.ceil(RECORDS_PER_SLICE / weight));
  for (const slice of slices) {
    if (slice !== slices[0]) await new Promise(resolve => setTimeout(resolve, 0));
    slice.forEach(work);
  }
};
