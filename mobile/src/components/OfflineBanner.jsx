import { formatRecentTime } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../hooks/useSyncStatus';
import Notice from './Notice';

/** While offline, shows when the data was saved and how many edits of `eventId` (or of all events) are unsent. */
export default function OfflineBanner({ eventId, savedAt, style }) {
  const { t, i18n } = useTranslation();
  const { isOffline, pendingCount } = useSyncStatus(eventId);
  if (!isOffline) return null;

  const sentences = [t('offline.title')];
  if (savedAt) sentences.push(t('offline.savedAt', { time: formatRecentTime(savedAt, i18n.language) }));
  if (pendingCount > 0) sentences.push(t('offline.pendingChanges', { count: pendingCount }));
  return <Notice icon="wifi-off" message={sentences.join(t('offline.sentenceSeparator'))} style={style} />;
}
