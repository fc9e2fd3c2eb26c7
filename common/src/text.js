/** Counts Unicode code points, the unit of every length limit. `String.length` counts 𠮷 as 2. */
export function countCodePoints(text) {
  return Array.from(text).length;
}
