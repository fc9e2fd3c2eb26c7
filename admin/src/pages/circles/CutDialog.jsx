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
  return (
    <FormDialog
      size="small"
      title={participation.name}
      description={formatDay(participation.day)}
      defaultValues={{ cutUrl: participation.cutUrl }}
      sendRequest={(api, { cutUrl }) => updateCut(api, participation.id, cutUrl)}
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
