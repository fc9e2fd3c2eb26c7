import { useCatalog } from '../hooks/useCatalog';
import { useChecklistError } from '../hooks/useChecklist';
import CatalogStatusView from './CatalogStatusView';

/** Replaces an event tab's content until both its catalog and the user's checklist are open. */
export default function ChecklistStatusView({ eventId }) {
  const catalogState = useCatalog(eventId);
  const checklistState = useChecklistError(eventId);
  const { error, refetch } = catalogState.catalog ? checklistState : catalogState;
  return <CatalogStatusView error={error} progress={catalogState.progress} onRetry={refetch} />;
}
