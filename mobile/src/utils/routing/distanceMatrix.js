import { getDistance } from '@meguri/common/map/distance';
import FlatQueue from 'flatqueue';
import { areWaypointsConnected, forEachLaneLink } from './junctions';

function createAdjacencyLists(network) {
  const adjacencyLists = network.junctions.map(() => []);
  forEachLaneLink(network, (from, to, length) => {
    adjacencyLists[from.junctionIndex].push({ node: to, length });
    adjacencyLists[to.junctionIndex].push({ node: from, length });
  });
  return adjacencyLists;
}

/** Dijkstra's algorithm from `waypoint` to every junction. ngraph.path only searches between two nodes. */
function measureJunctionDistances(adjacencyLists, waypoint) {
  const distances = new Float64Array(adjacencyLists.length).fill(Infinity);
  const queue = new FlatQueue();

  function relaxLinks(links, baseDistance) {
    for (const { node, length } of links) {
      if (baseDistance + length >= distances[node.junctionIndex]) continue;
      distances[node.junctionIndex] = baseDistance + length;
      queue.push(node.junctionIndex, baseDistance + length);
    }
  }

  relaxLinks(waypoint.links, 0);
  while (queue.length > 0) {
    const distance = queue.peekValue();
    const junctionIndex = queue.pop();
    if (distance === distances[junctionIndex]) relaxLinks(adjacencyLists[junctionIndex], distance);
  }
  return distances;
}

function measureWaypointDistance(from, to, junctionDistances) {
  if (from.lane === to.lane || !areWaypointsConnected(from, to)) return getDistance(from.point, to.point);

  let distance = Infinity;
  for (const { node, length } of to.links) {
    distance = Math.min(distance, junctionDistances[node.junctionIndex] + length);
  }
  return distance;
}

/**
 * Computes the symmetric matrix of walking distances. Unconnected waypoints get their straight-line
 * distance, like their leg. A null waypoint, such as a missing entrance, is at distance 0 from all others.
 * @param {import('./junctions').LaneNetwork} network
 * @param {(import('./junctions').Waypoint | null)[]} waypoints
 * @returns {Generator<number, Float64Array[]>}
 */
export function* computeDistanceMatrix(network, waypoints) {
  const adjacencyLists = createAdjacencyLists(network);
  const matrix = waypoints.map(() => new Float64Array(waypoints.length));
  for (let row = 1; row < waypoints.length; row += 1) {
    if (!waypoints[row]) continue;
    const junctionDistances = measureJunctionDistances(adjacencyLists, waypoints[row]);
    for (let column = 0; column < row; column += 1) {
      if (!waypoints[column]) continue;
      const distance = measureWaypointDistance(waypoints[row], waypoints[column], junctionDistances);
      matrix[row][column] = distance;
      matrix[column][row] = distance;
    }
    yield row / waypoints.length;
  }
  return matrix;
}
