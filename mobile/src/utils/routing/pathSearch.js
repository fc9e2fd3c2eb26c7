import { getDistance } from '@meguri/common/map/distance';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { forEachLaneLink } from './junctions';

/** The detour that is accepted to avoid one turn, in table widths. */
const TURN_COST = 0.3;
/** Among the many equally short paths of a rectilinear hall, makes A* finish one instead of exploring all. */
export const TIE_BREAK_FACTOR = 1.001;
const START_ID = -1;
const END_ID = -2;

function getManhattanDistance(from, to) {
  return Math.abs(to.x - from.x) + Math.abs(to.y - from.y);
}

/** Manhattan distance guides A* better, but overestimates a path that follows a rotated wall. */
function selectDistanceEstimate({ barriers }) {
  return barriers.every((barrier) => barrier.box.angle === 0) ? getManhattanDistance : getDistance;
}

/** A junction is two linked nodes, one on each lane, so that changing lanes has a cost. */
function buildGraph(network, turnCost) {
  const graph = createGraph();
  for (const [first, second] of network.junctions) {
    graph.addNode(first.id, first);
    graph.addNode(second.id, second);
    graph.addLink(first.id, second.id, turnCost);
  }
  forEachLaneLink(network, (from, to, length) => graph.addLink(from.id, to.id, length));
  return graph;
}

/**
 * Returns a function that lists the points at which the path between two connected waypoints turns.
 * @param {import('./floorPlan').FloorPlan} floorPlan
 * @param {import('./junctions').LaneNetwork} network
 */
export function createPathSearch(floorPlan, network) {
  const turnCost = floorPlan.tableWidth * TURN_COST;
  const graph = buildGraph(network, turnCost);
  const estimateDistance = selectDistanceEstimate(floorPlan);
  const pathFinder = aStar(graph, {
    distance: (from, to, link) => link.data,
    heuristic: ({ data: from }, { data: to }) =>
      estimateDistance(from.point, to.point) * TIE_BREAK_FACTOR + (from.lane === to.lane ? 0 : turnCost),
  });

  function addWaypoint(id, waypoint) {
    graph.addNode(id, waypoint);
    for (const { node, length } of waypoint.links) graph.addLink(id, node.id, length);
  }

  return function findTurnPoints(from, to) {
    if (from.lane === to.lane) return [];

    addWaypoint(START_ID, from);
    addWaypoint(END_ID, to);
    // ngraph.path lists the nodes from the end to the start.
    const path = pathFinder.find(START_ID, END_ID).reverse();
    graph.removeNode(START_ID);
    graph.removeNode(END_ID);
    return path
      .filter((node, index) => index > 0 && node.data.lane !== path[index - 1].data.lane)
      .map((node) => node.data.point)
      .filter((point) => getDistance(point, from.point) > 0 && getDistance(point, to.point) > 0);
  };
}
