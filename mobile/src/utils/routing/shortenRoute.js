import { computeDistanceMatrix } from './distanceMatrix';
import { getHallRouter } from './hallRouter';
import { runInTimeSlices, scaleProgress } from './timeSlicing';
import { measureTour, optimizeTour } from './tours';

/** @typedef {{participationId: number, spaceIds: number[]}} Stop */

/** In a hall's distance matrix, the entrance has index 0 and stop i has index i + 1. */
const ENTRANCE_INDEX = 0;
const PROGRESS_AFTER_MATRIX = 0.4;
const PROGRESS_AFTER_PRIORITY_TOUR = 0.5;

function* computeStopDistances(router, stops) {
  const waypoints = [router.getWaypoint(null)];
  for (const stop of stops) {
    waypoints.push(router.getWaypoint(stop.spaceIds));
    yield 0;
  }
  return yield* computeDistanceMatrix(router.network, waypoints);
}

/** `isLastPriorityHall` means that the other stops directly follow the priority stops, with no other hall between. */
function* orderHallStops({ hallLayout, stops }, isPriorityStop, isLastPriorityHall) {
  const router = getHallRouter(hallLayout);
  const matrix = yield* scaleProgress(computeStopDistances(router, stops), 0, PROGRESS_AFTER_MATRIX);
  const getStop = (matrixIndex) => stops[matrixIndex - 1];
  const indexes = stops.map((stop, stopIndex) => stopIndex + 1);
  const priorityIndexes = indexes.filter((index) => isPriorityStop(getStop(index)));
  const otherIndexes = indexes.filter((index) => !isPriorityStop(getStop(index)));

  const priorityTask = optimizeTour(matrix, [ENTRANCE_INDEX, ...priorityIndexes]);
  const priorityTour = yield* scaleProgress(
    priorityTask,
    PROGRESS_AFTER_MATRIX,
    PROGRESS_AFTER_PRIORITY_TOUR,
  );
  const otherStartIndex = isLastPriorityHall ? priorityTour.at(-1) : ENTRANCE_INDEX;
  const otherTask = optimizeTour(matrix, [otherStartIndex, ...otherIndexes]);
  const otherTour = yield* scaleProgress(otherTask, PROGRESS_AFTER_PRIORITY_TOUR, 1);

  return {
    priorityStops: priorityTour.slice(1).map(getStop),
    otherStops: otherTour.slice(1).map(getStop),
    previousLength: measureTour(matrix, [ENTRANCE_INDEX, ...indexes]) / router.tableWidth,
    length: measureTour(matrix, [...priorityTour, ...otherTour.slice(1)]) / router.tableWidth,
  };
}

/** Priority stops of all halls come first. The other stops begin in the hall where those end. */
function concatenateStops(hallOrders, lastPriorityOrder) {
  return [
    ...hallOrders.flatMap((order) => order.priorityStops),
    ...(lastPriorityOrder?.otherStops ?? []),
    ...hallOrders.filter((order) => order !== lastPriorityOrder).flatMap((order) => order.otherStops),
  ];
}

function* orderStops(halls, isPriorityStop) {
  const lastPriorityIndex = halls.findLastIndex((hall) => hall.stops.some(isPriorityStop));
  const hallOrders = [];
  for (const [index, hall] of halls.entries()) {
    const task = orderHallStops(hall, isPriorityStop, index === lastPriorityIndex);
    hallOrders.push(yield* scaleProgress(task, index / halls.length, (index + 1) / halls.length));
  }
  const orderedStops = concatenateStops(hallOrders, hallOrders[lastPriorityIndex]);
  return {
    participationIds: orderedStops.map((stop) => stop.participationId),
    previousLength: hallOrders.reduce((sum, order) => sum + order.previousLength, 0),
    length: hallOrders.reduce((sum, order) => sum + order.length, 0),
  };
}

/**
 * Reorders stops for a short walk, hall by hall from each entrance. Lengths are in table widths and exclude
 * the walk between halls. `length` can exceed `previousLength` only if there are priority stops.
 * @param {object} options
 * @param {{hallLayout: import('./hallRouter').HallLayout, stops: Stop[]}[]} options.halls In visiting order.
 * @param {(stop: Stop) => boolean} [options.isPriorityStop]
 * @param {AbortSignal} [options.signal]
 * @param {(progress: number) => void} [options.onProgress] Receives values from 0 to 1.
 * @returns {Promise<{participationIds: number[], previousLength: number, length: number}>}
 */
export function shortenRoute({ halls, isPriorityStop = () => false, signal, onProgress }) {
  const hallsWithStops = halls.filter((hall) => hall.stops.length > 0);
  return runInTimeSlices(orderStops(hallsWithStops, isPriorityStop), { signal, onProgress });
}
