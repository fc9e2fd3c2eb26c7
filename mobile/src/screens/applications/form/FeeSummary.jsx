import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Panel from '../../../components/Panel';
import { spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export default function FeeSummary({ spaceType, dayCount, dailyFeeYen }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fee = formatYen(dailyFeeYen * dayCount);
  const feeLabel = `${t('apply.fee')}: ${fee}`;
  useAnnouncement(dayCount > 0 && feeLabel);

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <AppText>{t(`applications.spaceSummary.${spaceType}`, { count: dayCount })}</AppText>
        <AppText>{`${formatYen(dailyFeeYen)} × ${dayCount}`}</AppText>
      </View>
      <View accessible aria-label={feeLabel} style={[styles.row, styles.total]}>
        <AppText variant="subheading">{t('apply.fee')}</AppText>
        <AppText variant="display">{fee}</AppText>
      </View>
    </Panel>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { gap: spacing.md },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    total: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  });
