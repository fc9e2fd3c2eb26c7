import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

export default function Logo() {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label="Meguri" style={styles.logo}>
      <View style={styles.tile}>
        <Icon name="map-pin" size={18} color="onImage" />
      </View>
      <AppText variant="title">
        Megu
        <AppText variant="title" color="action">
          ri
        </AppText>
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    tile: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.image,
      backgroundColor: colors.brand,
    },
  });
