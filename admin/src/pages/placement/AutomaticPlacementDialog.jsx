import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DayFilter from '../../components/DayFilter';
import DryRunDialog from '../../components/dialogs/DryRunDialog';
import FilterSelect from '../../components/FilterSelect';
import { useCurrentEvent } from '../../hooks/useEvents';
import { assignAutomatically } from '../../services/placements';
import PlacementReport from './PlacementReport';

export default function AutomaticPlacementDialog({ halls, onClose }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const [day, setDay] = useState('');
  const [hall, setHall] = useState('');
  const [genre, setGenre] = useState('');
  const scope = {
    day: day ? Number(day) : null,
    halls: hall ? [hall] : null,
    genres: genre ? [genre] : null,
  };

  return (
    <DryRunDialog
      title={t('placement.automatic')}
      description={t('placement.automaticDescription')}
      input={scope}
      sendRequest={(api, params) => assignAutomatically(api, event.id, scope, params)}
      renderReport={(report) => <PlacementReport report={report} />}
      canApply={(report) => report.changedPlacements.length > 0}
      submitLabel={t('placement.applyAutomatic')}
      successMessage={t('placement.automaticSuccess')}
      onClose={onClose}
    >
      <div className="flex flex-wrap gap-2">
        <DayFilter value={day} onChange={setDay} />
        <FilterSelect
          label={t('common.genre')}
          emptyLabel={t('common.allGenres')}
          values={event.genres}
          value={genre}
          onChange={setGenre}
        />
        <FilterSelect
          label={t('common.hall')}
          emptyLabel={t('common.allHalls')}
          values={halls}
          value={hall}
          onChange={setHall}
        />
      </div>
    </DryRunDialog>
  );
}
