/** Partitions `items` into the connected components of the symmetric relation `listNeighbors`. */
export function findConnectedComponents(items, listNeighbors) {
  const visitedItems = new Set();
  const components = [];
  for (const item of items) {
    if (visitedItems.has(item)) continue;
    visitedItems.add(item);
    const component = [item];
    for (let index = 0; index < component.length; index += 1) {
      for (const neighbor of listNeighbors(component[index])) {
        if (visitedItems.has(neighbor)) continue;
        visitedItems.add(neighbor);
        component.push(neighbor);
      }
    }
    components.push(component);
  }
  return components;
}
