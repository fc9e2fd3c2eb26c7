import { useTranslation } from 'react-i18next';
import { useRequestPasswordReset } from '../../hooks/useAuthentication';
import AuthLayout from './AuthLayout';
import EmailField from './EmailField';
import { useAuthForm } from './useAuthForm';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const authForm = useAuthForm(
    useRequestPasswordReset(),
    { email: route.params?.email ?? '' },
    { onSuccess: ({ email }) => navigation.navigate('ResetPassword', { email: email.trim() }) },
  );

  return (
    <AuthLayout
      authForm={authForm}
      title={t('passwordReset.requestTitle')}
      message={t('passwordReset.requestMessage')}
      submitLabel={t('passwordReset.sendCode')}
    >
      <EmailField
        hint={t('passwordReset.emailHint')}
        returnKeyType="send"
        onSubmitEditing={authForm.onSubmit}
      />
    </AuthLayout>
  );
}
