import { darkColors, lightColors } from './colors.js';

const TEXT_ON_BACKGROUND_PAIRS = [
  ...['text', 'textSecondary', 'action', 'danger', 'warning'].flatMap((text) =>
    ['background', 'surface', 'fill'].map((background) => [text, background]),
  ),
  ['onAction', 'action'],
  ['onAction', 'danger'],
  ['action', 'tint'],
  ['danger', 'dangerTint'],
  ['warning', 'warningTint'],
  ['textSecondary', 'mapFloor'],
];

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  test.each(TEXT_ON_BACKGROUND_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
