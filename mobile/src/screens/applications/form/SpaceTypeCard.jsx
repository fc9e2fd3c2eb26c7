import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import WrappingLine from '../../../components/WrappingLine';
import { FIXED_HEIGHT_MAX_FONT_SCALE, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import ChoiceCard from './ChoiceCard';

/** Draws a table as two halves, of which a single space takes one. */
export default function SpaceTypeCard({ spaceType, dailyFeeYen, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const ownHalfStyle = isSelected ? styles.selectedHalf : styles.ownHalf;
  const secondaryColor = isSelected ? 'text' : 'textSecondary';

  return (
    <ChoiceCard role="radio" isSelected={isSelected} style={styles.card} onPress={onPress}>
      <View style={styles.table}>
        <View style={[styles.half, ownHalfStyle]} />
        <View style={[styles.half, spaceType === 'double' && ownHalfStyle]} />
      </View>
      <CardText variant="heading">{t(`apply.spaceTypes.${spaceType}.name`)}</CardText>
      <CardText variant="footnote" color={secondaryColor}>
        {t(`apply.spaceTypes.${spaceType}.description`)}
      </CardText>
      <WrappingLine style={styles.fee}>
        <CardText variant="subheading">{formatYen(dailyFeeYen)}</CardText>
        <CardText variant="footnote" color={secondaryColor}>
          {t('apply.perDay')}
        </CardText>
      </WrappingLine>
    </ChoiceCard>
  );
}

/** Two cards share a row, so larger text would break inside a word or a price. */
function CardText(textProps) {
  return <AppText maxFontSizeMultiplier={FIXED_HEIGHT_MAX_FONT_SCALE} {...textProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { flex: 1 },
    table: { flexDirection: 'row', gap: 3, marginTop: 2, marginBottom: spacing.md },
    half: { width: 44, height: 26, borderRadius: 5, backgroundColor: colors.mapSpaceEdge },
    ownHalf: { backgroundColor: colors.textSecondary },
    selectedHalf: { backgroundColor: colors.action },
    fee: { columnGap: spacing.xs, marginTop: spacing.sm },
  });
