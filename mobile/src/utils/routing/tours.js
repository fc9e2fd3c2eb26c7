/**
 * A tour is an array of indexes into a symmetric distance matrix. Its first element is fixed, and it does
 * not return there.
 */

/** A move must shorten the edges that it replaces by this factor, so that rounding cannot cause a cycle. */
const IMPROVEMENT_FACTOR = 1 - 1e-9;
const MAX_SEGMENT_SIZE = 3;
const MAX_RESTART_COUNT = 100;
/** Bounds the restart count times the squared tour size, and so the time spent on restarts. */
const RESTART_BUDGET = 250_000;
/** Multiples of irrational numbers spread the cuts evenly, and the same stops always give the same order. */
const CUT_STEPS = [Math.SQRT2, Math.sqrt(3), Math.sqrt(5)];

export function measureTour(matrix, tour) {
  let length = 0;
  for (let index = 1; index < tour.length; index += 1) length += matrix[tour[index - 1]][tour[index]];
  return length;
}

function* buildNearestNeighborTour(matrix, [start, ...remaining]) {
  const tour = [start];
  while (remaining.length > 0) {
    const distances = matrix[tour[tour.length - 1]];
    let nearestIndex = 0;
    for (let index = 1; index < remaining.length; index += 1) {
      if (distances[remaining[index]] < distances[remaining[nearestIndex]]) nearestIndex = index;
    }
    tour.push(...remaining.splice(nearestIndex, 1));
    yield 0;
  }
  return tour;
}

/** 2-opt: reverses each segment from index `first` whose reversal shortens `tour`. Returns whether any did. */
function reverseSegments(matrix, tour, first) {
  const fromPrevious = matrix[tour[first - 1]];
  let isImproved = false;
  for (let last = first + 1; last < tour.length; last += 1) {
    let removedLength = fromPrevious[tour[first]];
    let addedLength = fromPrevious[tour[last]];
    if (last + 1 < tour.length) {
      const fromNext = matrix[tour[last + 1]];
      removedLength += fromNext[tour[last]];
      addedLength += fromNext[tour[first]];
    }
    if (addedLength < removedLength * IMPROVEMENT_FACTOR) {
      tour.splice(first, last + 1 - first, ...tour.slice(first, last + 1).reverse());
      isImproved = true;
    }
  }
  return isImproved;
}

/** Moves the segment from index `first` to `last` to the first position that shortens `tour`, if any. */
function relocateSegment(matrix, tour, first, last) {
  const size = tour.length;
  const fromFirst = matrix[tour[first]];
  const fromLast = matrix[tour[last]];
  const hasNext = last + 1 < size;
  const detachedLength = fromFirst[tour[first - 1]] + (hasNext ? fromLast[tour[last + 1]] : 0);
  const bypassLength = hasNext ? matrix[tour[first - 1]][tour[last + 1]] : 0;

  for (let index = 0; index < size; index += 1) {
    if (index >= first - 1 && index <= last) continue;
    const before = tour[index];
    let forwardLength = fromFirst[before];
    let reversedLength = fromLast[before];
    let removedLength = detachedLength;
    if (index + 1 < size) {
      const after = tour[index + 1];
      forwardLength += fromLast[after];
      reversedLength += fromFirst[after];
      removedLength += matrix[before][after];
    }
    const maxLength = removedLength * IMPROVEMENT_FACTOR - bypassLength;
    if (forwardLength >= maxLength && reversedLength >= maxLength) continue;

    const segment = tour.splice(first, last + 1 - first);
    if (reversedLength < forwardLength) segment.reverse();
    tour.splice(tour.indexOf(before) + 1, 0, ...segment);
    return true;
  }
  return false;
}

/** Or-opt: moves a short segment from index `first` elsewhere. Returns whether that shortened `tour`. */
function relocateSegments(matrix, tour, first) {
  const end = Math.min(first + MAX_SEGMENT_SIZE, tour.length);
  for (let last = first; last < end; last += 1) {
    if (relocateSegment(matrix, tour, first, last)) return true;
  }
  return false;
}

/** Applies `moves` to `tour` in place until none of them shortens it. */
function* improveTour(matrix, tour, moves, progress) {
  let isImproved = true;
  while (isImproved) {
    isImproved = false;
    for (let first = 1; first < tour.length; first += 1) {
      for (const applyMove of moves) {
        if (applyMove(matrix, tour, first)) isImproved = true;
      }
      yield progress;
    }
  }
}

/** Leaves a local optimum: swaps two adjacent segments of `tour`, and on even restarts reverses one. */
function perturbTour(tour, restartNumber) {
  const [first, second, third] = CUT_STEPS.map(
    (step) => 1 + Math.floor(((restartNumber * step) % 1) * tour.length),
  ).sort((left, right) => left - right);
  const movedSegment = tour.slice(second, third);
  if (restartNumber % 2 === 0) movedSegment.reverse();
  return [...tour.slice(0, first), ...movedSegment, ...tour.slice(first, second), ...tour.slice(third)];
}

function selectShorterTour(matrix, current, candidate) {
  const isShorter = measureTour(matrix, candidate) < measureTour(matrix, current) * IMPROVEMENT_FACTOR;
  return isShorter ? candidate : current;
}

/**
 * Reorders `initialTour` by iterated local search. It starts from nearest neighbor plus 2-opt and keeps only
 * improvements, so the result is never longer than that tour or than `initialTour`.
 * @returns {Generator<number, number[]>}
 */
export function* optimizeTour(matrix, initialTour) {
  const allMoves = [reverseSegments, relocateSegments];
  const restartCount = Math.min(MAX_RESTART_COUNT, Math.floor(RESTART_BUDGET / initialTour.length ** 2));

  let bestTour = yield* buildNearestNeighborTour(matrix, initialTour);
  yield* improveTour(matrix, bestTour, [reverseSegments], 0);
  yield* improveTour(matrix, bestTour, allMoves, 1 / (restartCount + 2));

  for (let restartNumber = 1; restartNumber <= restartCount; restartNumber += 1) {
    const tour = perturbTour(bestTour, restartNumber);
    yield* improveTour(matrix, tour, allMoves, (restartNumber + 1) / (restartCount + 2));
    bestTour = selectShorterTour(matrix, bestTour, tour);
  }
  return selectShorterTour(matrix, initialTour, bestTour);
}
