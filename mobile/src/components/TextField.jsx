import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import CharacterCounter from './CharacterCounter';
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
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color={isFocused && !error ? 'action' : 'textSecondary'}>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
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
      </View>
      {Boolean(error || hint || counterLimit) && (
        <View style={styles.footer}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="footnote"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {error || hint}
          </AppText>
          {counterLimit && <CharacterCounter text={inputProps.value} maxLength={counterLimit} />}
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.fill,
    },
    focused: { borderColor: colors.action },
    invalid: { borderColor: colors.danger },
    icon: { marginLeft: spacing.lg },
    input: { minHeight: sizes.input - 2, paddingHorizontal: spacing.md },
    multiline: {
      minHeight: 112,
      paddingTop: spacing.lg,
      paddingBottom: spacing.lg,
      textAlignVertical: 'top',
    },
    footer: { flexDirection: 'row', gap: spacing.md },
    message: { flex: 1 },
  });
