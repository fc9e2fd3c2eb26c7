import { listEventDays } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import { useCurrentEvent } from '../hooks/useEvents';
import { useFormat } from '../hooks/useFormat';
import FilterSelect from './FilterSelect';

/** Renders nothing for a one-day event. With `isRequired`, "All days" is not offered. */
export default function DayFilter({ value, isRequired, onChange }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const days = listEventDays(useCurrentEvent());
  if (days.length === 1) return null;
  return (
    <FilterSelect
      label={t('common.day')}
      emptyLabel={isRequired ? undefined : t('common.allDays')}
      values={days}
      getLabel={formatDay}
      value={value}
      onChange={onChange}
    />
  );
}
