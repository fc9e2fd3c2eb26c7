import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_HEIGHT_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchBox({ value, onChangeText, placeholder, isFloating, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.box, isFloating && styles.floating, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={FIXED_HEIGHT_MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: colors.fill,
    },
    floating: { backgroundColor: colors.surface, ...shadows.control },
    input: { height: sizes.touchTarget, paddingRight: spacing.xs, fontSize: 14 },
  });
