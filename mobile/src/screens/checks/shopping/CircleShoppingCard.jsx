import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import ShoppingPanel from '../../../components/shopping/ShoppingPanel';
import { sizes, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useOpenCircle } from '../../../hooks/useOpenCircle';
import { describeSpace } from '../../../utils/catalog/entryDisplay';
import { getCircleName } from '../../../utils/checkText';
import ColorDot from '../ColorDot';

function CircleShoppingCard({ catalog, check, onEditItem }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openCircle = useOpenCircle(catalog.event.id);
  const entry = catalog.getEntry(check.participationId);

  return (
    <View style={styles.card}>
      <ShoppingPanel
        eventId={catalog.event.id}
        participationId={check.participationId}
        onEditItem={onEditItem}
      >
        <PressableScale disabled={!entry} style={styles.circle} onPress={() => openCircle(entry)}>
          <ColorDot role="img" aria-label={t(`colors.${check.colorLabel}`)} colorLabel={check.colorLabel} />
          <AppText variant="subheading" style={styles.spaceCode}>
            {describeSpace(entry, t)}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
            {getCircleName(check, t)}
          </AppText>
          {entry && <Icon name="chevron-right" size={18} color="textSecondary" />}
        </PressableScale>
      </ShoppingPanel>
    </View>
  );
}

export default memo(CircleShoppingCard);

const createStyles = (colors) =>
  StyleSheet.create({
    card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    circle: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.md,
      paddingLeft: spacing.xs,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    spaceCode: { maxWidth: '60%' },
    name: { flex: 1 },
  });
