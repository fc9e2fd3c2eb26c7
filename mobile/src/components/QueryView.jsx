import { useSession } from '../context/SessionContext';
import ErrorView from './ErrorView';
import ListSkeleton from './ListSkeleton';
import SignedOutView from './SignedOutView';

/** Renders `children(data)` once `query`, which needs an account, has data. A failed refetch keeps the content. */
export default function QueryView({ query, skeleton = <ListSkeleton />, children }) {
  const { user } = useSession();
  const { data, error, refetch } = query;

  if (data !== undefined) return children(data);
  if (!user) return <SignedOutView />;
  if (error) return <ErrorView error={error} onRetry={refetch} />;
  return skeleton;
}
