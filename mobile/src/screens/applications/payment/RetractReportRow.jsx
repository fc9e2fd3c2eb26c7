import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import { useToast } from '../../../context/ToastContext';
import { useRetractTransferReport } from '../../../hooks/useApplications';

export default function RetractReportRow({ application }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useRetractTransferReport();
  return (
    <ListRow
      icon="rotate-ccw"
      label={t('payment.retractReport')}
      trailing={null}
      disabled={isPending}
      onPress={() => mutate(application, { onError: showErrorToast })}
    />
  );
}
