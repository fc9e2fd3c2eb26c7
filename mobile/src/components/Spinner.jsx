import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A spinner that screen readers announce. On a phone, `ActivityIndicator` itself ignores `aria-label`. */
export default function Spinner({ size, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      <ActivityIndicator aria-hidden size={size} color={colors.action} />
    </View>
  );
}
