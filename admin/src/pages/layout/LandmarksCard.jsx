import { PencilIcon, PlusIcon, Trash2Icon, UploadIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ConfirmButton from '../../components/dialogs/ConfirmButton';
import DialogButton from '../../components/dialogs/DialogButton';
import { LANDMARK_ICONS } from '../../components/map/landmarkIcons';
import { useCurrentEvent } from '../../hooks/useEvents';
import { deleteLandmark } from '../../services/layouts';
import { getLandmarkName } from '../../utils/layout';
import LandmarkDialog from './LandmarkDialog';
import LandmarkImportDialog from './LandmarkImportDialog';

function LandmarkRow({ hallLayout, landmark }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const Icon = LANDMARK_ICONS[landmark.kind];
  const name = getLandmarkName(landmark, t);
  return (
    <li className="flex items-center py-1">
      <Icon size={18} className="mr-3 shrink-0 text-action" />
      <span className="min-w-0 flex-1 font-medium wrap-anywhere">{name}</span>
      <DialogButton
        icon={PencilIcon}
        label={t('landmarks.editNamed', { name })}
        renderDialog={(closeDialog) => (
          <LandmarkDialog hallLayout={hallLayout} landmark={landmark} onClose={closeDialog} />
        )}
      />
      <ConfirmButton
        isDestructive
        icon={Trash2Icon}
        label={t('landmarks.removeNamed', { name })}
        textKey="landmarks.remove"
        textValues={{ name }}
        sendRequest={(api) => deleteLandmark(api, event.id, landmark.id)}
      />
    </li>
  );
}

export default function LandmarksCard({ hallLayout }) {
  const { t } = useTranslation();
  return (
    <Card title={t('landmarks.title')} description={t('landmarks.description')}>
      <ul className="max-h-96 divide-y overflow-y-auto border-y empty:hidden">
        {hallLayout.landmarks.map((landmark) => (
          <LandmarkRow key={landmark.id} hallLayout={hallLayout} landmark={landmark} />
        ))}
      </ul>
      <div className="grid gap-2">
        <DialogButton
          isSmall
          icon={PlusIcon}
          renderDialog={(closeDialog) => <LandmarkDialog hallLayout={hallLayout} onClose={closeDialog} />}
        >
          {t('landmarks.add')}
        </DialogButton>
        <DialogButton
          isSmall
          variant="plain"
          icon={UploadIcon}
          renderDialog={(closeDialog) => <LandmarkImportDialog onClose={closeDialog} />}
        >
          {t('landmarks.import')}
        </DialogButton>
      </div>
    </Card>
  );
}
