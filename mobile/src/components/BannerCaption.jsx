import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const FADE_HEIGHT = 56;
const GRADIENT_LOCATIONS = [0, 0.42, 1];

/** Darkens a `BannerBackground` behind white text. The gradient grows with the text, and its fade takes no space. */
export default function BannerCaption({ style, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.imageScrimStart, colors.imageOverlay, colors.imageScrimEnd]}
      locations={GRADIENT_LOCATIONS}
      style={[styles.caption, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -FADE_HEIGHT, padding: spacing.lg, paddingTop: FADE_HEIGHT },
});
