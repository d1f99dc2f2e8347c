const byKey = (a, b) => Number(a.key > b.key) - Number(a.key < b.key) || a.place - b.place;

/** The first `count` items of a stable sort by `keyOf`, without sorting the rest. */
export const firstInOrder = (items, count, keyOf) => {
  let kept = [];
  let cutoff = null;
  const trim = () => {
    kept = kept.sort(byKey).slice(0, count);
  };

  items.forEach((item, place) => {
    const key = keyOf(item);
    if (cutoff !== null && key >= cutoff) return;
    if (kept.push({ key, place }) < count * 2) return;
    trim();
    cutoff = kept[count - 1].key;
  });
  trim();
  return kept.map(({ place }) => items[place]);
};
