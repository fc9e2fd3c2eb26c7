import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { FIXED_WIDTH_MAX_FONT_SCALE, spacing } from '../../constants/theme';

/** The frame of every sign-in step. `authForm` is the result of `useAuthForm`. */
export default function AuthLayout({ authForm, illustration, title, message, submitLabel, children }) {
  const { form, submission, onSubmit } = authForm;

  return (
    <Screen>
      <ScreenHeader>
        <Logo />
      </ScreenHeader>
      <ScreenContent>
        {illustration}
        <View style={styles.introduction}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={FIXED_WIDTH_MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        <FormProvider {...form}>{children}</FormProvider>
      </ScreenContent>
      <ScreenFooter>
        <ErrorNotice error={submission.error} />
        <Button label={submitLabel} isLoading={submission.isPending} onPress={onSubmit} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs, marginTop: spacing.xs } });
