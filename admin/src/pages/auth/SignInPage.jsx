import { signIn } from '@meguri/common/api/auth';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import EmailField from '../../components/forms/EmailField';
import Form from '../../components/forms/Form';
import PasswordField from '../../components/forms/PasswordField';
import Page from '../../components/Page';
import { useSession } from '../../context/SessionContext';
import { useApiForm } from '../../hooks/useApiForm';

export default function SignInPage() {
  const { t } = useTranslation();
  const { startSession } = useSession();
  const { form, submitForm, isPending, error } = useApiForm({
    defaultValues: { email: '', password: '' },
    sendRequest: signIn,
    onSuccess: startSession,
  });

  return (
    <Page title={t('auth.title')} description={t('auth.description')}>
      <Form form={form} onSubmit={submitForm}>
        <EmailField autoComplete="username" />
        <PasswordField />
        <ErrorNotice error={error} />
        <Button type="submit" variant="primary" className="w-full" isLoading={isPending}>
          {t('auth.signIn')}
        </Button>
      </Form>
      <Link to="/reset-password" className="link">
        {t('auth.forgotPassword')}
      </Link>
    </Page>
  );
}
