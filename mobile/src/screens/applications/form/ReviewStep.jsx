import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CutImage from '../../../components/CutImage';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import PressableScale from '../../../components/PressableScale';
import { spacing } from '../../../constants/theme';
import ApplicationDetails from '../ApplicationDetails';
import FeeSummary from './FeeSummary';

/**
 * Shows the server's copy of the draft and of its fee, because that is what a submit sends.
 * @param {{application: import('@meguri/common/schema').Application}} props
 */
export default function ReviewStep({ event, application, onEditField }) {
  const { t } = useTranslation();
  const { snapshot, spaceType, days, cutUrl, feeYen } = application;
  const dailyFeeYen = days.length > 0 ? feeYen / days.length : 0;

  return (
    <>
      <View style={styles.circle}>
        <PressableScale
          aria-label={t('apply.editCut', { name: snapshot.name })}
          onPress={() => onEditField('cutUrl')}
        >
          <CutImage url={cutUrl} name={snapshot.name} width={72} event={event} />
        </PressableScale>
        <View style={styles.names}>
          <AppText variant="footnote" color="textSecondary">
            {snapshot.nameKana}
          </AppText>
          <AppText variant="heading">{snapshot.name}</AppText>
        </View>
        <IconButton icon="edit-2" label={t('apply.editCircle')} onPress={() => onEditField('snapshot')} />
      </View>
      <FeeSummary spaceType={spaceType} dayCount={days.length} dailyFeeYen={dailyFeeYen} />
      <ApplicationDetails application={application} onEditField={onEditField} />
      <Notice message={t(feeYen > 0 ? 'apply.reviewHint' : 'apply.reviewHintFree')} />
    </>
  );
}

const styles = StyleSheet.create({
  circle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: 2 },
});
