import { LABEL_COLORS } from '@meguri/common/colors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CutImage from '../../components/CutImage';
import PressableScale from '../../components/PressableScale';
import StarIcon from '../../components/StarIcon';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useBlockedCircleIds } from '../../hooks/useBlocks';
import { useCheckToggle } from '../../hooks/useCheckToggle';
import { useOpenCircle } from '../../hooks/useOpenCircle';
import { applyBlock, describeSpace } from '../../utils/catalog/entryDisplay';

/** One cut in the grid. A press opens the circle; a long press checks or unchecks it. */
export default function CircleTile({ event, entry, width, showsDay }) {
  const { t } = useTranslation();
  const openCircle = useOpenCircle(event.id);
  const { check, toggleCheck } = useCheckToggle(event.id, entry.participationId);
  const { cutUrl, isBlocked } = applyBlock(entry, useBlockedCircleIds());
  const labelParts = [
    entry.name,
    describeSpace(entry, t),
    showsDay && t('common.dayNumber', { day: entry.day }),
    check && t(`colors.${check.colorLabel}`),
    isBlocked && t('common.blocked'),
  ];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t(check ? 'circles.uncheckHint' : 'circles.checkHint')}
      style={{ width }}
      onPress={() => openCircle(entry)}
      onLongPress={toggleCheck}
    >
      <View>
        <CutImage url={cutUrl} name={entry.name} width={width} event={event} isDimmed={isBlocked} />
        {check && <CheckFrame color={LABEL_COLORS[check.colorLabel]} />}
      </View>
      <View style={styles.caption}>
        <AppText variant="badge" color={isBlocked ? 'textSecondary' : 'text'} numberOfLines={1}>
          {entry.shortSpaceCode ?? t('common.unplaced')}
        </AppText>
        {showsDay && (
          <AppText variant="footnote" color="textSecondary">
            {t('common.dayNumber', { day: entry.day })}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

function CheckFrame({ color }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { borderColor: color }]}>
      <View style={[styles.corner, { backgroundColor: color }]}>
        <StarIcon size={14} isFilled color={colors.onLabelColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginTop: 6 },
  frame: { position: 'absolute', inset: -2, borderWidth: 3, borderRadius: radii.image + 2 },
  corner: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 4,
    borderBottomRightRadius: radii.image,
  },
});
