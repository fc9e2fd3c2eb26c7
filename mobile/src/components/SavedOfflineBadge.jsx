import { useTranslation } from 'react-i18next';
import { useSavedStatus } from '../hooks/useOfflineCopy';
import Badge from './Badge';

/** Renders nothing for an event without an offline copy. */
export default function SavedOfflineBadge({ eventId }) {
  const { t } = useTranslation();
  const status = useSavedStatus(eventId);

  if (!status) return null;
  if (status !== 'complete')
    return <Badge tone="warning" icon="download" label={t('offlineCopy.partlySaved')} />;
  return <Badge tone="neutral" icon="download" label={t('offlineCopy.saved')} />;
}
