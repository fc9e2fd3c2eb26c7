import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import UnblockButton from './UnblockButton';

/**
 * Replaces the content of a circle whose representative is blocked.
 * @param {{block: import('@meguri/common/schema').Block}} props
 */
export default function BlockedCirclePanel({ block }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.panel}>
      <Icon name="slash" size={28} color="textSecondary" />
      <AppText role="heading" variant="subheading" style={styles.text}>
        {t('blocks.circleTitle')}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('blocks.circleMessage')}
      </AppText>
      <UnblockButton userId={block.userId} name={block.displayName} style={styles.button} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    text: { textAlign: 'center' },
    button: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
  });
