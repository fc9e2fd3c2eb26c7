import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { FIXED_WIDTH_MAX_FONT_SCALE, radii, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';

/** An empty state that is small enough to leave the map visible. */
export default function CardMessage({ icon, title, message, trailing }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.disc}>
        <Icon name={icon} size={20} color="action" />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={FIXED_WIDTH_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    disc: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.tint,
    },
    text: { flex: 1 },
  });
