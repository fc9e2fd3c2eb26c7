import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';

export default function AuthLayout({ title, message, footer, children }) {
  return (
    <Screen>
      <ScreenHeader>
        <Logo />
      </ScreenHeader>
      <ScreenContent>
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
      </ScreenContent>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs, marginVertical: spacing.sm } });
