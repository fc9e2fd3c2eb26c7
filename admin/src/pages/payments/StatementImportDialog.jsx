import { formatYen } from '@meguri/common/yen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CountList from '../../components/CountList';
import ImportDialog from '../../components/dialogs/ImportDialog';
import ErrorNotice from '../../components/ErrorNotice';
import PreviewTable from '../../components/PreviewTable';
import Skeleton from '../../components/Skeleton';
import { useDryRun } from '../../hooks/useDryRun';
import { importStatement, previewStatement } from '../../services/statements';
import ColumnMapping, { REQUIRED_STATEMENT_COLUMNS } from './ColumnMapping';
import { useDepositColumns } from './useDepositColumns';

function StatementReport({ report }) {
  const { t } = useTranslation();
  const columns = useDepositColumns();
  const listedCount = report.rows.length;
  const newCount = report.confirmedCount + report.reviewCount;
  return (
    <>
      <CountList
        items={[
          {
            labelKey: 'deposits.confirmedAmount',
            labelValues: { amount: formatYen(report.confirmedYen) },
            count: report.confirmedCount,
          },
          { labelKey: 'deposits.statuses.review', count: report.reviewCount, isWarning: true },
          { labelKey: 'deposits.duplicates', count: report.duplicateCount },
          { labelKey: 'deposits.skipped', count: report.skippedCount },
        ]}
      />
      <PreviewTable
        label={t('deposits.new')}
        description={listedCount < newCount && t('deposits.partlyListed', { listedCount, newCount })}
        columns={columns}
        rows={report.rows}
      />
    </>
  );
}

export default function StatementImportDialog({ onClose }) {
  const { t } = useTranslation();
  const [upload, setUpload] = useState(null);
  const [editedMapping, setEditedMapping] = useState(null);
  const detection = useDryRun(upload, (api) => previewStatement(api, upload));
  const preview = detection.isPlaceholderData ? undefined : detection.data;
  const mapping = editedMapping ?? preview?.mapping ?? {};
  const isMappingComplete = REQUIRED_STATEMENT_COLUMNS.every((column) => mapping[column]);

  function changeUpload(newUpload) {
    setUpload(newUpload);
    setEditedMapping(null);
  }

  return (
    <ImportDialog
      kind="statement"
      defaultEncoding="shift_jis"
      fileHint={t('deposits.fileHint')}
      upload={upload}
      onUploadChange={changeUpload}
      options={isMappingComplete ? mapping : null}
      sendRequest={(api, params) => importStatement(api, upload, { ...params, ...mapping })}
      renderReport={(report) => <StatementReport report={report} />}
      onClose={onClose}
    >
      {detection.isFetching && <Skeleton count={2} />}
      <ErrorNotice error={detection.error} onRetry={detection.refetch} />
      {preview && <ColumnMapping preview={preview} mapping={mapping} onChange={setEditedMapping} />}
    </ImportDialog>
  );
}
