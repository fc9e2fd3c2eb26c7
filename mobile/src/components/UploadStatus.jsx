import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';
import UploadRow from './UploadRow';

/** Shows the unfinished uploads of a `useUploads` result, and why its picker could not be used. */
export default function UploadStatus({ uploader }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const { uploads, pickerError, retryUpload, removeUpload } = uploader;

  return (
    <>
      {pickerError?.code === 'photo_permission_denied' ? (
        <Notice
          tone="warning"
          icon="lock"
          message={t('uploads.permissionDenied')}
          actionLabel={t('uploads.openSettings')}
          onAction={openSystemSettings}
        />
      ) : (
        <ErrorNotice error={pickerError} />
      )}
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => retryUpload(upload)}
          onRemove={() => removeUpload(upload.id)}
        />
      ))}
    </>
  );
}
