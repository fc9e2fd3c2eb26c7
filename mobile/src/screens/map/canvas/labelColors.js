import { lightColors } from '@meguri/common/colors';

/** Text on a checked space, in both themes. It has a contrast of 4.5 or more on all six label colors. */
export const ON_LABEL_COLOR = lightColors.text;
