/** Groups `values` into a Map whose keys are in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
