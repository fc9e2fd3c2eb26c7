import { getErrorMessage } from '@meguri/common/errorMessages';
import { useTranslation } from 'react-i18next';
import { MAX_LISTED_ROW_ERROR_COUNT } from '../constants/limits';
import Notice from './Notice';
import PreviewTable from './PreviewTable';

/** Renders nothing without `error`. A refused file also gets a table of its row errors. */
export default function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;

  if (!error.rowErrors?.length) {
    return (
      <Notice tone="danger">
        {getErrorMessage(error, t)}{' '}
        {onRetry && (
          <button type="button" className="font-semibold underline" onClick={() => onRetry()}>
            {t('common.retry')}
          </button>
        )}
      </Notice>
    );
  }

  const columns = [
    { header: t('imports.row'), renderCell: ({ row }) => row ?? '–' },
    { header: t('imports.column'), renderCell: ({ column }) => column ?? '–' },
    {
      header: t('imports.value'),
      renderCell: ({ value }) => <span className="block max-w-48 truncate">{value || '–'}</span>,
    },
    { header: t('imports.problem'), canWrap: true, renderCell: ({ message }) => message },
  ];
  const listedCount = error.rowErrors.length;
  return (
    <div className="space-y-3">
      <Notice tone="danger">{t('imports.fileRefused')}</Notice>
      <PreviewTable
        label={t('imports.problems')}
        description={listedCount >= MAX_LISTED_ROW_ERROR_COUNT && t('imports.partlyListed', { listedCount })}
        columns={columns}
        rows={error.rowErrors}
      />
    </div>
  );
}
