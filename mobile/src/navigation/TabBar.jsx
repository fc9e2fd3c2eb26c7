import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import PressableScale from '../components/PressableScale';
import { radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';

/** Draws the tabs from each screen's options: `title`, `iconName` and, for a dot, its spoken `badgeLabel`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, iconName, badgeLabel } = descriptors[route.key].options;
        const isSelected = state.index === index;
        const color = isSelected ? 'action' : 'textSecondary';
        const position = t('tabs.position', { number: index + 1, total: state.routes.length });
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={badgeLabel ? `${title}, ${badgeLabel}` : title}
            aria-selected={isSelected}
            // React Native gives the tab role no trait on iOS, so VoiceOver would read it as plain text.
            accessibilityValue={Platform.select({ ios: { text: position } })}
            style={styles.tab}
            onPress={() => selectTab(route)}
          >
            <View>
              <Icon name={iconName} size={22} color={color} />
              {Boolean(badgeLabel) && <View style={styles.badge} />}
            </View>
            <AppText variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {title}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.surface,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    tab: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    badge: {
      position: 'absolute',
      top: -2,
      right: -6,
      width: 10,
      height: 10,
      borderRadius: radii.full,
      backgroundColor: colors.danger,
    },
  });
