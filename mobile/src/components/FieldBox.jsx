import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';

/** The outlined row that holds a form control. */
export default function FieldBox({ isFocused = false, isInvalid = false, style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.fill,
    },
    focused: { borderColor: colors.action },
    invalid: { borderColor: colors.danger },
  });
