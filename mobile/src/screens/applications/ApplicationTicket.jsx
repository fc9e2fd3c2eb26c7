import { formatEventDates } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CutImage from '../../components/CutImage';
import { radii, shadows, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import StageBadge from './StageBadge';
import TicketStub from './TicketStub';

const INACTIVE_STATUSES = ['draft', 'rejected', 'cancelled'];

/**
 * The application as a ticket. Once paid, its stub is the receipt.
 * @param {{application: import('@meguri/common/schema').Application}} props
 */
export default function ApplicationTicket({ application }) {
  const { i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const { event, snapshot, cutUrl, status, participations } = application;
  const isInactive = INACTIVE_STATUSES.includes(status);
  const headerColor = isInactive ? 'text' : 'onImage';

  return (
    <View style={styles.ticket}>
      <View style={[styles.header, isInactive && styles.inactiveHeader]}>
        <StageBadge application={application} isOnGreen={!isInactive} style={styles.badge} />
        <AppText role="heading" variant="title" color={headerColor}>
          {event.name}
        </AppText>
        <AppText variant="caption" color={headerColor}>
          {event.venueName}
        </AppText>
      </View>
      <View style={styles.body}>
        <CutImage url={cutUrl} name={snapshot.name} width={70} event={event} />
        <View style={styles.bodyText}>
          {participations.length === 0 && (
            <AppText variant="footnote" color="textSecondary">
              {formatEventDates(event, i18n.language)}
            </AppText>
          )}
          {participations.map((participation) => (
            <AssignedSpace key={participation.id} participation={participation} />
          ))}
          <AppText variant={participations.length === 0 ? 'heading' : 'subheading'}>{snapshot.name}</AppText>
        </View>
      </View>
      <TicketStub application={application} />
    </View>
  );
}

function AssignedSpace({ participation: { day, spaceCode } }) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="footnote" color="textSecondary">
        {t('applications.yourSpace', { day })}
      </AppText>
      {spaceCode ? (
        <AppText variant="display" maxFontSizeMultiplier={1.05}>
          {spaceCode}
        </AppText>
      ) : (
        <AppText variant="subheading" color="action">
          {t('applications.spacePending')}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    ticket: {
      marginBottom: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    header: {
      gap: 2,
      padding: spacing.lg,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.actionOnImage,
    },
    inactiveHeader: { backgroundColor: colors.border },
    badge: { marginBottom: spacing.sm },
    body: { flexDirection: 'row', gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.sm },
    bodyText: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  });
