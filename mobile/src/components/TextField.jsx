import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import AppTextInput from './AppTextInput';
import CharacterCounter from './CharacterCounter';
import FieldBox from './FieldBox';
import FieldGroup from './FieldGroup';
import Icon from './Icon';
import IconButton from './IconButton';

/** A labelled input. `counterLimit` shows a character counter and never truncates the text. */
export default function TextField({
  label,
  icon,
  hint,
  error,
  counterLimit,
  isPassword,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = counterLimit && <CharacterCounter text={inputProps.value} maxLength={counterLimit} />;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldGroup label={label} hint={hint} error={error} counter={counter} isFocused={isFocused} style={style}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && <Icon name={icon} size={18} color="textSecondary" style={styles.icon} />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error || hint}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </FieldBox>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.lg },
  input: { minHeight: sizes.input - 2, paddingHorizontal: spacing.md },
  multiline: {
    minHeight: 112,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
});
