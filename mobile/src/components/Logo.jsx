import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import logoImage from '../../assets/splash-icon.png';
import { spacing } from '../constants/theme';
import AppText from './AppText';

export default function Logo() {
  return (
    <View accessible role="img" aria-label="Meguri" style={styles.logo}>
      <Image aria-hidden source={logoImage} style={styles.mark} />
      <AppText variant="title" allowFontScaling={false}>
        Megu
        <AppText variant="title" allowFontScaling={false} color="action">
          ri
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mark: { width: 32, height: 32 },
});
