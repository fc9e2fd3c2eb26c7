import { useState } from 'react';
import Pagination from './Pagination';
import Table from './Table';

const PREVIEW_PAGE_SIZE = 8;

/** A table inside a dialog. It pages `rows` itself, because a dry run can return thousands. */
export default function PreviewTable({ label, description, columns, rows }) {
  const [page, setPage] = useState(1);
  if (rows.length === 0) return null;
  return (
    <section>
      <h3 className="text-base">{label}</h3>
      {description && <p className="text-text-secondary">{description}</p>}
      <div className="mt-2 overflow-hidden rounded-xl border">
        <Table
          label={label}
          columns={columns}
          rows={rows.slice((page - 1) * PREVIEW_PAGE_SIZE, page * PREVIEW_PAGE_SIZE)}
        />
        {(rows.length > PREVIEW_PAGE_SIZE || page > 1) && (
          <Pagination page={page} pageSize={PREVIEW_PAGE_SIZE} totalCount={rows.length} onChange={setPage} />
        )}
      </div>
    </section>
  );
}
