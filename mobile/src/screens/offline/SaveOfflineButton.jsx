import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import IconButton from '../../components/IconButton';
import { useOfflineCopy } from '../../hooks/useOfflineCopy';
import DownloadOffer from './DownloadOffer';
import DownloadStatus from './DownloadStatus';
import ProgressRing from './ProgressRing';

/** Shows the state of an event's offline copy, and opens the sheet that controls it. */
export default function SaveOfflineButton({ eventId }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const copy = useOfflineCopy(eventId);
  const { status, progress, error } = copy;
  const isComplete = status === 'complete';
  const title = t(status ? `offlineCopy.titles.${error ? 'paused' : status}` : 'offlineCopy.save');
  const fraction = progress ? progress.savedCount / progress.imageCount : 0;
  const closeSheet = () => setIsOpen(false);

  return (
    <View>
      <IconButton
        icon={isComplete ? 'check-circle' : 'download'}
        color={isComplete ? 'action' : 'text'}
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {status === 'pending' && <ProgressRing fraction={fraction} color={error ? 'warning' : 'brand'} />}
      <BottomSheet isVisible={isOpen} title={title} onClose={closeSheet}>
        {status ? (
          <DownloadStatus copy={copy} fraction={fraction} onClose={closeSheet} />
        ) : (
          <DownloadOffer eventId={eventId} startError={error} onStart={copy.startDownload} />
        )}
      </BottomSheet>
    </View>
  );
}
