import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import FieldBox from './FieldBox';
import FieldGroup from './FieldGroup';
import Icon from './Icon';
import OptionSheet from './OptionSheet';
import PressableScale from './PressableScale';

/** A form field that opens an `OptionSheet`. It shows `placeholder` while no option has `value`. */
export default function SelectField({ label, placeholder, hint, error, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldGroup label={label} hint={hint} error={error}>
      <PressableScale aria-label={`${label}: ${text}`} aria-expanded={isOpen} onPress={openSheet}>
        <FieldBox isInvalid={Boolean(error)} style={styles.box}>
          <AppText
            variant="input"
            color={selectedOption ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.text}
          >
            {text}
          </AppText>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </FieldBox>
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

const styles = StyleSheet.create({ box: { gap: spacing.sm, padding: spacing.md }, text: { flex: 1 } });
