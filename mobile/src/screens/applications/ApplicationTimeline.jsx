import { formatDate, formatDateTime } from '@meguri/common/dates';
import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { radii, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { listMilestones } from '../../utils/applications/timeline';

/** @param {{application: import('@meguri/common/schema').Application}} props */
export default function ApplicationTimeline({ application }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const milestones = listMilestones(application);
  const currentMilestone = milestones.find(({ state }) => state === 'pending');
  const deadline = application.payment?.deadline;

  function getTitle({ name, state }) {
    const key = state === 'pending' ? 'pending' : 'reached';
    return t(`applications.timeline.${name}.${key}`, { amount: formatYen(application.refundYen) });
  }

  function getDescription({ name, state, timestamp }) {
    if (state !== 'pending') return timestamp && formatDate(timestamp, i18n.language);
    if (name === 'payment' && deadline)
      return t('payment.deadline', { time: formatDateTime(deadline, i18n.language) });
    return t(`applications.timeline.${name}.hint`);
  }

  return (
    <View role="list" style={styles.timeline}>
      {milestones.map((milestone) => (
        <MilestoneRow
          key={milestone.name}
          title={getTitle(milestone)}
          description={getDescription(milestone)}
          state={milestone === currentMilestone ? 'current' : milestone.state}
          isLast={milestone === milestones.at(-1)}
        />
      ))}
    </View>
  );
}

function MilestoneRow({ title, description, state, isLast }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.marker, styles[state]]}>
          {state === 'done' && <Icon name="check" size={16} color="action" />}
          {state === 'stopped' && <Icon name="x" size={16} color="danger" />}
        </View>
        {!isLast && <View style={[styles.connector, state === 'done' && styles.done]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="subheading" color={state === 'pending' ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    timeline: { paddingHorizontal: spacing.xs },
    row: { flexDirection: 'row', gap: spacing.md },
    track: { alignItems: 'center' },
    connector: { flexGrow: 1, width: 2, backgroundColor: colors.border },
    text: { flex: 1, paddingTop: 3 },
    spacedText: { paddingBottom: spacing.lg },
    marker: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
    done: { backgroundColor: colors.tint },
    stopped: { backgroundColor: colors.dangerTint },
    current: { borderWidth: 2, borderColor: colors.action },
    pending: { borderWidth: 2, borderColor: colors.border },
  });
