import { useTranslation } from 'react-i18next';
import DayFilter from '../../components/DayFilter';
import FilterSelect from '../../components/FilterSelect';
import SearchBox from '../../components/SearchBox';
import { useCurrentEvent } from '../../hooks/useEvents';

const STATUSES = ['submitted_unpaid', 'paid', 'accepted', 'rejected', 'cancelled'];
const PAYMENT_STATES = ['transfer_reported', 'overdue', 'refund_due', 'refunded'];
const SPACE_TYPES = ['single', 'double'];

export default function ApplicationFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { genres } = useCurrentEvent();
  return (
    <div className="toolbar max-xl:*:first:basis-full">
      <SearchBox
        label={t('applications.search')}
        value={filters.query}
        onChange={(query) => onChange({ query })}
      />
      <FilterSelect
        label={t('common.status')}
        emptyLabel={t('common.allStatuses')}
        values={STATUSES}
        getLabel={(status) => t(`applications.statuses.${status}`)}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterSelect
        label={t('applications.payment')}
        emptyLabel={t('applications.allPayments')}
        values={PAYMENT_STATES}
        getLabel={(state) => t(`applications.payments.${state}`)}
        value={filters.payment}
        onChange={(payment) => onChange({ payment })}
      />
      <FilterSelect
        label={t('applications.spaceType')}
        emptyLabel={t('applications.allSpaceTypes')}
        values={SPACE_TYPES}
        getLabel={(type) => t(`applications.spaceTypes.${type}`)}
        value={filters.spaceType}
        onChange={(spaceType) => onChange({ spaceType })}
      />
      <FilterSelect
        label={t('common.genre')}
        emptyLabel={t('common.allGenres')}
        values={genres}
        value={filters.genre}
        onChange={(genre) => onChange({ genre })}
      />
      <DayFilter value={filters.day} onChange={(day) => onChange({ day })} />
    </div>
  );
}
