import { getErrorMessage } from '@meguri/common/errorMessages';
import { useMutation } from '@tanstack/react-query';
import { XIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import DecisionButtons from '../../components/applications/DecisionButtons';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import StickyBar from '../../components/StickyBar';
import { useApi } from '../../context/SessionContext';
import { useCurrentEvent } from '../../hooks/useEvents';
import { fetchDecidableApplications } from '../../services/applications';

export default function SelectionBar({ selection: { applications, replaceSelection }, filters }) {
  const { t } = useTranslation();
  const api = useApi();
  const event = useCurrentEvent();
  const { mutate: selectAllPaid, isPending } = useMutation({
    mutationFn: () => fetchDecidableApplications(api, event.id, filters),
    onSuccess: (paidApplications) => replaceSelection(paidApplications),
    onError: (error) => toast.error(getErrorMessage(error, t)),
  });
  const clearSelection = () => replaceSelection([]);

  return (
    <StickyBar role="group" aria-label={t('applications.selection')}>
      <IconButton icon={XIcon} label={t('common.clearSelection')} onClick={clearSelection} />
      <p role="status" className="font-semibold">
        {t('applications.selectedCount', { count: applications.length })}
      </p>
      <Button
        isSmall
        variant="plain"
        className="mr-auto"
        isLoading={isPending}
        onClick={() => selectAllPaid()}
      >
        {t('applications.selectAll')}
      </Button>
      <div className="flex gap-2 *:grow max-sm:w-full">
        <DecisionButtons applications={applications} onSuccess={clearSelection} />
      </div>
    </StickyBar>
  );
}
