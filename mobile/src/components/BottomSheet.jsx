import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import IconButton from './IconButton';
import SlideIn from './SlideIn';

/**
 * A modal sheet with scrolling content and a fixed `footer`. The backdrop, the close button and Android's back
 * button call `onClose`. It covers toasts, so show errors inside it. `onDismiss` fires on iOS only.
 */
export default function BottomSheet({ isVisible, title, footer, onClose, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top + spacing.xxl, paddingBottom: insets.bottom + spacing.lg };

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <SlideIn initialOffset={240} style={[styles.sheet, safeArea]} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.backdrop,
    },
    sheet: {
      width: '100%',
      maxWidth: 480,
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingBottom: spacing.sm,
    },
    title: { flex: 1 },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  });
