import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_WIDTH_MAX_FONT_SCALE, radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import IconButton from './IconButton';
import KeyboardAwareScrollView from './KeyboardAwareScrollView';
import SlideIn from './SlideIn';

/** A longer title uses smaller type. It is not truncated, because a Japanese question ends with its verb. */
const LONG_TITLE_LENGTH = 40;

/**
 * The title, content and footer of a `BottomSheet`. `hasFooterBorder` marks the edge of content that is likely to
 * scroll. While `isHidden`, the content keeps its state.
 */
export default function SheetPanel({ title, footer, hasFooterBorder, isHidden = false, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const titleVariant = title?.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading';
  const safeArea = { marginTop: insets.top + spacing.xxl, paddingBottom: insets.bottom + spacing.lg };

  return (
    <SlideIn
      initialOffset={240}
      style={[styles.sheet, safeArea, isHidden && styles.hidden]}
      onAccessibilityEscape={onClose}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={titleVariant}
          maxFontSizeMultiplier={FIXED_WIDTH_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </View>
      <KeyboardAwareScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      {footer && <View style={[styles.footer, hasFooterBorder && styles.footerBorder]}>{footer}</View>}
    </SlideIn>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    sheet: {
      width: '100%',
      maxWidth: 480,
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    hidden: { display: 'none' },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.md,
      padding: spacing.lg,
      paddingBottom: spacing.sm,
    },
    title: { flex: 1, alignSelf: 'center' },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
    footerBorder: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  });
