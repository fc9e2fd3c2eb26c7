import { useTranslation } from 'react-i18next';
import AccountScreen from '../../components/AccountScreen';
import DisplayNameField from '../../components/DisplayNameField';
import EditorForm from '../../components/EditorForm';
import { useSession } from '../../context/SessionContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useBlurValidatedForm } from '../../hooks/useFormField';

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('auth.displayName')}>
      <DisplayNameForm />
    </AccountScreen>
  );
}

function DisplayNameForm() {
  const { t } = useTranslation();
  const { user } = useSession();
  const form = useBlurValidatedForm({ displayName: user?.displayName ?? '' });
  const updateAccount = useUpdateAccount();

  return (
    <EditorForm form={form} saveMutation={updateAccount} savedMessage={t('settings.displayNameSaved')}>
      <DisplayNameField autoFocus />
    </EditorForm>
  );
}
