import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { spacing } from '../../../constants/theme';
import ColorDot from '../ColorDot';

export default function ColorHeading({ colorLabel, checkCount }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <ColorDot colorLabel={colorLabel} />
      <AppText role="heading" variant="subheading">
        {t(`colors.${colorLabel}`)}
      </AppText>
      <AppText aria-label={t('circles.count', { count: checkCount })} variant="caption" color="textSecondary">
        {checkCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
});
