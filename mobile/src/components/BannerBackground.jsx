import { StyleSheet } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import Icon from './Icon';
import MediaImage from './MediaImage';

/** Fills its parent with an event's banner. Text over it belongs in a `BannerCaption`. */
export default function BannerBackground({ url }) {
  const styles = useStyles(createStyles);
  const fallback = <Icon name="map-pin" size={140} color="onImage" style={styles.watermark} />;

  return (
    <MediaImage url={url} isFullSize fallback={fallback} style={[StyleSheet.absoluteFill, styles.image]} />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    image: { borderRadius: 0, backgroundColor: colors.actionOnImage },
    watermark: { opacity: 0.12 },
  });
