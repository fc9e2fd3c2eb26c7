import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useCheckActions } from '../hooks/useCheckActions';
import { useCheck } from '../hooks/useChecks';
import AppText from './AppText';
import ColorPicker from './ColorPicker';
import MemoField from './MemoField';
import Panel from './Panel';
import SyncErrorNotice from './SyncErrorNotice';

/** Edits a check's color and memo. Choosing a color also checks the circle. */
export default function CheckPanel({ eventId, participationId }) {
  const { t } = useTranslation();
  const check = useCheck(eventId, participationId);
  const { checkCircle, updateCheck, retryCheck } = useCheckActions(eventId);

  function selectColor(colorLabel) {
    return check ? updateCheck(participationId, { colorLabel }) : checkCircle(participationId, colorLabel);
  }

  return (
    <Panel style={styles.panel}>
      <ColorPicker value={check?.colorLabel} onChange={selectColor} />
      {check ? (
        <MemoField eventId={eventId} participationId={participationId} />
      ) : (
        <AppText variant="footnote" color="textSecondary" style={styles.hint}>
          {t('circleDetail.checkHint')}
        </AppText>
      )}
      <SyncErrorNotice reason={check?.syncError} onRetry={() => retryCheck(participationId)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.sm },
  hint: { padding: spacing.xs, textAlign: 'center' },
});
