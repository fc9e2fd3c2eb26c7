import { formatEventDates } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import BackButton from '../../components/BackButton';
import { FIXED_HEIGHT_MAX_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import SaveOfflineButton from '../offline/SaveOfflineButton';
import BannerStatusBar from './BannerStatusBar';

/** The compact title fades in over this last part of the collapse. */
const FADE_DISTANCE = 60;

/** Floats above the list. `children` follow the banner's lower edge until they reach the compact title. */
export default function StickyHeader({ event, scrollOffset, collapseDistance, children }) {
  const { i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const { top: insetTop } = useSafeAreaInsets();
  const headerHeight = insetTop + sizes.header;
  const hasBanner = collapseDistance > 0;

  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      collapseDistance - Math.max(scrollOffset.get(), 0),
      [0, FADE_DISTANCE],
      [1, 0],
      'clamp',
    ),
  }));
  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hasBanner ? Math.max(collapseDistance - scrollOffset.get(), 0) : 0 }],
  }));

  return (
    <>
      {hasBanner && (
        <BannerStatusBar scrollOffset={scrollOffset} maxOffset={collapseDistance - FADE_DISTANCE / 2} />
      )}
      <Animated.View
        aria-hidden
        style={[styles.layer, styles.title, { height: headerHeight, paddingTop: insetTop }, titleStyle]}
      >
        <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1}>
          {event.name}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_HEIGHT_MAX_FONT_SCALE}
        >
          {formatEventDates(event, i18n.language)}
        </AppText>
      </Animated.View>
      <View style={[styles.layer, styles.buttons, { top: insetTop }]}>
        <BackButton />
        <SaveOfflineButton eventId={event.id} />
      </View>
      <Animated.View style={[styles.layer, { top: headerHeight }, controlsStyle]}>{children}</Animated.View>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    layer: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    title: {
      justifyContent: 'center',
      paddingHorizontal: spacing.lg + sizes.touchTarget + spacing.md,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
    buttons: {
      height: sizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.lg,
      pointerEvents: 'box-none',
    },
  });
