import { getHallPlan } from '@meguri/common/map/hallPlan';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDialog from '../../components/dialogs/FormDialog';
import Field from '../../components/forms/Field';
import HallMap from '../../components/map/HallMap';
import { LANDMARK_ICONS } from '../../components/map/landmarkIcons';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { createLandmark, updateLandmark } from '../../services/layouts';
import {
  convertToLandmark,
  createLandmarkValues,
  formatCoordinate,
  parseCoordinate,
} from '../../utils/landmarkForm';

function LandmarkPositionMap({ hallLayout, landmarkId }) {
  const { setValue } = useFormContext();
  const draft = { ...convertToLandmark(useWatch()), isSelected: true };
  const isDrawable = Number.isFinite(draft.x + draft.y) && draft.w > 0 && draft.h > 0;
  const otherLandmarks = hallLayout.landmarks.filter(({ id }) => id !== landmarkId);
  // The camera fits the hall and the landmark's initial position, and stays there while the landmark moves.
  const [initialLayout] = useState({ ...hallLayout, landmarks: [...otherLandmarks, draft] });

  function moveLandmark({ point }) {
    const { tableSize } = getHallPlan(hallLayout);
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('x', formatCoordinate(point.x - (draft.w || 0) / 2, tableSize), options);
    setValue('y', formatCoordinate(point.y - (draft.h || 0) / 2, tableSize), options);
  }

  return (
    <HallMap
      hallLayout={initialLayout}
      landmarks={isDrawable ? [...otherLandmarks, draft] : otherLandmarks}
      onClick={moveLandmark}
      className="h-120 rounded-xl border"
    />
  );
}

/** Edits `landmark`, or without one, adds a landmark to the hall of `hallLayout`. */
export default function LandmarkDialog({ hallLayout, landmark, onClose }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const idempotencyKey = useIdempotencyKey();
  const positionRules = {
    validate: (text) => Number.isFinite(parseCoordinate(text)) || t('validation.number'),
  };
  const sizeRules = { validate: (text) => parseCoordinate(text) > 0 || t('validation.positiveNumber') };

  function saveLandmark(api, values) {
    const definition = convertToLandmark(values, hallLayout.spaces[0].hall);
    return landmark
      ? updateLandmark(api, event.id, landmark.id, definition)
      : createLandmark(api, event.id, definition, idempotencyKey);
  }

  return (
    <FormDialog
      size="large"
      title={landmark ? t('landmarks.edit') : t('landmarks.add')}
      description={t('landmarks.positionHint')}
      defaultValues={createLandmarkValues(landmark, getHallPlan(hallLayout))}
      sendRequest={saveLandmark}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-3 sm:grid-cols-4 lg:grid-cols-8">
        <Field
          name="kind"
          label={t('landmarks.kind')}
          options={Object.keys(LANDMARK_ICONS).map((value) => ({
            value,
            label: t(`landmarks.kinds.${value}`),
          }))}
          className="col-span-2"
        />
        <Field name="label" label={t('landmarks.label')} className="col-span-2" />
        <Field name="x" label="X" rules={positionRules} />
        <Field name="y" label="Y" rules={positionRules} />
        <Field name="w" label={t('landmarks.width')} inputMode="decimal" rules={sizeRules} />
        <Field name="h" label={t('landmarks.height')} inputMode="decimal" rules={sizeRules} />
      </div>
      <LandmarkPositionMap hallLayout={hallLayout} landmarkId={landmark?.id} />
    </FormDialog>
  );
}
