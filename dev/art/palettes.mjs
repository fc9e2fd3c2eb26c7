/** Colors that a subject keeps in every palette. */
export const COLORS = {
  white: '#FFFDF8',
  cream: '#FFF1D6',
  pink: '#FFA9B5',
  red: '#EE5A52',
  orange: '#F59A48',
  yellow: '#FFD666',
  green: '#6DBE78',
  brown: '#9A6244',
  glass: '#E6F7FA',
  gray: '#C9D1DF',
  slate: '#4F5878',
};

// Columns: background, pattern (drawn on the background), primary, secondary, accent, ink (outlines and text).
const LIGHT_ROWS = [
  ['#FFE3E6', '#FFCCD4', '#F2708B', '#8FD0C8', '#FFD166', '#5A2A3C'],
  ['#D9F3EC', '#B9E6DA', '#35AD98', '#FF9E8A', '#FFDA79', '#1F4548'],
  ['#FFF3C9', '#FFE49A', '#F58A4B', '#6CB8D9', '#F2657A', '#4D3425'],
  ['#DCEEFF', '#BEDDFB', '#5694E0', '#FFB3C1', '#FFD86B', '#22355E'],
  ['#ECE3FB', '#D9CAF5', '#9A78DB', '#FFB0CF', '#FFDD80', '#3C2C5E'],
  ['#EAF2D3', '#D4E4AC', '#73A857', '#F4B15E', '#EE7560', '#34422A'],
  ['#FBEEDD', '#F2DCBD', '#D9604C', '#5E9CA0', '#F2BD55', '#42302C'],
  ['#FF9F8E', '#FFB7A5', '#3FA3A8', '#FFE2A8', '#FFD45E', '#4A2630'],
  ['#FFD457', '#FFE28A', '#EF6257', '#4FB0C6', '#FF9DB0', '#3D2C2E'],
  ['#6FCBD6', '#93DCE2', '#FF7F7A', '#FFE9B0', '#FFD35C', '#173F52'],
  ['#A9B8F5', '#C2CDFA', '#FF8FB1', '#9BE3D6', '#FFE27A', '#2B2D62'],
  ['#8ED6A9', '#ADE4C0', '#F9845E', '#FFF0B8', '#FFCF56', '#22443A'],
  ['#F9B4CF', '#FCCDE0', '#7C83DE', '#A5E5DE', '#FFE07D', '#4A2750'],
  ['#F1F0EA', '#DFDED4', '#4B7BB5', '#E9A59A', '#EFC050', '#2A3040'],
];
const DARK_ROWS = [
  ['#1F2A5E', '#32418A', '#7C9BF2', '#F7A8C0', '#FFD873', '#121838'],
  ['#33214F', '#4E3576', '#B08AEB', '#FF9FC5', '#FFDF8A', '#1D1230'],
  ['#12434F', '#1D6270', '#54C7BA', '#FFAE8F', '#FFDC7C', '#0A2730'],
  ['#5B2440', '#7D3557', '#F2849E', '#93D2CB', '#FFD27D', '#331225'],
  ['#1B4C8A', '#2B66AE', '#6CC4F0', '#FFB6A8', '#FFE07A', '#0F2848'],
  ['#2B2F3F', '#41475E', '#F27C6B', '#86CCD6', '#FAD064', '#171923'],
];

function createPalette([background, pattern, primary, secondary, accent, ink]) {
  return { background, pattern, primary, secondary, accent, ink };
}

export const LIGHT_PALETTES = LIGHT_ROWS.map(createPalette);
export const DARK_PALETTES = DARK_ROWS.map(createPalette);
