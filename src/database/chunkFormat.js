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

/** The records that `packRecords` was given. */
export const unpackRecords = text =>
  JSON.parse(text).flatMap(([fields, ...rows]) =>
    rows.map(row => {
      const record = {};
      for (let index = 0; index < fields.length; index += 1) record[fields[index]] = row[index];
      return record;
    })
  );
