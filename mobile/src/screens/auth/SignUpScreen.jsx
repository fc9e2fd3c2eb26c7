import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../../constants/limits';
import { useSignUp } from '../../hooks/useAuthentication';
import { createTextRules } from '@meguri/common/validationRules';
import AuthLayout from './AuthLayout';
import EmailField from './EmailField';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = handleSubmit((values) => signUp.mutate(values));

  const footer = (
    <>
      <ErrorNotice error={signUp.error} />
      <Button label={t('auth.signUp')} isLoading={signUp.isPending} onPress={submitForm} />
    </>
  );

  return (
    <AuthLayout title={t('auth.signUpTitle')} message={t('auth.signUpMessage')} footer={footer}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        icon="user"
        hint={t('auth.displayNameHint')}
        rules={createTextRules(t, { isRequired: true, maxLength: MAX_DISPLAY_NAME_LENGTH })}
        counterLimit={MAX_DISPLAY_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} returnKeyType="next" onSubmitEditing={() => setFocus('password')} />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock"
        hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        rules={createTextRules(t, { minLength: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}
