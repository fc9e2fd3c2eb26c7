import { StyleSheet, View } from 'react-native';
import { FIXED_HEIGHT_MAX_FONT_SCALE, FIXED_WIDTH_MAX_FONT_SCALE, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import BackButton from './BackButton';

/** A screen's top bar. `children` are its trailing controls. A root tab has a large title and no back button. */
export default function ScreenHeader({ title, subtitle, isRoot = false, children }) {
  return (
    <View style={styles.header}>
      {!isRoot && <BackButton style={styles.back} />}
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isRoot ? 'display' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={children ? 1 : FIXED_WIDTH_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_HEIGHT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  back: { marginRight: spacing.xs },
  titles: { flex: 1 },
});
