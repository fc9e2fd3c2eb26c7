/** @typedef {import('@meguri/common/schema').Layout} Layout */

/** @param {Layout} layout */
export function listHalls({ spaces }) {
  return [...new Set(spaces.map((space) => space.hall))];
}

/**
 * @param {Layout} layout
 * @returns {import('@meguri/common/map/hallPlan').HallLayout}
 */
export function getHallLayout({ spaces, landmarks }, hall, day) {
  return {
    spaces: spaces.filter((space) => space.hall === hall && (space.day === null || space.day === day)),
    landmarks: landmarks.filter((landmark) => landmark.hall === hall),
  };
}

/**
 * Returns the hall of the most recently added space, which has the highest ID.
 * @param {Layout} layout
 */
export function findNewestHall({ spaces }) {
  return spaces.reduce((newest, space) => (space.id > newest.id ? space : newest), spaces[0])?.hall;
}

/** @param {import('@meguri/common/schema').Landmark} landmark */
export function getLandmarkName({ label, kind }, t) {
  return label || t(`landmarks.kinds.${kind}`);
}
