import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DisplayNameField from '../../components/DisplayNameField';
import { useExchangeSocialCode } from '../../hooks/useAuthentication';
import AuthLayout from './AuthLayout';
import LegalConsent from './LegalConsent';
import RouteIllustration from './RouteIllustration';
import { useAuthForm } from './useAuthForm';

/** Asks for the display name on the first social sign-in, and then exchanges the same `code` again. */
export default function SocialSignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { code, codeVerifier } = route.params;
  const authForm = useAuthForm(useExchangeSocialCode(), { code, codeVerifier, displayName: '' });
  const hasCodeExpired = authForm.submission.error?.code === 'invalid_sign_in_code';

  return (
    <AuthLayout
      authForm={authForm}
      illustration={<RouteIllustration />}
      title={t('auth.socialSignUpTitle')}
      message={t('auth.socialSignUpMessage')}
      submitLabel={t('auth.signUp')}
    >
      <DisplayNameField returnKeyType="go" onSubmitEditing={authForm.onSubmit} />
      <LegalConsent />
      {hasCodeExpired && (
        <Button variant="secondary" label={t('auth.startAgain')} onPress={() => navigation.goBack()} />
      )}
    </AuthLayout>
  );
}
