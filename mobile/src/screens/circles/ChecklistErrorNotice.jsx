import ErrorNotice from '../../components/ErrorNotice';
import { useChecklistError } from '../../hooks/useChecklist';

/** Explains why no circle shows as checked, on a screen that also works without the stored checks. */
export default function ChecklistErrorNotice({ eventId, style }) {
  const { error, refetch } = useChecklistError(eventId);
  return <ErrorNotice error={error} style={style} onRetry={refetch} />;
}
