import { ChevronDownIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import FieldFrame from '../../components/forms/FieldFrame';
import PreviewTable from '../../components/PreviewTable';
import Select from '../../components/Select';

export const REQUIRED_STATEMENT_COLUMNS = ['dateColumn', 'amountColumn', 'payerColumn'];
const OPTIONAL_COLUMNS = ['balanceColumn', 'rowIdColumn', 'accountColumn'];

function getSummary({ bank, mapping }, t) {
  if (bank) return t('deposits.bankRecognized', { bank: t(`deposits.banks.${bank}`) });
  if (mapping) return t('deposits.savedMapping');
  return t('deposits.chooseColumns');
}

/** @param {{preview: import('@meguri/common/schema').StatementPreview}} props */
export default function ColumnMapping({ preview, mapping, onChange }) {
  const { t } = useTranslation();
  const headers = [...new Set(preview.headers)].filter(Boolean);
  const options = [{ value: '', label: '–' }, ...headers.map((header) => ({ value: header, label: header }))];
  const sampleColumns = preview.headers.map((header, index) => ({
    header,
    renderCell: (cells) => cells[index],
  }));

  return (
    <details open={!preview.mapping} className="group rounded-xl border">
      <summary className="flex cursor-pointer items-center justify-between gap-3 [&::-webkit-details-marker]:hidden rounded-xl px-4 py-3 font-semibold">
        {getSummary(preview, t)}
        <ChevronDownIcon size={16} className="shrink-0 group-open:rotate-180" />
      </summary>
      <div className="space-y-4 px-4 pb-4">
        <div className="grid gap-3 sm:grid-cols-3">
          {[...REQUIRED_STATEMENT_COLUMNS, ...OPTIONAL_COLUMNS].map((column) => (
            <FieldFrame key={column} label={t(`deposits.columns.${column}`)}>
              {(controlProps) => (
                <Select
                  {...controlProps}
                  options={options}
                  value={mapping[column] ?? ''}
                  onChange={({ target }) => onChange({ ...mapping, [column]: target.value || null })}
                />
              )}
            </FieldFrame>
          ))}
        </div>
        <PreviewTable label={t('deposits.sampleRows')} columns={sampleColumns} rows={preview.sampleRows} />
      </div>
    </details>
  );
}
