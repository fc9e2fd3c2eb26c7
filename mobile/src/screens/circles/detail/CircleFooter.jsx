import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import ScreenFooter from '../../../components/ScreenFooter';
import StarIcon from '../../../components/StarIcon';
import { FIXED_WIDTH_MAX_FONT_SCALE, spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useCheckToggle } from '../../../hooks/useCheckToggle';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

export default function CircleFooter({ eventId, entry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { participationId } = entry;
  const { check, toggleCheck } = useCheckToggle(eventId, participationId);

  function showOnMap() {
    navigation.popTo('Event', { eventId, screen: 'Map', params: { participationId } });
  }

  return (
    <ScreenFooter isRow>
      <Button
        variant="secondary"
        icon="map"
        label={t(isNarrow ? 'tabs.map' : 'circleDetail.showOnMap')}
        aria-label={t('circleDetail.showOnMap')}
        disabled={!entry.spaceCode}
        style={isNarrow ? styles.narrowButton : styles.button}
        maxFontSizeMultiplier={FIXED_WIDTH_MAX_FONT_SCALE}
        onPress={showOnMap}
      />
      <Button
        role="checkbox"
        aria-checked={Boolean(check)}
        leading={<StarIcon size={18} color={colors.onAction} isFilled={Boolean(check)} />}
        label={t(check ? 'circleDetail.checked' : 'circleDetail.check')}
        style={styles.button}
        maxFontSizeMultiplier={FIXED_WIDTH_MAX_FONT_SCALE}
        onPress={toggleCheck}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs },
  narrowButton: { paddingHorizontal: spacing.md },
});
