import { useTranslation } from 'react-i18next';
import FormDialog from '../../components/dialogs/FormDialog';
import ImageField from '../../components/forms/ImageField';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useFormat } from '../../hooks/useFormat';
import { updateCut } from '../../services/circles';

export default function CutDialog({ participation, onClose }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { cutWidth, cutHeight } = useCurrentEvent();

  async function saveCut(api, { cutUrl }) {
    // The server takes only the caller's own uploads, and the current cut can be another organizer's.
    const keepsCurrentCut = cutUrl !== null && cutUrl === participation.cutUrl;
    if (!keepsCurrentCut) await updateCut(api, participation.id, cutUrl);
  }

  return (
    <FormDialog
      size="small"
      title={participation.name}
      description={formatDay(participation.day)}
      defaultValues={{ cutUrl: participation.cutUrl }}
      sendRequest={saveCut}
      onClose={onClose}
    >
      <ImageField
        name="cutUrl"
        purpose="cut"
        label={t('circles.cut')}
        hint={t('circles.cutHint', { cutWidth, cutHeight })}
        previewClassName="w-36"
        aspectRatio={cutWidth / cutHeight}
      />
    </FormDialog>
  );
}
