import { formatEventDates } from '@meguri/common/dates';
import { formatYen } from '@meguri/common/yen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import MediaImage from '../../components/MediaImage';
import PressableScale from '../../components/PressableScale';
import WrappingLine from '../../components/WrappingLine';
import { spacing } from '../../constants/theme';
import { isCancelledDraft, isPaymentDue } from '../../utils/applications/stage';
import StageBadge from './StageBadge';
import { useNextAction } from './useNextAction';

/** The remainder of a partial payment, a refund that is due, or else the fee. */
function describeAmount({ spaceType, days, feeYen, receivedYen, refundYen, refundStatus, payment }, t) {
  if (payment && receivedYen > 0) return { amountYen: payment.amountYen, label: t('payment.remaining') };
  if (refundStatus === 'due') return { amountYen: refundYen, label: t('payment.refundDue') };
  return { amountYen: feeYen, label: t(`applications.spaceSummary.${spaceType}`, { count: days.length }) };
}

/** @param {{application: import('@meguri/common/schema').Application}} props */
export default function ApplicationCard({ application }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const nextAction = useNextAction(application);
  const { id, event, days, participations } = application;
  const { amountYen, label: amountLabel } = describeAmount(application, t);
  const spaceCodes = [...new Set(participations.map(({ spaceCode }) => spaceCode).filter(Boolean))];

  return (
    <Card style={styles.card}>
      <PressableScale
        style={styles.row}
        onPress={() => navigation.navigate('Application', { applicationId: id })}
      >
        <MediaImage
          url={event.bannerUrl}
          fallback={<Icon name="calendar" size={28} color="action" />}
          style={styles.image}
        />
        <View style={styles.text}>
          <StageBadge application={application} style={styles.badge} />
          <AppText variant="subheading" numberOfLines={2}>
            {event.name}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatEventDates(event, i18n.language)}
          </AppText>
          {spaceCodes.length > 0 && <AppText variant="heading">{spaceCodes.join(' · ')}</AppText>}
          {spaceCodes.length === 0 && days.length > 0 && !isCancelledDraft(application) && (
            <WrappingLine>
              <AppText variant="code">{formatYen(amountYen)}</AppText>
              <AppText variant="footnote" color="textSecondary">
                {amountLabel}
              </AppText>
            </WrappingLine>
          )}
        </View>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </PressableScale>
      {nextAction && (
        <Button isCompact variant={isPaymentDue(application) ? 'primary' : 'secondary'} {...nextAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: '24%', minHeight: 84, alignSelf: 'stretch' },
  text: { flex: 1, gap: 2 },
  badge: { marginBottom: 2 },
});
