import { LABEL_COLORS } from '@meguri/common/colors';
import * as Haptics from 'expo-haptics';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CutImage from '../../../components/CutImage';
import IconButton from '../../../components/IconButton';
import PressableScale from '../../../components/PressableScale';
import RoundCheckbox from '../../../components/RoundCheckbox';
import PlannedPurchases from '../../../components/shopping/PlannedPurchases';
import SyncErrorNotice from '../../../components/SyncErrorNotice';
import { spacing } from '../../../constants/theme';
import { ROW_DRAG_DELAY_MS } from '../../../constants/timeouts';
import { useBlockedCircleIds } from '../../../hooks/useBlocks';
import { useCheckActions } from '../../../hooks/useCheckActions';
import { useCircleItems } from '../../../hooks/useCircleItems';
import { applyBlock } from '../../../utils/catalog/entryDisplay';
import { getCircleName } from '../../../utils/checkText';
import CheckFlags from './CheckFlags';
import CheckLocation from './CheckLocation';

/** Longer than a typical tap, which opens the check's sheet. */
const HANDLE_DRAG_DELAY_MS = 150;

function CheckRow({ catalog, check, showsDay, onSelect }) {
  const { t } = useTranslation();
  const { event } = catalog;
  const { participationId } = check;
  const entry = applyBlock(catalog.getEntry(participationId), useBlockedCircleIds());
  const { updateCheck, retryCheck } = useCheckActions(event.id);
  const beginDrag = useReorderableDrag();
  const hasItems = useCircleItems(event.id, participationId).length > 0;
  const isBlocked = Boolean(entry?.isBlocked);
  const isDimmed = check.visited || isBlocked || !entry;
  const color = isDimmed ? 'textSecondary' : 'text';
  const name = getCircleName(check, t);

  function startDrag() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    beginDrag();
  }

  return (
    <Card testID="check-row" style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: LABEL_COLORS[check.colorLabel] }]} />
      <View style={styles.row}>
        <RoundCheckbox
          label={t('checks.markVisited', { name })}
          isChecked={check.visited}
          onChange={(visited) => updateCheck(participationId, { visited })}
        />
        <PressableScale
          accessibilityHint={t('checks.rowHint', { color: t(`colors.${check.colorLabel}`) })}
          delayLongPress={ROW_DRAG_DELAY_MS}
          style={[styles.row, styles.summary]}
          onPress={() => onSelect(participationId)}
          onLongPress={startDrag}
        >
          <CutImage url={entry?.cutUrl} name={name} width={44} event={event} isDimmed={isDimmed} />
          <View style={styles.text}>
            <AppText variant="subheading" color={color} numberOfLines={1}>
              {name}
            </AppText>
            <CheckLocation check={check} entry={entry} showsDay={showsDay} color={color} />
            {check.memo !== '' && (
              <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
                {check.memo}
              </AppText>
            )}
            {hasItems && (
              <PlannedPurchases eventId={event.id} participationId={participationId} lineCount={1} />
            )}
            <CheckFlags check={check} isWithdrawn={!entry} isBlocked={isBlocked} />
          </View>
        </PressableScale>
        <IconButton
          variant="plain"
          icon="menu"
          color="textSecondary"
          label={t('checks.dragHandle', { name })}
          delayLongPress={HANDLE_DRAG_DELAY_MS}
          onPress={() => onSelect(participationId)}
          onLongPress={startDrag}
        />
      </View>
      <SyncErrorNotice
        reason={check.syncError}
        style={styles.notice}
        onRetry={() => retryCheck(participationId)}
      />
    </Card>
  );
}

export default memo(CheckRow);

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: 0,
    paddingLeft: spacing.xs,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: 10, paddingVertical: spacing.sm },
  text: { flex: 1, gap: 2 },
  notice: { margin: spacing.sm, marginTop: 0 },
});
