const compareKeys = (a, b) => Number(a > b) - Number(a < b);

/** The items in the order of one column. Keys are read once, since a list may hold 50,000 items. */
export const sortItems = (items, sortBy, descending) => {
  const direction = descending ? -1 : 1;
  return items
    .map(item => {
      const key = sortBy(item);
      return { item, key: typeof key === 'string' ? key.toLowerCase() : key };
    })
    .sort((a, b) => direction * compareKeys(a.key, b.key))
    .map(({ item }) => item);
};

/** Puts a `{ sectionTitle }` entry before each run of items that share a section. */
export const withSectionTitles = (items, sectionOf) => {
  let current;
  return items.flatMap(item => {
    const sectionTitle = sectionOf(item);
    if (sectionTitle === current) return [item];
    current = sectionTitle;
    return [{ sectionTitle }, item];
  });
};
