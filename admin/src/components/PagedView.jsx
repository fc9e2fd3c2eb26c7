import Pagination from './Pagination';
import QueryView from './QueryView';
import Skeleton from './Skeleton';

/** Renders `children(data)` above the page controls, or the loading, error or empty state of a paged `query`. */
export default function PagedView({ query, page, onPageChange, emptyView, children }) {
  if (query.data?.totalCount === 0) return query.isPlaceholderData ? <Skeleton /> : emptyView;
  return (
    <QueryView query={query}>
      {(data) => (
        <div aria-busy={query.isPlaceholderData} className="transition-opacity aria-busy:opacity-60">
          {children(data)}
          <Pagination page={page} totalCount={data.totalCount} onChange={onPageChange} />
        </div>
      )}
    </QueryView>
  );
}
