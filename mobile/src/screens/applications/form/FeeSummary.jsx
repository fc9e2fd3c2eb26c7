import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Panel from '../../../components/Panel';
import { spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import SummaryRow from '../SummaryRow';

export default function FeeSummary({ spaceType, dayCount, dailyFeeYen }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fee = formatYen(dailyFeeYen * dayCount);
  useAnnouncement(dayCount > 0 && `${t('apply.fee')}: ${fee}`);

  return (
    <Panel style={styles.panel}>
      <SummaryRow
        label={t(`applications.spaceSummary.${spaceType}`, { count: dayCount })}
        value={`${formatYen(dailyFeeYen)} × ${dayCount}`}
      />
      <SummaryRow
        label={t('apply.fee')}
        labelProps={{ variant: 'subheading', color: 'text' }}
        value={fee}
        valueVariant="display"
        style={styles.total}
      />
    </Panel>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { gap: spacing.md },
    total: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  });
