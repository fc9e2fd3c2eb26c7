/** Returns the trimmed, non-empty lines of `text`. */
export function splitLines(text) {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Joins the non-empty `parts` of a caption. */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(' · ');
}
