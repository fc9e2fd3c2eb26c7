import { MapIcon } from 'lucide-react';
import { useMemo } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import DryRunDialog from '../../components/dialogs/DryRunDialog';
import EmptyView from '../../components/EmptyView';
import { MAX_BLOCK_COUNT } from '../../constants/limits';
import { useCurrentEvent } from '../../hooks/useEvents';
import { generateHall } from '../../services/layouts';
import { convertToHallPlan, countBlocks, DEFAULT_BLOCK_GROUP } from '../../utils/hallPlanForm';
import HallPlanFields from './HallPlanFields';
import LayoutPreview from './LayoutPreview';
import SpaceChangesReport, { getDisplacementConfirmation } from './SpaceChangesReport';

const PREVIEW_DEBOUNCE_MS = 400;
const DEFAULT_VALUES = {
  hall: '',
  blockGroups: [{ ...DEFAULT_BLOCK_GROUP, labels: 'A, B, C, D, E, F' }],
  blocksPerRow: '10',
  aisleWidth: '300',
  crossAisleWidth: '400',
  hasSides: true,
};

export default function HallGeneratorDialog({ onClose }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const form = useForm({ defaultValues: DEFAULT_VALUES, mode: 'onChange' });
  const { isValid, isDirty } = form.formState;
  const values = useWatch({ control: form.control });
  const canPreview = isValid && countBlocks(values.blockGroups) <= MAX_BLOCK_COUNT;
  const currentPlan = useMemo(() => (canPreview ? convertToHallPlan(values) : null), [canPreview, values]);
  const [previewedPlan] = useDebounce(currentPlan, PREVIEW_DEBOUNCE_MS);

  return (
    <DryRunDialog
      size="wide"
      title={t('generator.title')}
      description={t('generator.description')}
      input={previewedPlan}
      isDirty={isDirty}
      canApply={() => previewedPlan === currentPlan}
      sendRequest={(api, params, isConfirmed) =>
        generateHall(api, event.id, previewedPlan, { ...params, allowDisplacement: isConfirmed })
      }
      getConfirmation={(report) => getDisplacementConfirmation(report, t)}
      renderReport={({ changes, layout }) => (
        <>
          <SpaceChangesReport changes={changes} />
          <LayoutPreview layout={layout} preferredHall={previewedPlan.hall} />
        </>
      )}
      placeholder={
        <div className="grid h-full items-center rounded-2xl bg-fill">
          <EmptyView icon={MapIcon} title={t('generator.preview')} message={t('generator.previewHint')} />
        </div>
      }
      submitLabel={t('generator.apply')}
      successMessage={t('generator.success')}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <HallPlanFields />
      </FormProvider>
    </DryRunDialog>
  );
}
