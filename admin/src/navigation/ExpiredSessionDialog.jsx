import { signIn } from '@meguri/common/api/auth';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Button from '../components/Button';
import Dialog from '../components/dialogs/Dialog';
import ErrorNotice from '../components/ErrorNotice';
import EmailField from '../components/forms/EmailField';
import Form from '../components/forms/Form';
import PasswordField from '../components/forms/PasswordField';
import { useSession } from '../context/SessionContext';
import { useApiForm } from '../hooks/useApiForm';

/** Signs the same user in again above the current page, which keeps its unsaved input. */
export default function ExpiredSessionDialog() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const formId = useId();
  const { user, startSession } = useSession();
  const { form, submitForm, isPending, error } = useApiForm({
    defaultValues: { email: user.email, password: '' },
    sendRequest: signIn,
    onSuccess: startSession,
  });

  const footer = (
    <>
      <Button onClick={() => navigate('/sign-out')}>{t('auth.signOut')}</Button>
      <Button type="submit" form={formId} variant="primary" isLoading={isPending}>
        {t('auth.signIn')}
      </Button>
    </>
  );
  return (
    <Dialog size="small" title={t('auth.signIn')} description={t('auth.expired')} footer={footer}>
      <Form id={formId} form={form} onSubmit={submitForm}>
        <EmailField readOnly autoComplete="username" />
        <PasswordField />
        <ErrorNotice error={error} />
      </Form>
    </Dialog>
  );
}
