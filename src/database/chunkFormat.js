/** Which of `count` chunks, a power of two, holds an id. Part of the stored format: FNV-1a. */
export const chunkOf = (id, count) => {
  if (count === 1) return 0;
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index += 1) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  }
  return (hash ^ (hash >>> 16)) & (count - 1);
};

const isSameList = (one, other) =>
  one.length === other.length && one.every((each, index) => each === other[index]);

/** Records as `[[fields, row, row...], ...]`, which halves what the app must read to start. */
export const packRecords = records => {
  const groups = [];
  let group = null;
  for (const record of records) {
    const fields = Object.keys(record);
    if (!group || !isSameList(group[0], fields)) {
      group = [fields];
      groups.push(group);
    }
    group.push(fields.map(field => record[field]));
  }
  return JSON.stringify(groups);
};

const recordsOf = groups =>
  groups.flatMap(([fields, ...rows]) =>
    rows.map(row => {
      const record = {};
      for (let index = 0; index < fields.length; index += 1) record[fields[index]] = row[index];
      return record;
    })
  );

/** The records that `packRecords` was given. */
export const unpackRecords = text => recordsOf(JSON.parse(text));

/** A map of id to record, where null deletes, as `[deleted ids, packed records]`. */
export const packPatch = patch => {
  const deleted = [...patch.keys()].filter(id => !patch.get(id));
  return `[${JSON.stringify(deleted)},${packRecords([...patch.values()].filter(Boolean))}]`;
};

/** The map that `packPatch` was given. */
export const unpackPatch = (text, idOf) => {
  const [deleted, groups] = JSON.parse(text);
  const records = recordsOf(groups).map(record => [idOf(record), record]);
  return new Map([...deleted.map(id => [id, null]), ...records]);
};
