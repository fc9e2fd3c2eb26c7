export const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F5F6F8',
  border: '#E5E7EB',
  text: '#0A1026',
  textSecondary: '#5B6472',
  brand: '#10B981',
  action: '#047857',
  onAction: '#FFFFFF',
  tint: '#D1FAE5',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  mapFloor: '#EEF0F4',
  mapSpace: '#FFFFFF',
  mapSpaceEdge: '#B8BFCC',
};

export const darkColors = {
  background: '#0A1026',
  surface: '#1A213B',
  fill: '#151C36',
  border: '#2A3150',
  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  brand: '#34D399',
  action: '#34D399',
  onAction: '#0A1026',
  tint: '#064E3B',
  danger: '#F87171',
  dangerTint: '#3B1420',
  warning: '#FBBF24',
  warningTint: '#3A2A10',
  mapFloor: '#0A1026',
  mapSpace: '#1F2641',
  mapSpaceEdge: '#465078',
};

export const LABEL_COLORS = {
  red: '#EF4444',
  orange: '#F97316',
  yellow: '#EAB308',
  green: '#22C55E',
  blue: '#3B82F6',
  purple: '#A855F7',
};

/** @type {import('../schema').ColorLabel[]} */
export const COLOR_LABELS = Object.keys(LABEL_COLORS);
