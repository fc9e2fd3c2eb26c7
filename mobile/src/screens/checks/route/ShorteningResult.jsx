import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Panel from '../../../components/Panel';
import { radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

function getOutcome(changePercent, hasChanged) {
  if (!hasChanged) return 'unchanged';
  if (changePercent === 0) return 'equal';
  return changePercent < 0 ? 'shorter' : 'longer';
}

/** `changePercent` is negative for a shorter walk. */
export default function ShorteningResult({ changePercent, hasChanged }) {
  const { t } = useTranslation();
  const outcome = getOutcome(changePercent, hasChanged);
  const newPercent = 100 + changePercent;
  const maxPercent = Math.max(100, newPercent);
  const title = t(`shortening.${outcome}.title`, { percent: Math.abs(changePercent) });
  useAnnouncement(title);

  return (
    <>
      <View accessible style={styles.group}>
        <AppText variant={hasChanged ? 'display' : 'title'} color={outcome === 'shorter' ? 'action' : 'text'}>
          {title}
        </AppText>
        <AppText color="textSecondary">{t(`shortening.${outcome}.message`)}</AppText>
      </View>
      {hasChanged && (
        <Panel aria-hidden style={styles.chart}>
          <LengthBar label={t('shortening.before')} fraction={100 / maxPercent} color="mapSpaceEdge" />
          <LengthBar label={t('shortening.after')} fraction={newPercent / maxPercent} color="brand" />
        </Panel>
      )}
    </>
  );
}

function LengthBar({ label, fraction, color }) {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      <AppText variant="badge" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chart: { gap: spacing.md },
  bar: { height: 10, borderRadius: radii.full },
});
