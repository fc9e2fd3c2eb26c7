import { useState } from 'react';
import CountList from '../../components/CountList';
import ImportDialog from '../../components/dialogs/ImportDialog';
import { useCurrentEvent } from '../../hooks/useEvents';
import { importLandmarks } from '../../services/layouts';
import LayoutPreview from './LayoutPreview';

export default function LandmarkImportDialog({ onClose }) {
  const event = useCurrentEvent();
  const [upload, setUpload] = useState(null);
  return (
    <ImportDialog
      kind="landmarks"
      upload={upload}
      onUploadChange={setUpload}
      sendRequest={(api, params) => importLandmarks(api, event.id, upload, params)}
      renderReport={(layout) => (
        <>
          <CountList items={[{ labelKey: 'landmarks.imported', count: layout.landmarks.length }]} />
          <LayoutPreview layout={layout} />
        </>
      )}
      onClose={onClose}
    />
  );
}
