import { formatDate, getDayDate } from '@meguri/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import CircleNameHeading from '../../../components/CircleNameHeading';
import CutImage from '../../../components/CutImage';
import PressableScale from '../../../components/PressableScale';
import { spacing } from '../../../constants/theme';
import { useBlockedCircleIds } from '../../../hooks/useBlocks';
import { applyBlock, describeSpace } from '../../../utils/catalog/entryDisplay';

/** `viewerParams` are the route parameters that locate the cut for `SampleViewerScreen`. */
export default function CircleSummary({ event, entry, viewerParams }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { cutUrl, isBlocked } = applyBlock(entry, useBlockedCircleIds());
  const color = isBlocked ? 'textSecondary' : 'text';
  const date = formatDate(getDayDate(event, entry.day), i18n.language);

  return (
    <View style={styles.summary}>
      <PressableScale
        aria-label={t('circleDetail.enlargeCut', { name: entry.name })}
        disabled={!cutUrl}
        onPress={() => navigation.navigate('SampleViewer', viewerParams)}
      >
        <CutImage url={cutUrl} name={entry.name} width={112} event={event} isDimmed={isBlocked} />
      </PressableScale>
      <View style={styles.text}>
        {Boolean(entry.genre) && (
          <Badge label={entry.genre} tone={isBlocked ? 'neutral' : 'success'} style={styles.genre} />
        )}
        <CircleNameHeading name={entry.name} color={color} />
        {Boolean(entry.repName) && (
          <AppText variant="caption" color="textSecondary">
            {entry.repName}
          </AppText>
        )}
        <AppText variant="title" color={color} style={styles.spaceCode}>
          {describeSpace(entry, t)}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {`${t('common.dayNumber', { day: entry.day })} · ${date}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  genre: { marginBottom: spacing.xs },
  spaceCode: { marginTop: spacing.sm },
});
