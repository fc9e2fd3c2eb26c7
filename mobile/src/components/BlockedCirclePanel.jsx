import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import UnblockButton from './UnblockButton';

/**
 * Replaces the content of a circle whose representative is blocked.
 * @param {{block: import('@meguri/common/schema').Block}} props
 */
export default function BlockedCirclePanel({ block }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Icon name="slash" size={28} color="textSecondary" />
      <AppText role="heading" variant="subheading" style={styles.text}>
        {t('blocks.circleTitle')}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('blocks.circleMessage')}
      </AppText>
      <UnblockButton userId={block.userId} name={block.displayName} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  text: { textAlign: 'center' },
  button: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
