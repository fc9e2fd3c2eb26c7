import { StyleSheet } from 'react-native';
import AppText from './AppText';
import MediaImage from './MediaImage';

const DEFAULT_CUT_SIZE = { cutWidth: 635, cutHeight: 903 };
const LARGE_NAME_MIN_WIDTH = 90;

/** A circle cut at the proportions of `event`. Without an image it shows the circle's `name`. */
export default function CutImage({ url, name, width, event, isDimmed }) {
  const { cutWidth, cutHeight } = event?.cutWidth ? event : DEFAULT_CUT_SIZE;
  const height = Math.round((width * cutHeight) / cutWidth);
  const isLarge = width >= LARGE_NAME_MIN_WIDTH;
  const fallback = (
    <AppText
      variant={isLarge ? 'subheading' : 'badge'}
      color={isDimmed ? 'textSecondary' : 'action'}
      numberOfLines={isLarge ? 5 : 3}
      allowFontScaling={false}
      style={[styles.name, isLarge && styles.largeName]}
    >
      {name}
    </AppText>
  );

  return <MediaImage url={url} isDimmed={isDimmed} fallback={fallback} style={{ width, height }} />;
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%', paddingHorizontal: 3, textAlign: 'center' },
  largeName: { paddingHorizontal: 6 },
});
