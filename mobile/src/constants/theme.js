import { darkColors, lightColors } from '@meguri/common/colors';

/** Colors drawn over images and label colors, which are the same in both themes. */
const imageColors = {
  onImage: '#FFFFFF',
  onLabelColor: lightColors.text,
  actionOnImage: lightColors.action,
  imageScrimStart: 'rgba(10, 16, 38, 0)',
  imageScrimEnd: 'rgba(10, 16, 38, 0.82)',
  imageOverlay: 'rgba(10, 16, 38, 0.62)',
  imageBadge: lightColors.text,
};

export const palettes = {
  light: {
    ...lightColors,
    ...imageColors,
    backdrop: 'rgba(10, 16, 38, 0.45)',
    selectedSegment: lightColors.surface,
  },
  dark: { ...darkColors, ...imageColors, backdrop: 'rgba(0, 0, 0, 0.62)', selectedSegment: '#343D61' },
};

/** The palette tokens of badges and notices. */
export const TONES = {
  success: { background: 'tint', foreground: 'action' },
  neutral: { background: 'fill', foreground: 'textSecondary' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  onGreen: { background: 'onImage', foreground: 'actionOnImage' },
};

/** The opacity of a dimmed image, and of a tile whose action is pending or unavailable. */
export const DIMMED_OPACITY = 0.5;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { image: 8, control: 12, card: 16, sheet: 20, full: 999 };

export const sizes = { touchTarget: 44, button: 52, input: 56, header: 60 };

/** Width divided by height, as for B5 and A5 paper. */
export const ARTWORK_ASPECT_RATIO = 0.71;

export const shadows = {
  control: { boxShadow: '0 2px 8px rgba(10, 16, 38, 0.14)' },
  card: { boxShadow: '0 6px 20px rgba(10, 16, 38, 0.16)' },
};

// The weight makes Japanese text, which falls back to the system font, bold too. It stays below 700:
// from 700, Android looks for a bold variant of the loaded family and replaces it with the system font.
const BOLD_WEIGHT = '600';
const outfitBold = { fontFamily: 'Outfit_700Bold', fontWeight: BOLD_WEIGHT };
const outfitSemiBold = { fontFamily: 'Outfit_600SemiBold', fontWeight: BOLD_WEIGHT };
const outfitMedium = { fontFamily: 'Outfit_500Medium', fontWeight: '500' };
const jakarta = { fontFamily: 'PlusJakartaSans_400Regular' };
const jakartaSemiBold = { fontFamily: 'PlusJakartaSans_600SemiBold', fontWeight: BOLD_WEIGHT };

/** Limits on the phone's text size setting: for all text, and for text in a bar or pill that cannot grow. */
export const MAX_FONT_SCALE = 2;
export const FIXED_HEIGHT_MAX_FONT_SCALE = 1.3;
/** The limit at which a title, a figure or a short label still fits on one line at 320 pt. */
export const FIXED_WIDTH_MAX_FONT_SCALE = 1.15;

export const typography = {
  display: { ...outfitBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { ...outfitBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { ...outfitBold, fontSize: 18, lineHeight: 24 },
  subheading: { ...outfitSemiBold, fontSize: 16, lineHeight: 22 },
  label: { ...outfitMedium, fontSize: 14, lineHeight: 20 },
  code: { ...outfitSemiBold, fontSize: 13, lineHeight: 18 },
  badge: { ...outfitSemiBold, fontSize: 12, lineHeight: 16 },
  input: { ...jakarta, fontSize: 16 },
  body: { ...jakarta, fontSize: 14, lineHeight: 22 },
  bodyStrong: { ...jakartaSemiBold, fontSize: 14, lineHeight: 22 },
  caption: { ...jakarta, fontSize: 13, lineHeight: 18 },
  footnote: { ...jakarta, fontSize: 12, lineHeight: 16 },
};
