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
        'map-selection': LABEL_COLORS.blue,
        'map-pending': LABEL_COLORS.yellow,
      },
    },
  },
};
