import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import FieldGroup from './FieldGroup';
import Icon from './Icon';
import OptionSheet from './OptionSheet';
import PressableScale from './PressableScale';

/** A form field that opens an `OptionSheet`. It shows `placeholder` while no option has `value`. */
export default function SelectField({ label, placeholder, hint, error, options, value, onChange }) {
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldGroup label={label} hint={hint} error={error}>
      <PressableScale
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        style={[styles.box, Boolean(error) && styles.invalid]}
        onPress={openSheet}
      >
        <AppText
          variant="input"
          color={selectedOption ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </PressableScale>
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldGroup>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.fill,
    },
    invalid: { borderColor: colors.danger },
    text: { flex: 1 },
  });
