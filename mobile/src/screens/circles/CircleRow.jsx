import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CheckStar from '../../components/CheckStar';
import CutImage from '../../components/CutImage';
import PressableScale from '../../components/PressableScale';
import { radii, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { useBlockedCircleIds } from '../../hooks/useBlocks';
import { useOpenCircle } from '../../hooks/useOpenCircle';
import { applyBlock, describeSpace } from '../../utils/catalog/entryDisplay';

function CircleRow({ event, entry, showsDay }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openCircle = useOpenCircle(event.id);
  const { cutUrl, isBlocked } = applyBlock(entry, useBlockedCircleIds());
  const color = isBlocked ? 'textSecondary' : 'text';
  const subtitle = isBlocked ? t('common.blocked') : [entry.repName, entry.genre].filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      <PressableScale style={styles.summary} onPress={() => openCircle(entry)}>
        <CutImage url={cutUrl} name={entry.name} width={52} event={event} isDimmed={isBlocked} />
        <View style={styles.text}>
          <AppText variant="subheading" color={color} numberOfLines={1}>
            {entry.name}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
          <View style={styles.location}>
            <View style={styles.spaceCode}>
              <AppText variant="code" color={color} numberOfLines={1}>
                {describeSpace(entry, t)}
              </AppText>
            </View>
            {showsDay && (
              <AppText variant="footnote" color="textSecondary">
                {t('common.dayNumber', { day: entry.day })}
              </AppText>
            )}
          </View>
        </View>
      </PressableScale>
      <CheckStar eventId={event.id} entry={entry} />
    </View>
  );
}

export default memo(CircleRow);

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.sm },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    text: { flex: 1, gap: 3 },
    location: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    spaceCode: {
      flexShrink: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      borderRadius: radii.image,
      backgroundColor: colors.fill,
    },
  });
