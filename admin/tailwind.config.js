import { darkColors, LABEL_COLORS, lightColors } from '@meguri/common/colors';

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

const tokenColors = Object.fromEntries(
  Object.keys(lightColors).map((name) => [
    convertToKebabCase(name),
    `light-dark(${lightColors[name]}, ${darkColors[name]})`,
  ]),
);

export default {
  theme: {
    extend: {
      colors: {
        ...tokenColors,
        page: `light-dark(${lightColors.fill}, ${darkColors.background})`,
        // 3:1 against a surface, which WCAG requires of an input's boundary.
        'input-border': 'light-dark(#8C95A6, #66719C)',
        'map-selection': LABEL_COLORS.blue,
        'map-pending': LABEL_COLORS.yellow,
      },
    },
  },
};
