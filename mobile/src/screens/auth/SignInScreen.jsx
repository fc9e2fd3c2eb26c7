import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useSignIn } from '../../hooks/useAuthentication';
import AuthLayout from './AuthLayout';
import EmailField from './EmailField';
import RouteIllustration from './RouteIllustration';
import SocialSignIn from './SocialSignIn';
import TextLink from './TextLink';
import { useAuthForm } from './useAuthForm';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const authForm = useAuthForm(useSignIn(), { email: '', password: '' });

  function openForgotPassword() {
    navigation.navigate('ForgotPassword', { email: authForm.form.getValues('email') });
  }

  return (
    <AuthLayout
      authForm={authForm}
      illustration={!hasExpired && <RouteIllustration />}
      title={t('auth.signInTitle')}
      message={t('auth.signInMessage')}
      submitLabel={t('common.signIn')}
    >
      {hasExpired && <Notice tone="warning" icon="clock" message={t('auth.sessionExpired')} />}
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => authForm.form.setFocus('password')}
      />
      <PasswordField returnKeyType="go" onSubmitEditing={authForm.onSubmit} />
      <View style={styles.links}>
        <TextLink label={t('auth.openSignUp')} onPress={() => navigation.navigate('SignUp')} />
        <TextLink label={t('auth.forgotPassword')} onPress={openForgotPassword} />
      </View>
      <SocialSignIn />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
