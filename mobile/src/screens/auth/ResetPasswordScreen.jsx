import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import PasswordField from '../../components/PasswordField';
import { RESET_CODE_LENGTH } from '../../constants/limits';
import { useToast } from '../../context/ToastContext';
import { useConfirmPasswordReset, useRequestPasswordReset } from '../../hooks/useAuthentication';
import AuthLayout from './AuthLayout';
import { useAuthForm } from './useAuthForm';

export default function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { showToast, showErrorToast } = useToast();
  const authForm = useAuthForm(useConfirmPasswordReset(), { email, code: '', newPassword: '' });
  const codeRequest = useRequestPasswordReset();

  // The server allows few attempts, so an incomplete code must not use one.
  function validateCode(code) {
    const digitCount = code.normalize('NFKC').replace(/\D/g, '').length;
    return (
      digitCount === RESET_CODE_LENGTH || t('passwordReset.codeIncomplete', { length: RESET_CODE_LENGTH })
    );
  }

  function resendCode() {
    const onSuccess = () => showToast({ message: t('passwordReset.resent') });
    codeRequest.mutate({ email }, { onSuccess, onError: showErrorToast });
  }

  return (
    <AuthLayout
      authForm={authForm}
      title={t('passwordReset.confirmTitle')}
      message={t('passwordReset.confirmMessage', { email })}
      submitLabel={t('passwordReset.confirm')}
    >
      <FormTextField
        name="code"
        label={t('passwordReset.code', { length: RESET_CODE_LENGTH })}
        icon="hash"
        rules={{ validate: validateCode }}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        name="newPassword"
        label={t('auth.newPassword')}
        returnKeyType="go"
        onSubmitEditing={authForm.onSubmit}
      />
      <Button
        variant="ghost"
        isCompact
        icon="refresh-cw"
        label={t('passwordReset.resend')}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </AuthLayout>
  );
}
