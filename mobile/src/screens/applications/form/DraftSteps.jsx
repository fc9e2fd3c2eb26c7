import { isApplicationWindowOpen } from '@meguri/common/dates';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ConnectionNotice from '../../../components/ConnectionNotice';
import ErrorNotice from '../../../components/ErrorNotice';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenContent from '../../../components/ScreenContent';
import ScreenFooter from '../../../components/ScreenFooter';
import { spacing } from '../../../constants/theme';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useNow } from '../../../hooks/useNow';
import { DRAFT_STEPS, findStepIndex } from '../../../utils/applications/draftForm';
import StepTitle from '../StepTitle';
import CircleStep from './CircleStep';
import CutStep from './CutStep';
import DetailsStep from './DetailsStep';
import ReviewStep from './ReviewStep';
import SpaceStep from './SpaceStep';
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
          {stepName === 'details' && <DetailsStep event={event} />}
          {stepName === 'review' && (
            <ReviewStep
              event={event}
              application={application}
              onEditField={(name) => openStep(findStepIndex(name))}
            />
          )}
        </ScreenContent>
      </FormProvider>
      <StepFooter draft={draft} stepName={stepName} />
      {discardPrompt}
    </Screen>
  );
}

function DraftStatus({ isSaved }) {
  const { t } = useTranslation();
  const color = isSaved ? 'textSecondary' : 'danger';
  return (
    <View style={styles.status}>
      <Icon name={isSaved ? 'check' : 'alert-circle'} size={14} color={color} />
      <AppText variant="footnote" color={color} maxFontSizeMultiplier={1.1}>
        {t(isSaved ? 'apply.draftSaved' : 'apply.draftNotSaved')}
      </AppText>
    </View>
  );
}

function StepFooter({ draft, stepName }) {
  const { t } = useTranslation();
  const { stepIndex, isPending, isUploading, error, openStep, saveStep, submitDraft } = draft;

  return (
    <ScreenFooter>
      <ErrorNotice error={error} />
      {draft.hasFieldErrors && <Notice tone="danger" icon="alert-circle" message={t('forms.checkFields')} />}
      <View style={styles.buttons}>
        {stepIndex > 0 && (
          <Button
            variant="secondary"
            label={t('common.back')}
            aria-label={t('apply.previousStep')}
            disabled={isPending || isUploading}
            style={styles.back}
            onPress={() => openStep(stepIndex - 1)}
          />
        )}
        <Button
          label={t(`apply.steps.${stepName}.action`)}
          isLoading={isPending}
          disabled={isUploading}
          style={styles.next}
          onPress={stepName === 'review' ? submitDraft : saveStep}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  back: { minWidth: '26%' },
  next: { flex: 1 },
});
