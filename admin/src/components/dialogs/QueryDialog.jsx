import QueryView from '../QueryView';
import Dialog from './Dialog';

/** Shows the loading or error state of `query` in a dialog, until `children(data)` can replace it. */
export default function QueryDialog({ query, children, ...dialogProps }) {
  if (query.data) return children(query.data);
  return (
    <Dialog {...dialogProps}>
      <QueryView query={query} />
    </Dialog>
  );
}
