import { BookOpenIcon, CircleCheckIcon } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import NoResultsView from '../../components/NoResultsView';
import Pagination from '../../components/Pagination';
import SearchBox from '../../components/SearchBox';
import SegmentedControl from '../../components/SegmentedControl';
import SpaceCode from '../../components/SpaceCode';
import { PAGE_SIZE } from '../../constants/limits';
import { createPlacementSearch } from '../../utils/placements';
import { joinCaption } from '../../utils/text';

function PlacementRow({ placement, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { circleName, genre, spaceType, spaceCode } = placement;
  return (
    <li>
      <button
        type="button"
        aria-pressed={isSelected}
        onClick={() => onSelect(placement)}
        className="flex min-h-14 w-full items-center gap-3 px-4 py-2 text-left -outline-offset-2 hover:bg-fill aria-pressed:bg-map-selection/15"
      >
        <span className="min-w-0 flex-1">
          <span className="block truncate font-semibold">{circleName}</span>
          <span className="caption block truncate">
            {joinCaption(genre, spaceType && t(`applications.spaceTypes.${spaceType}`))}
          </span>
        </span>
        <SpaceCode code={spaceCode} />
      </button>
    </li>
  );
}

/** @param {{placements: import('@meguri/common/schema').Placement[]}} props */
export default function PlacementList({ placements, spaces, selectedId, onSelect }) {
  const { t } = useTranslation();
  const unplacedCount = placements.filter(({ spaceCode }) => !spaceCode).length;
  const [filters, setFilters] = useState({
    query: '',
    scope: unplacedCount > 0 ? 'unplaced' : 'all',
    page: 1,
  });
  const { query, scope, page } = filters;
  const updateFilters = (changes) => setFilters({ ...filters, page: 1, ...changes });

  const searchPlacements = useMemo(() => createPlacementSearch(placements, spaces), [placements, spaces]);
  const matches = searchPlacements(query).filter(({ spaceCode }) => scope === 'all' || !spaceCode);
  const countsByScope = { unplaced: unplacedCount, all: placements.length };

  if (placements.length === 0) {
    return (
      <EmptyView
        icon={BookOpenIcon}
        title={t('placement.noCirclesTitle')}
        message={t('circles.emptyMessage')}
      />
    );
  }
  return (
    <>
      <div className="grid gap-2 border-b p-3">
        <SearchBox
          label={t('placement.search')}
          value={query}
          onChange={(text) => updateFilters({ query: text })}
        />
        <SegmentedControl
          label={t('common.status')}
          values={Object.keys(countsByScope)}
          getLabel={(name) => t(`placement.scopes.${name}`, { circleCount: countsByScope[name] })}
          value={scope}
          onChange={(name) => updateFilters({ scope: name })}
        />
      </div>
      <div key={`${scope} ${page} ${query}`} className="min-h-0 flex-1 overflow-y-auto">
        {matches.length === 0 && query && (
          <NoResultsView query={query} onClear={() => updateFilters({ query: '', scope: 'all' })} />
        )}
        {matches.length === 0 && !query && (
          <EmptyView
            icon={CircleCheckIcon}
            title={t('placement.allPlacedTitle')}
            message={t('placement.allPlacedMessage')}
          />
        )}
        <ul aria-label={t('circles.title')} className="divide-y">
          {matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((placement) => (
            <PlacementRow
              key={placement.participationId}
              placement={placement}
              isSelected={placement.participationId === selectedId}
              onSelect={onSelect}
            />
          ))}
        </ul>
      </div>
      {matches.length > 0 && (
        <Pagination
          page={page}
          totalCount={matches.length}
          onChange={(newPage) => updateFilters({ page: newPage })}
        />
      )}
    </>
  );
}
