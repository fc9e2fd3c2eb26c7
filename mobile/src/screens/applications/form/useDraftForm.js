import { pickChangedFields } from '@meguri/common/changedFields';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDraftPersistence, useSaveDraft } from '../../../hooks/useApplicationDraft';
import { useSubmitApplication } from '../../../hooks/useApplications';
import { useInvalidateEvents } from '../../../hooks/useEvents';
import { setFormValue, useBlurValidatedForm } from '../../../hooks/useFormField';
import { useFormMutation } from '../../../hooks/useFormMutation';
import { useRefreshedValues } from '../../../hooks/useRefreshedValues';
import { useUploads } from '../../../hooks/useUploads';
import { useValueChange } from '../../../hooks/useValueChange';
import {
  DRAFT_STEPS,
  findStepIndex,
  getResumeState,
  getSavedValues,
} from '../../../utils/applications/draftForm';
import { getCircleInfo } from '../../../utils/circleInfo';
import { useConsentReset } from './useConsentReset';

/** The state of the application form. The device stores every change, and the server each finished step. */
export function useDraftForm({ event, circle, application, storedDraft }) {
  const savedValues = getSavedValues({ event, circle, application });
  const resumeState = getResumeState(storedDraft, application);
  const form = useBlurValidatedForm({ ...savedValues, ...resumeState.changes });
  useRefreshedValues(form, savedValues);
  useConsentReset(form, event.terms);
  const [requestedStepIndex, setStepIndex] = useState(resumeState.stepIndex);
  // Only the first step can create the application, which another phone may have cancelled.
  const stepIndex = application ? requestedStepIndex : 0;
  useValueChange(application?.id, (applicationId) => {
    if (!applicationId) setStepIndex(0);
  });
  const [invalidStepIndex, setInvalidStepIndex] = useState(null);
  const [validationCount, setValidationCount] = useState(0);
  const { errors } = form.formState;

  const changes = pickChangedFields(useWatch({ control: form.control }), savedValues);
  const hasChanges = Object.keys(changes).length > 0;
  const { hasWriteFailed } = useDraftPersistence(event.id, {
    applicationId: application?.id ?? null,
    stepIndex,
    changes,
  });

  const saveMutation = useSaveDraft({ event, circle, application });
  const submitMutation = useSubmitApplication();
  const save = useFormMutation(form, saveMutation);
  const submit = useFormMutation(form, submitMutation);
  const invalidateEvents = useInvalidateEvents();
  const cutUploader = useUploads({
    purpose: 'cut',
    eventId: event.id,
    onUploaded: saveCut,
    // The organizer may have changed the cut size.
    onError: invalidateEvents,
  });

  function saveCut(cutUrl) {
    setFormValue(form, 'cutUrl', cutUrl);
    // The server deletes an upload that no record refers to, so this does not wait for the end of the step.
    save.submitValues({ cutUrl });
  }

  function openStep(index) {
    Keyboard.dismiss();
    saveMutation.reset();
    submitMutation.reset();
    setStepIndex(index);
  }

  async function saveStep() {
    const { fieldNames } = DRAFT_STEPS[stepIndex];
    const isValid = await form.trigger(fieldNames, { shouldFocus: true });
    setInvalidStepIndex(isValid ? null : stepIndex);
    setValidationCount((count) => count + 1);
    if (!isValid) return;

    Keyboard.dismiss();
    const stepValues = Object.fromEntries(fieldNames.map((name) => [name, form.getValues(name)]));
    save.submitValues(stepValues, {
      onSuccess({ snapshot }) {
        // The saved text is trimmed. The typed text would remain an edit, and hide another phone's later changes.
        form.setValue('snapshot', getCircleInfo(snapshot));
        openStep(stepIndex + 1);
      },
      onFieldError: () => setInvalidStepIndex(stepIndex),
    });
  }

  function submitDraft() {
    submit.submitValues(application, { onFieldError: (fieldPath) => openStep(findStepIndex(fieldPath)) });
  }

  return {
    form,
    stepIndex,
    cutUploader,
    validationCount,
    hasContent: Boolean(application) || hasChanges,
    isUnsaved: hasChanges && hasWriteFailed,
    isUploading: cutUploader.isPicking || cutUploader.uploads.some(({ error }) => !error),
    hasFieldErrors:
      invalidStepIndex === stepIndex && DRAFT_STEPS[stepIndex].fieldNames.some((name) => errors[name]),
    isPending: save.isPending || submit.isPending,
    error: save.error ?? submit.error,
    openStep,
    saveStep,
    submitDraft,
  };
}
