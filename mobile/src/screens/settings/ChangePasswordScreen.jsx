import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AccountScreen from '../../components/AccountScreen';
import EditorForm from '../../components/EditorForm';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import { useChangePassword } from '../../hooks/useAccount';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('settings.changePassword')}>
      <ChangePasswordForm />
    </AccountScreen>
  );
}

function ChangePasswordForm() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const changePassword = useChangePassword();

  return (
    <EditorForm form={form} saveMutation={changePassword} savedMessage={t('settings.passwordChanged')}>
      <PasswordField
        name="currentPassword"
        label={t('auth.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField isNew name="newPassword" label={t('auth.newPassword')} icon="key" />
      <Notice message={t('settings.otherSessionsEnd')} />
    </EditorForm>
  );
}
