/** @typedef {import('@meguri/common/schema').CircleInfo} CircleInfo */

/** @returns {CircleInfo} The text fields of `circle`, or empty ones if it is null. */
export function getCircleInfo(circle) {
  const {
    name = '',
    nameKana = '',
    repName = '',
    repNameKana = '',
    genre = '',
    bio = '',
    links = [],
  } = circle ?? {};
  return { name, nameKana, repName, repNameKana, genre, bio, links };
}

/** @param {CircleInfo} circleInfo */
export function removeBlankLinks(circleInfo) {
  return { ...circleInfo, links: circleInfo.links.map((link) => link.trim()).filter(Boolean) };
}
