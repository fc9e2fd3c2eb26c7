import { isApplicationWindowOpen } from '@meguri/common/dates';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../../components/ConnectionNotice';
import FieldSet from '../../../components/FieldSet';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenContent from '../../../components/ScreenContent';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useNow } from '../../../hooks/useNow';
import { DRAFT_STEPS, findStepIndex } from '../../../utils/applications/draftForm';
import StepTitle from '../StepTitle';
import CircleStep from './CircleStep';
import CutStep from './CutStep';
import DetailsStep from './DetailsStep';
import DraftStatus from './DraftStatus';
import ReviewStep from './ReviewStep';
import SpaceStep from './SpaceStep';
import StepFooter from './StepFooter';
import StepHeader from './StepHeader';
import { useDraftForm } from './useDraftForm';

/** Steps 1 to 4 and the review. `application` is undefined until the first step has been saved. */
export default function DraftSteps({ event, circle, application, pastApplications, storedDraft }) {
  const { t } = useTranslation();
  const isWindowOpen = isApplicationWindowOpen(event, useNow());
  const draft = useDraftForm({ event, circle, application, storedDraft });
  const { stepIndex, cutUploader, openStep } = draft;
  const { discardPrompt } = useDiscardPrompt(draft.isUnsaved || draft.isUploading);
  const stepName = DRAFT_STEPS[stepIndex].name;

  return (
    <Screen>
      <StepHeader stepNumber={stepIndex + 1}>
        {draft.hasContent && <DraftStatus isSaved={!draft.isUnsaved} />}
      </StepHeader>
      <FormProvider {...draft.form}>
        <ScreenContent key={stepName}>
          <StepTitle title={t(`apply.steps.${stepName}.title`)} subtitle={event.name} />
          <ConnectionNotice message={t('apply.offline')} />
          {!isWindowOpen && (
            <Notice tone="warning" icon="clock" message={t('apply.closedMessage', { name: event.name })} />
          )}
          <FieldSet disabled={draft.isPending}>
            {stepName === 'circle' && (
              <CircleStep
                event={event}
                circle={circle}
                application={application}
                pastApplications={pastApplications}
              />
            )}
            {stepName === 'space' && <SpaceStep event={event} />}
            {stepName === 'cut' && <CutStep event={event} uploader={cutUploader} />}
            {stepName === 'details' && <DetailsStep event={event} validationCount={draft.validationCount} />}
            {stepName === 'review' && (
              <ReviewStep
                event={event}
                application={application}
                onEditField={(name) => openStep(findStepIndex(name))}
              />
            )}
          </FieldSet>
        </ScreenContent>
      </FormProvider>
      <StepFooter draft={draft} stepName={stepName} />
      {discardPrompt}
    </Screen>
  );
}
