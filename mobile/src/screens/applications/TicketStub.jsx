import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { isCancelledDraft } from '../../utils/applications/stage';
import FeeRows from './payment/FeeRows';
import SummaryRow from './SummaryRow';

const NOTCH_RADIUS = 10;

/** @param {{application: import('@meguri/common/schema').Application}} props */
export default function TicketStub({ application }) {
  const { t } = useTranslation();
  const { paymentRef } = application;

  return (
    <>
      <Perforation />
      <View style={styles.stub}>
        <FeeContent application={application} />
        {paymentRef && <SummaryRow label={t('payment.reference')} value={paymentRef} />}
      </View>
    </>
  );
}

function FeeContent({ application }) {
  const { t } = useTranslation();
  if (isCancelledDraft(application)) {
    return <AppText color="textSecondary">{t('applications.cancelledDraft')}</AppText>;
  }
  if (application.days.length === 0) {
    return <AppText color="textSecondary">{t('applications.daysNotChosen')}</AppText>;
  }
  return <FeeRows application={application} />;
}

function Perforation() {
  const { colors, isDark } = useTheme();
  // In the light theme, the notches continue the ticket's shadow.
  const notchColor = isDark ? colors.background : colors.border;
  return (
    <Svg aria-hidden width="100%" height={NOTCH_RADIUS * 2}>
      <Line x1="0" x2="100%" y1="50%" y2="50%" stroke={colors.border} strokeWidth={2} strokeDasharray="6 5" />
      <Circle cx="0" cy="50%" r={NOTCH_RADIUS} fill={notchColor} />
      <Circle cx="100%" cy="50%" r={NOTCH_RADIUS} fill={notchColor} />
    </Svg>
  );
}

const styles = StyleSheet.create({ stub: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.xs } });
