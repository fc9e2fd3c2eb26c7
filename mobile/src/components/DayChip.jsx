import { formatDate, getDayDate, listEventDays } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import SelectChip from './SelectChip';

/** Selects a day of `event`, or null for all days if `allowsAllDays`. A one-day event has no chip. */
export default function DayChip({ event, allowsAllDays = false, ...selectProps }) {
  const { t, i18n } = useTranslation();
  const options = listEventDays(event).map((day) => ({
    value: day,
    label: t('common.dayNumber', { day }),
    description: formatDate(getDayDate(event, day), i18n.language),
  }));

  if (options.length === 1) return null;
  if (allowsAllDays) options.unshift({ value: null, label: t('common.allDays') });
  return <SelectChip title={t('common.day')} options={options} {...selectProps} />;
}
