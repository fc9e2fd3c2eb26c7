import { useTranslation } from 'react-i18next';
import DisplayNameField from '../../components/DisplayNameField';
import PasswordField from '../../components/PasswordField';
import { useSignUp } from '../../hooks/useAuthentication';
import AuthLayout from './AuthLayout';
import EmailField from './EmailField';
import LegalConsent from './LegalConsent';
import SocialSignIn from './SocialSignIn';
import { useAuthForm } from './useAuthForm';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const authForm = useAuthForm(useSignUp(), { displayName: '', email: '', password: '' });
  const { setFocus } = authForm.form;

  return (
    <AuthLayout
      authForm={authForm}
      title={t('auth.signUpTitle')}
      message={t('auth.signUpMessage')}
      submitLabel={t('auth.signUp')}
    >
      <DisplayNameField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField returnKeyType="next" submitBehavior="submit" onSubmitEditing={() => setFocus('password')} />
      <PasswordField isNew returnKeyType="go" onSubmitEditing={authForm.onSubmit} />
      <LegalConsent />
      <SocialSignIn />
    </AuthLayout>
  );
}
