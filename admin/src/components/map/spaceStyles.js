export const SPACE_CLASSES = {
  free: 'fill-map-space stroke-map-space-edge',
  published: 'fill-brand/35 stroke-brand',
  unpublished: 'fill-map-pending/40 stroke-warning',
  selected: 'fill-map-selection/55 stroke-map-selection stroke-2',
  overlapping: 'fill-danger/35 stroke-danger',
};
