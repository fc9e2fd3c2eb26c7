import { StyleSheet, View } from 'react-native';
import { radii, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';

const LARGE_SIZE = 56;

/** A decorative disc with the first character of `name`. `tone` is a key of `TONES`. */
export default function Avatar({ name, size = 36, tone = 'success' }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const [initial] = name.toUpperCase();

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <AppText
        variant={size >= LARGE_SIZE ? 'title' : 'subheading'}
        color={foreground}
        allowFontScaling={false}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
