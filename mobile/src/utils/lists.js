/** Replaces the element that has the ID of `record`, or prepends `record` if there is none. */
export function upsertById(records, record) {
  if (!records.some(({ id }) => id === record.id)) return [record, ...records];
  return records.map((current) => (current.id === record.id ? record : current));
}

export function removeById(records, removedId) {
  return records.filter(({ id }) => id !== removedId);
}

/** Sorts `records` in the order of `ids`. Records that `ids` omits go last. */
export function sortByIds(records, ids) {
  const getRank = ({ id }) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...records].sort((first, second) => getRank(first) - getRank(second));
}
