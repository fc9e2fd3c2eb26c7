import { ChevronLeftIcon, ChevronRightIcon } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE } from '../constants/limits';
import IconButton from './IconButton';

export default function Pagination({ page, pageSize = PAGE_SIZE, totalCount, onChange }) {
  const { t } = useTranslation();
  const pageCount = Math.max(1, Math.ceil(totalCount / pageSize));

  // A change can remove the last rows of the last page.
  useEffect(() => {
    if (page > pageCount) onChange(pageCount);
  }, [page, pageCount, onChange]);

  const range = { first: (page - 1) * pageSize + 1, last: Math.min(page * pageSize, totalCount), totalCount };
  return (
    <nav aria-label={t('common.pagination')} className="flex min-h-13 items-center border-t py-1 pr-2 pl-4">
      <p role="status" className="caption flex-1">
        {t('common.pageRange', range)}
      </p>
      {pageCount > 1 && (
        <>
          <IconButton
            icon={ChevronLeftIcon}
            label={t('common.previousPage')}
            disabled={page <= 1}
            onClick={() => onChange(page - 1)}
          />
          <IconButton
            icon={ChevronRightIcon}
            label={t('common.nextPage')}
            disabled={page >= pageCount}
            onClick={() => onChange(page + 1)}
          />
        </>
      )}
    </nav>
  );
}
