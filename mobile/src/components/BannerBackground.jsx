import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import MediaImage from './MediaImage';

/** Fills its parent with an event's banner, darkened toward the bottom so that white text stays readable. */
export default function BannerBackground({ url }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const fallback = <Icon name="map-pin" size={140} color="onImage" style={styles.watermark} />;

  return (
    <>
      <MediaImage url={url} isFullSize fallback={fallback} style={[StyleSheet.absoluteFill, styles.image]} />
      <LinearGradient
        colors={[colors.imageScrimStart, colors.imageScrimEnd]}
        locations={[0.3, 0.85]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    image: { borderRadius: 0, backgroundColor: colors.actionOnImage },
    watermark: { opacity: 0.12 },
  });
