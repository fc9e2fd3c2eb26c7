import { createTextRules } from '@meguri/common/validationRules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import EditorForm from '../../components/EditorForm';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';

/** Passes `target` and the typed `body` to `mutation`. `children` show above the field. */
export default function MessageForm({ mutation, target, label, notice, sentMessage, children }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { body: '' } });

  return (
    <EditorForm
      form={form}
      saveMutation={mutation}
      convertValues={({ body }) => ({ ...target, body })}
      submitLabel={t('messages.send')}
      offlineMessage={t('messages.offline')}
      savedMessage={sentMessage}
    >
      {children}
      <FormTextField
        name="body"
        label={label}
        rules={createTextRules(t, { isRequired: true, maxLength: MAX_MESSAGE_LENGTH })}
        counterLimit={MAX_MESSAGE_LENGTH}
        multiline
        autoFocus
      />
      <Notice icon="globe" message={notice} />
    </EditorForm>
  );
}
