/**
 * @typedef {import('@meguri/common/schema').Layout} Layout
 * @typedef {import('@meguri/common/schema').LandmarkDefinition} LandmarkDefinition
 * @typedef {{removed?: LandmarkDefinition, added?: LandmarkDefinition}} LandmarkChange An edit has both.
 */

/** Every save gives all landmarks new IDs, so these fields identify one. */
const LANDMARK_FIELDS = ['hall', 'kind', 'label', 'x', 'y', 'w', 'h'];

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

/**
 * An edited landmark keeps its index, because routes start at a hall's first entrance.
 * @param {LandmarkDefinition[]} landmarks
 * @param {LandmarkChange} change
 */
export function applyLandmarkChange(landmarks, { removed, added }) {
  const additions = added ? [added] : [];
  const index = landmarks.findIndex((landmark) =>
    LANDMARK_FIELDS.every((name) => landmark[name] === removed?.[name]),
  );
  return index === -1 ? [...landmarks, ...additions] : landmarks.toSpliced(index, 1, ...additions);
}
