import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import ScreenFooter from '../../../components/ScreenFooter';
import { spacing } from '../../../constants/theme';

/** `draft` is the result of `useDraftForm`. */
export default function StepFooter({ draft, stepName }) {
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
  buttons: { flexDirection: 'row', gap: spacing.sm },
  back: { minWidth: '26%', paddingHorizontal: spacing.sm },
  next: { flex: 1, paddingHorizontal: spacing.sm },
});
