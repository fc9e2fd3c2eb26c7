import { pickChangedFields } from '@meguri/common/changedFields';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import Button from '../../components/Button';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard';
import ErrorNotice from '../../components/ErrorNotice';
import Form from '../../components/forms/Form';
import Page from '../../components/Page';
import StickyBar from '../../components/StickyBar';
import { useApiForm } from '../../hooks/useApiForm';
import { useCurrentEvent } from '../../hooks/useEvents';
import { saveSettings } from '../../services/events';
import { convertToFormValues } from '../../utils/eventSettings';
import ApplicationSettingsCard from './ApplicationSettingsCard';
import DetailsCard from './DetailsCard';
import PaymentSettingsCard from './PaymentSettingsCard';

export default function EventSettingsPage() {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const { form, submitForm, isPending, error } = useApiForm({
    // Unedited fields follow another organizer's changes.
    values: convertToFormValues(event),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    sendRequest: (api, values) => saveSettings(api, event, values),
    onSuccess: (savedEvent, submittedValues) => {
      const laterEdits = Object.entries(pickChangedFields(form.getValues(), submittedValues));
      form.reset(convertToFormValues(savedEvent), { keepDirtyValues: false, keepDirty: false });
      for (const [name, value] of laterEdits) form.setValue(name, value, { shouldDirty: true });
      toast.success(t('common.saved'));
    },
  });
  const { isDirty } = form.formState;

  return (
    <Page title={t('settings.title')} description={t('settings.description')}>
      <Form form={form} onSubmit={submitForm}>
        <div className="grid grid-cols-1 gap-4 xl:grid-cols-2">
          <DetailsCard />
          <ApplicationSettingsCard />
        </div>
        <PaymentSettingsCard />
        <StickyBar>
          <div className="min-w-0 flex-1 basis-28 pl-2 text-text-secondary">
            <ErrorNotice error={error} />
            {!error && (isDirty ? t('settings.unsaved') : t('settings.upToDate'))}
          </div>
          <Button type="submit" variant="primary" isLoading={isPending}>
            {t('common.save')}
          </Button>
        </StickyBar>
      </Form>
      <UnsavedChangesGuard isDirty={isDirty} />
    </Page>
  );
}
