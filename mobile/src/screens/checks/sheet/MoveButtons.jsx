import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import { DIMMED_OPACITY, radii, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { MOVE_DIRECTIONS } from '../../../utils/checkRows';

const ICON_BY_DIRECTION = { top: 'chevrons-up', up: 'arrow-up', down: 'arrow-down' };

/** Reorders without dragging. */
export default function MoveButtons({ enabledDirections, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {MOVE_DIRECTIONS.map((direction) => {
        const isDisabled = !enabledDirections.includes(direction);
        return (
          <PressableScale
            key={direction}
            disabled={isDisabled}
            style={[styles.button, isDisabled && styles.disabled]}
            onPress={() => onMove(direction)}
          >
            <Icon name={ICON_BY_DIRECTION[direction]} />
            <AppText variant="badge" style={styles.label}>
              {t(`checks.move.${direction}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    button: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: 10,
      borderRadius: radii.control,
      backgroundColor: colors.fill,
    },
    disabled: { opacity: DIMMED_OPACITY },
    label: { textAlign: 'center' },
  });
