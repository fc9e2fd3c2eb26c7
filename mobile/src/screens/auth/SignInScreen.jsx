import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import { useSignIn } from '../../hooks/useAuthentication';
import AuthLayout from './AuthLayout';
import EmailField from './EmailField';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { email: '', password: '' } });
  const submitForm = handleSubmit((values) => signIn.mutate(values));

  const footer = (
    <>
      <ErrorNotice error={signIn.error} />
      <Button label={t('common.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
    </>
  );

  return (
    <AuthLayout title={t('auth.signInTitle')} message={t('auth.signInMessage')} footer={footer}>
      {hasExpired && <Notice tone="warning" icon="clock" message={t('auth.sessionExpired')} />}
      <EmailField control={control} returnKeyType="next" onSubmitEditing={() => setFocus('password')} />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock"
        rules={{ required: t('validation.required') }}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button variant="ghost" label={t('auth.openSignUp')} onPress={() => navigation.navigate('SignUp')} />
    </AuthLayout>
  );
}
