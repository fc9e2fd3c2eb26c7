import { getErrorMessage } from '@meguri/common/errorMessages';
import { useMutation } from '@tanstack/react-query';
import { DownloadIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import Button from '../../components/Button';
import { useApi } from '../../context/SessionContext';
import { useCurrentEvent } from '../../hooks/useEvents';
import { exportApplications } from '../../services/applications';
import { downloadBlob } from '../../utils/download';

export default function ExportButton({ filters }) {
  const { t } = useTranslation();
  const api = useApi();
  const event = useCurrentEvent();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportApplications(api, event.id, filters),
    onSuccess: (blob) => downloadBlob(blob, `applications-${event.startDate}.csv`),
    onError: (error) => toast.error(getErrorMessage(error, t)),
  });
  return (
    <Button icon={DownloadIcon} isLoading={isPending} onClick={() => mutate()}>
      {t('applications.export')}
    </Button>
  );
}
