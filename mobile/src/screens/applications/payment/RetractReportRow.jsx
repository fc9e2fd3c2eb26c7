import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import { useRetractTransferReport } from '../../../hooks/useApplications';
import { useRequestErrorToast } from '../../../hooks/useRequestErrorToast';

export default function RetractReportRow({ application }) {
  const { t } = useTranslation();
  const showErrorToast = useRequestErrorToast();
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
