import { LABEL_COLORS } from '@meguri/common/colors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CutImage from '../../../components/CutImage';
import ListRow from '../../../components/ListRow';
import PressableScale from '../../../components/PressableScale';
import StarIcon from '../../../components/StarIcon';
import WrappingLine from '../../../components/WrappingLine';
import { spacing } from '../../../constants/theme';
import { useBlockedCircleIds } from '../../../hooks/useBlocks';
import { useCheck } from '../../../hooks/useChecks';
import { applyBlock, describeSpace } from '../../../utils/catalog/entryDisplay';

const CUT_WIDTH = 36;

function CircleRow({ catalog, participationId, stopNumber, onPress }) {
  const { t } = useTranslation();
  const entry = applyBlock(catalog.getEntry(participationId), useBlockedCircleIds());
  const check = useCheck(catalog.event.id, participationId);
  const spaceCode = describeSpace(entry, t);
  const details = [
    catalog.days.length > 1 && t('common.dayNumber', { day: entry.day }),
    stopNumber && t('map.stopNumber', { stopNumber }),
    check?.visited && t('map.visited'),
    entry.isBlocked && t('common.blocked'),
  ].filter(Boolean);
  const label = [entry.name, spaceCode, ...details, check && t(`colors.${check.colorLabel}`)].filter(Boolean);

  return (
    <PressableScale aria-label={label.join(', ')} style={styles.row} onPress={onPress}>
      <CutImage
        url={entry.cutUrl}
        name={[...entry.name][0]}
        width={CUT_WIDTH}
        event={catalog.event}
        isDimmed={entry.isBlocked}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={entry.isBlocked ? 'textSecondary' : 'text'} numberOfLines={1}>
          {entry.name}
        </AppText>
        <WrappingLine>
          <AppText variant="code">{spaceCode}</AppText>
          {details.length > 0 && (
            <AppText variant="footnote" color="textSecondary">
              {details.join(' · ')}
            </AppText>
          )}
        </WrappingLine>
      </View>
      {check && <StarIcon isFilled size={20} color={LABEL_COLORS[check.colorLabel]} />}
    </PressableScale>
  );
}

export default function MapListRow({ item, onPress, ...circleProps }) {
  const { t } = useTranslation();
  if (!item.vacantSpace)
    return <CircleRow participationId={item.participationId} onPress={onPress} {...circleProps} />;
  return (
    <View style={styles.vacant}>
      <ListRow icon="map-pin" label={item.vacantSpace.code} description={t('map.vacant')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  vacant: { paddingHorizontal: spacing.lg },
});
