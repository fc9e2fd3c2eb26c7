import { TZDate } from '@date-fns/tz';
import { formatDate, formatDateTime, formatEventDates } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';

/** Returns formatters for the current language. Timestamps are shown in `timeZone`, by default the browser's. */
export function useFormat(timeZone) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const formatDay = (day) => t('common.dayNumber', { day });
  return {
    formatDay,
    formatDays: (days) => days.map(formatDay).join(t('common.listSeparator')),
    formatCount: (count) => count.toLocaleString(language),
    formatCalendarDate: (date) => formatDate(date, language),
    formatDateRange: (event) => formatEventDates(event, language),
    formatTimestamp: (timestamp) =>
      formatDateTime(timeZone ? new TZDate(timestamp, timeZone) : timestamp, language),
  };
}
