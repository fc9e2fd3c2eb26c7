import { useTranslation } from 'react-i18next';
import DryRunDialog from '../../components/dialogs/DryRunDialog';
import { useCurrentEvent } from '../../hooks/useEvents';
import { removeHall } from '../../services/layouts';
import SpaceChangesReport, { getDisplacementConfirmation } from './SpaceChangesReport';

export default function HallRemovalDialog({ hall, onClose }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  return (
    <DryRunDialog
      isDestructive
      title={t('layout.removeHallTitle', { hall })}
      description={t('layout.removeHallMessage')}
      input={hall}
      sendRequest={(api, params, isConfirmed) =>
        removeHall(api, event.id, { ...params, hall, allowDisplacement: isConfirmed })
      }
      getConfirmation={(report) => getDisplacementConfirmation(report, t)}
      renderReport={({ changes }) => <SpaceChangesReport changes={changes} />}
      submitLabel={t('layout.removeHall')}
      successMessage={t('layout.hallRemoved')}
      onClose={onClose}
    />
  );
}
