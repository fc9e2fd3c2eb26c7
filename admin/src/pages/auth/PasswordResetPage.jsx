import { confirmPasswordReset, requestPasswordReset } from '@meguri/common/api/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import EmailField from '../../components/forms/EmailField';
import Form from '../../components/forms/Form';
import PasswordField from '../../components/forms/PasswordField';
import RequiredField from '../../components/forms/RequiredField';
import Page from '../../components/Page';
import { useSession } from '../../context/SessionContext';
import { useApiForm } from '../../hooks/useApiForm';

function CodeRequestForm({ defaultEmail, onSent }) {
  const { t } = useTranslation();
  const { form, submitForm, isPending, error } = useApiForm({
    defaultValues: { email: defaultEmail },
    sendRequest: requestPasswordReset,
    onSuccess: (_, { email }) => onSent(email),
  });
  return (
    <Form form={form} onSubmit={submitForm}>
      <EmailField autoComplete="username" />
      <ErrorNotice error={error} />
      <Button type="submit" variant="primary" className="w-full" isLoading={isPending}>
        {t('passwordReset.sendCode')}
      </Button>
    </Form>
  );
}

function NewPasswordForm({ email, onRestart }) {
  const { t } = useTranslation();
  const { startSession } = useSession();
  const { form, submitForm, isPending, error } = useApiForm({
    defaultValues: { code: '', newPassword: '' },
    sendRequest: (api, values) => confirmPasswordReset(api, { email, ...values }),
    onSuccess: startSession,
  });
  return (
    <Form form={form} onSubmit={submitForm}>
      <RequiredField
        name="code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        label={t('passwordReset.code')}
      />
      <PasswordField
        name="newPassword"
        autoComplete="new-password"
        label={t('passwordReset.newPassword')}
        hint={t('passwordReset.passwordHint')}
      />
      <ErrorNotice error={error} />
      <Button type="submit" variant="primary" className="w-full" isLoading={isPending}>
        {t('passwordReset.submit')}
      </Button>
      <Button className="w-full" onClick={onRestart}>
        {t('passwordReset.restart')}
      </Button>
    </Form>
  );
}

export default function PasswordResetPage() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const description = isCodeSent ? t('passwordReset.sent', { email }) : t('passwordReset.description');

  function showNewPasswordForm(recipientEmail) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return (
    <Page title={t('passwordReset.title')} description={description}>
      {isCodeSent ? (
        <NewPasswordForm email={email} onRestart={() => setIsCodeSent(false)} />
      ) : (
        <CodeRequestForm defaultEmail={email} onSent={showNewPasswordForm} />
      )}
      <Link to="/sign-in" className="link">
        {t('passwordReset.back')}
      </Link>
    </Page>
  );
}
