import { findConnectedComponents } from '@meguri/common/map/connectedComponents';
import { createSpatialSearch } from '@meguri/common/spatialSearch';
import { getPointAt, getSegmentBounds, intersectSegments, projectOntoAxis } from './lines';

/**
 * @typedef {import('./lanes').Lane} Lane
 * @typedef {import('./lines').Point} Point
 * @typedef {object} LaneNode A junction as seen from one of its two lanes.
 * @property {number} id
 * @property {number} junctionIndex
 * @property {Lane} lane
 * @property {Lane} crossingLane
 * @property {number} position Position along `lane`.
 * @property {Point} point
 * @typedef {object} Waypoint The start or end of a leg.
 * @property {Point} point
 * @property {Lane | null} lane Null if no aisle leads to the point.
 * @property {Lane[] | null} component The lanes that can be reached from it.
 * @property {{node: LaneNode, length: number}[]} links The nearest node in each direction of `lane`.
 * @typedef {ReturnType<typeof connectLanes>} LaneNetwork
 */

/** Finds the junctions of `lanes`. Each junction is a pair of nodes; each lane's nodes are sorted by position. */
export function connectLanes(lanes) {
  const searchLanes = createSpatialSearch(lanes, (lane) => getSegmentBounds(lane, 0));
  const nodesByLane = new Map();
  const junctions = [];
  let nodeCount = 0;

  function addNode(lane, crossingLane, position, point) {
    const node = { id: nodeCount, junctionIndex: junctions.length, lane, crossingLane, position, point };
    nodeCount += 1;
    nodesByLane.get(lane).push(node);
    return node;
  }

  for (const lane of lanes) {
    nodesByLane.set(lane, []);
    for (const other of searchLanes(getSegmentBounds(lane, 0))) {
      // Only earlier lanes are in `nodesByLane`, so each pair is intersected once.
      const intersection = nodesByLane.has(other) && intersectSegments(lane, other);
      if (!intersection) continue;
      const point = getPointAt(lane, intersection.firstPosition);
      junctions.push([
        addNode(lane, other, intersection.firstPosition, point),
        addNode(other, lane, intersection.secondPosition, point),
      ]);
    }
  }
  for (const nodes of nodesByLane.values()) nodes.sort((left, right) => left.position - right.position);

  const componentByLane = new Map();
  const listCrossingLanes = (lane) => nodesByLane.get(lane).map((node) => node.crossingLane);
  for (const component of findConnectedComponents(lanes, listCrossingLanes)) {
    for (const lane of component) componentByLane.set(lane, component);
  }
  return { junctions, nodesByLane, componentByLane };
}

/** Calls `visitLink(from, to, length)` for each pair of consecutive nodes on a lane. */
export function forEachLaneLink(network, visitLink) {
  for (const nodes of network.nodesByLane.values()) {
    for (let index = 1; index < nodes.length; index += 1) {
      visitLink(nodes[index - 1], nodes[index], nodes[index].position - nodes[index - 1].position);
    }
  }
}

/** @returns {Waypoint} */
export function createWaypoint(network, lane, point) {
  if (!lane) return { point, lane: null, component: null, links: [] };

  const position = projectOntoAxis(point, lane.direction);
  const nodes = network.nodesByLane.get(lane);
  const nextIndex = nodes.findIndex((node) => node.position >= position);
  const neighbors =
    nextIndex === -1 ? nodes.slice(-1) : nodes.slice(Math.max(nextIndex - 1, 0), nextIndex + 1);
  const links = neighbors.map((node) => ({ node, length: Math.abs(node.position - position) }));
  return { point, lane, component: network.componentByLane.get(lane), links };
}

export function areWaypointsConnected(from, to) {
  return from.component !== null && from.component === to.component;
}
