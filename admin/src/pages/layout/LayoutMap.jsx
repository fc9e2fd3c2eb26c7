import { useTranslation } from 'react-i18next';
import DayFilter from '../../components/DayFilter';
import HallMap from '../../components/map/HallMap';
import HallSelect from '../../components/map/HallSelect';

/** The map of one hall with its overlaps marked, below the hall and day selectors and `children`. */
export default function LayoutMap({ layout, selection, className, children }) {
  const { t } = useTranslation();
  const { halls, hall, hallLayout, day, selectHall, selectDay } = selection;
  const overlappingIds = new Set(layout.overlaps.flatMap((overlap) => overlap.spaceIds));
  const differsByDay = layout.spaces.some((space) => space.day !== null);

  return (
    <div className="card flex grow flex-col overflow-hidden">
      <div className="toolbar py-3">
        <HallSelect halls={halls} hall={hall} onChange={selectHall} />
        {differsByDay && <DayFilter isRequired value={day} onChange={(value) => selectDay(Number(value))} />}
        <p className="flex-1 text-right text-text-secondary max-sm:text-xs">
          {t('layout.spaceCount', { count: hallLayout.spaces.length })}
        </p>
        {children}
      </div>
      <HallMap
        hallLayout={hallLayout}
        getSpaceStyle={({ id }) => (overlappingIds.has(id) ? 'overlapping' : 'free')}
        className={className}
      />
    </div>
  );
}
