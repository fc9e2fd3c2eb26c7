import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToast } from '../context/ToastContext';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useFormMutation } from '../hooks/useFormMutation';
import Button from './Button';
import ConnectionNotice from './ConnectionNotice';
import DestructiveAction from './DestructiveAction';
import ErrorNotice from './ErrorNotice';
import FieldSet from './FieldSet';
import Notice from './Notice';
import ScreenContent from './ScreenContent';
import ScreenFooter from './ScreenFooter';

/**
 * The body and Save footer of a screen that edits one record. It blocks input during a save, closes after it, and
 * asks before it discards input. `convertValues` maps the form's values to the variables of `saveMutation`.
 * Saving waits for the `useUploads` results in `uploaders`. `deletion` holds the props of a `DestructiveAction`.
 */
export default function EditorForm({
  form,
  saveMutation,
  convertValues = (values) => values,
  submitLabel,
  savedMessage,
  offlineMessage,
  uploaders = [],
  deletion,
  children,
}) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const hasUploads = uploaders.some((uploader) => uploader.hasUploads);
  const isPicking = uploaders.some((uploader) => uploader.isPicking);
  const { discardPrompt, closeScreen } = useDiscardPrompt(isDirty || hasUploads || isPicking);
  const save = useFormMutation(form, saveMutation);
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;

  function closeWithToast(message) {
    showToast({ message });
    closeScreen();
  }

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    return save.submitValues(convertValues(values), { onSuccess: () => closeWithToast(savedMessage) });
  });

  return (
    <FormProvider {...form}>
      <ScreenContent>
        <ConnectionNotice message={offlineMessage ?? t('forms.offline')} />
        <FieldSet disabled={save.isPending}>
          {children}
          {deletion && (
            <DestructiveAction
              confirmLabel={t('common.delete')}
              onSuccess={() => closeWithToast(t('forms.deleted'))}
              {...deletion}
            />
          )}
        </FieldSet>
      </ScreenContent>
      <ScreenFooter>
        <ErrorNotice error={save.error} />
        {hasFieldErrors && <Notice tone="danger" icon="alert-circle" message={t('forms.checkFields')} />}
        {hasUploads && <Notice icon="upload-cloud" message={t('uploads.unfinished')} />}
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={save.isPending}
          disabled={hasUploads || isPicking}
          onPress={submitForm}
        />
      </ScreenFooter>
      {discardPrompt}
    </FormProvider>
  );
}
