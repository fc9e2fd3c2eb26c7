import { useState } from 'react';
import ImportDialog from '../../components/dialogs/ImportDialog';
import { useCurrentEvent } from '../../hooks/useEvents';
import { importPlacements } from '../../services/placements';
import PlacementReport from './PlacementReport';

export default function PlacementImportDialog({ onClose }) {
  const event = useCurrentEvent();
  const [upload, setUpload] = useState(null);
  return (
    <ImportDialog
      kind="placements"
      upload={upload}
      onUploadChange={setUpload}
      sendRequest={(api, params) => importPlacements(api, event.id, upload, params)}
      renderReport={(report) => <PlacementReport report={report} />}
      onClose={onClose}
    />
  );
}
