import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CutImage from '../../../components/CutImage';
import PressableScale from '../../../components/PressableScale';
import { spacing } from '../../../constants/theme';
import { useBlockedCircleIds } from '../../../hooks/useBlocks';
import { useOpenCircle } from '../../../hooks/useOpenCircle';
import { applyBlock, describeSpace } from '../../../utils/catalog/entryDisplay';

const CUT_WIDTH = 60;

/**
 * A circle's cut, space code and name, which open its detail. `children` are further lines of text.
 * `isCompact` omits the cut and shortens the memo.
 */
export default function CircleSummary({ event, entry, caption, memo, trailing, isCompact, style, children }) {
  const { t } = useTranslation();
  const openCircle = useOpenCircle(event.id);
  const { name, cutUrl, isBlocked } = applyBlock(entry, useBlockedCircleIds());
  const captionText = [caption, isBlocked && t('common.blocked')].filter(Boolean).join(' · ');

  return (
    <PressableScale
      accessibilityHint={t('map.openDetail')}
      style={[styles.summary, style]}
      onPress={() => openCircle(entry)}
    >
      {!isCompact && (
        <CutImage url={cutUrl} name={name} width={CUT_WIDTH} event={event} isDimmed={isBlocked} />
      )}
      <View style={styles.text}>
        {captionText !== '' && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {captionText}
          </AppText>
        )}
        <AppText variant="title" numberOfLines={2} maxFontSizeMultiplier={1} style={styles.spaceCode}>
          {describeSpace(entry, t)}
        </AppText>
        <AppText variant="bodyStrong" color={isBlocked ? 'textSecondary' : 'text'} numberOfLines={1}>
          {name}
        </AppText>
        {Boolean(memo) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={isCompact ? 1 : 2}>
            {memo}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  spaceCode: { fontSize: 26, lineHeight: 30 },
});
