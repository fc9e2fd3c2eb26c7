import * as Haptics from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** Marks a row as done. Its touch target has the height of the row. */
export default function RoundCheckbox({ label, isChecked, onChange }) {
  const styles = useStyles(createStyles);

  function handlePress() {
    Haptics.selectionAsync();
    onChange(!isChecked);
  }

  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.target}
      onPress={handlePress}
    >
      <View style={[styles.disc, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" size={16} color="onAction" />}
      </View>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: {
      width: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
    disc: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 1.5,
      borderColor: colors.textSecondary,
    },
    checked: { borderColor: colors.action, backgroundColor: colors.action },
  });
