import { formatEventDates, isApplicationWindowOpen } from '@meguri/common/dates';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import BannerBackground from '../../components/BannerBackground';
import BannerCaption from '../../components/BannerCaption';
import Button from '../../components/Button';
import { spacing } from '../../constants/theme';
import { useRequireSignIn } from '../../context/SignInPromptContext';
import { useTheme } from '../../context/ThemeContext';
import { useNow } from '../../hooks/useNow';

/** The banner has a fixed height, and its title shares one row with the button. */
const BANNER_MAX_FONT_SCALE = 1.1;

/** @param {{event: import('@meguri/common/schema').Event}} props */
export default function EventBanner({ event }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const nowMs = useNow();

  async function openApplication() {
    if (await requireSignIn()) navigation.navigate('Apply', { eventId: event.id });
  }

  return (
    <View style={styles.banner}>
      <BannerBackground url={event.bannerUrl} />
      <StatusBarScrim />
      <BannerCaption style={styles.caption}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="title"
            color="onImage"
            numberOfLines={3}
            maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
          >
            {event.name}
          </AppText>
          <AppText
            variant="caption"
            color="onImage"
            numberOfLines={2}
            maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
          >
            {formatEventDates(event, i18n.language)}
          </AppText>
        </View>
        {isApplicationWindowOpen(event, nowMs) && (
          <Button
            variant="onImage"
            isCompact
            label={t('events.apply')}
            maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
            style={styles.apply}
            onPress={openApplication}
          />
        )}
      </BannerCaption>
    </View>
  );
}

/** Keeps the status bar's light icons legible on a bright banner. */
function StatusBarScrim() {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top * 2;
  return (
    <LinearGradient
      colors={[colors.imageOverlay, colors.imageScrimStart]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { flex: 1, justifyContent: 'flex-end' },
  caption: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  text: { flex: 1, gap: 2 },
  apply: { paddingHorizontal: spacing.md },
});
